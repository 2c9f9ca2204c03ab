import { wordsOf } from './fold';
import { storedForms } from './phones';

// A key has four parts: the names with their spaces, which make it sort and show
// where words start; the names again with none, so that a typed word can run
// across them; the phone; and the tags. The marks sort below any typed character.
export const BETWEEN_FIELDS = '\u0001';
export const BEFORE_NAMES = '\u0002';
export const BEFORE_PHONE = '\u0003';
export const BEFORE_TAGS = '\u0005';

export function searchKey({ fullName, preferredName, phone, tags }) {
  const names = (preferredName ? [fullName, preferredName] : [fullName])
    .map(name => wordsOf(name).join(' '))
    .join(BETWEEN_FIELDS);
  return [
    names,
    BEFORE_NAMES + names.replace(/ /g, ''),
    BEFORE_PHONE + (phone ? storedForms(phone).join(BETWEEN_FIELDS) : ''),
    BEFORE_TAGS +
      (tags ?? []).map(tag => wordsOf(tag).join('')).join(BETWEEN_FIELDS),
  ].join('');
}

export const SPACE = 32;

// A word starts after any code up to this: a mark, a space, a quote, a bracket.
export const LAST_WORD_BREAK = 47;

/** Where the words start among a key's unspaced names. */
export function wordStarts(key) {
  const spacedEnd = key.indexOf(BEFORE_NAMES);
  let at = spacedEnd + 1;
  const starts = [at];
  for (let i = 0; i < spacedEnd; i++) {
    const code = key.charCodeAt(i);
    if (code !== SPACE) {
      at += 1;
    }
    if (code <= LAST_WORD_BREAK) {
      starts.push(at);
    }
  }
  return starts;
}
