import { wordsOf } from './fold';
import { storedForms } from './phones';

// A key has three parts: the names with their spaces, which make it sort and
// show where words start; the names again with none, so that a typed word can
// run across them; then tags and phone. The marks sort below any typed character.
const BETWEEN_FIELDS = '\u0001';
export const BEFORE_NAMES = '\u0002';
export const BEFORE_DETAILS = '\u0003';

export function searchKey({ fullName, preferredName, phone, tags }) {
  const names = (preferredName ? [fullName, preferredName] : [fullName])
    .map(name => wordsOf(name).join(' '))
    .join(BETWEEN_FIELDS);
  const details = (tags ?? [])
    .map(tag => wordsOf(tag).join(''))
    .concat(phone ? storedForms(phone) : [])
    .join(BETWEEN_FIELDS);
  return [
    names,
    BEFORE_NAMES,
    names.replace(/ /g, ''),
    BEFORE_DETAILS,
    details,
  ].join('');
}

const SPACE = 32;

/** Whether a word starts after this code: a mark, a space, a quote, a bracket. */
export const opensWord = code => code <= 47;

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
    if (opensWord(code)) {
      starts.push(at);
    }
  }
  return starts;
}
