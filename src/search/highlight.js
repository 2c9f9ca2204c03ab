import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { fold } from './fold';
import { LAST_WORD_BREAK } from './key';
import { readingsOf } from './query';

/** Folds `text` a character at a time, noting which one gave each letter. */
function spell(text, skipped) {
  const characters = [...splitGraphemes(text)];
  const owners = [];
  const starts = [0];
  let letters = '';
  characters.forEach((character, owner) => {
    for (const letter of fold(character).split('')) {
      if (!skipped.test(letter)) {
        letters += letter;
        owners.push(owner);
      }
      if (letter.charCodeAt(0) <= LAST_WORD_BREAK) {
        starts.push(letters.length);
      }
    }
  });
  return { characters, letters, owners, starts, lit: [] };
}

function light(field, word) {
  const { letters, starts, owners, lit } = field;
  const at =
    starts.find(start => letters.startsWith(word, start)) ??
    letters.indexOf(word);
  for (let i = owners[at]; i <= owners[at + word.length - 1]; i++) {
    lit[i] = true;
  }
  return at >= 0;
}

// A number can be typed with a prefix that the stored one lacks, such as 0044.
const LONGEST_PREFIX = 6;

function lightNumber(field, word) {
  const cuts = /^\d+$/.test(word)
    ? Math.min(LONGEST_PREFIX, Math.max(word.length - 4, 1))
    : -1;
  for (let cut = 0; cut <= cuts; cut++) {
    if (cut < word.length && light(field, word.slice(cut))) {
      return;
    }
  }
}

function piecesOf({ characters, lit }) {
  const pieces = [];
  characters.forEach((character, i) => {
    if (i === 0 || lit[i] !== lit[i - 1]) {
      pieces.push({ text: '', lit: Boolean(lit[i]) });
    }
    pieces[pieces.length - 1].text += character;
  });
  return lit.length > 0 ? pieces : null;
}

/**
 * Where the typed words are in a client. Each field is its text in pieces,
 * `[{ text, lit }]`, or null when nothing matched there; `tags` holds only those
 * that matched. A word is shown once, in the first field that has it.
 */
export function highlights({ fullName, preferredName, phone, tags }, typed) {
  const words = readingsOf(typed)[0];
  const name = spell(words.length > 0 ? fullName : '', /[ ']/);
  const elsewhere = words.filter(word => !light(name, word));
  if (elsewhere.length === 0) {
    return {
      fullName: piecesOf(name),
      preferredName: null,
      tags: [],
      phone: null,
    };
  }
  const fields = [preferredName ?? '', ...tags].map(text =>
    spell(text, /[ ']/),
  );
  const number = spell(phone ?? '', /\D/);
  elsewhere
    .filter(word => !fields.some(field => light(field, word)))
    .forEach(word => lightNumber(number, word));
  return {
    fullName: piecesOf(name),
    preferredName: piecesOf(fields[0]),
    tags: fields.slice(1).map(piecesOf).filter(Boolean),
    phone: piecesOf(number),
  };
}
