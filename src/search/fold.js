/* eslint-disable no-control-regex, no-misleading-character-class -- these list single code units */
import { westernDigits } from '../rules/digits';
import { PLAIN_LETTERS } from './letters';

/** Raise this with any change to how keys are made: stored keys are then rebuilt. */
export const FOLD_VERSION = 1;

const ALREADY_PLAIN = /^[a-z0-9 ]*$/;
const APOSTROPHES = /[`´ʹʻʼʽʾʿ‘’‛′׳＇]/g;
// Invisible marks, and the bare accents that a dead key shows while it waits.
const UNSEEN =
  /[\u00ad\u061c\u115f\u1160\u180b-\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff¨¯¸ˆˇ˘-˝΄΅]|\udb40[\udc00-\uddef]/g;
// Accents, Hebrew, Arabic and Syriac vowel points, the tatweel and the nukta.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0483-\u0489\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u0730-\u074a\u08d3-\u08ff\u093c\u09bc\u0a3c\u0abc\u0b3c\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe20-\ufe2f]/g;
// й, ў, ї, ѓ and ќ are letters of their own.
const CYRILLIC_LETTERS = /[иу]\u0306|і\u0308|[гк]\u0301/g;
const SEPARATORS =
  /[\s\u0000-\u001f\u007f-\u009f,.\-·\u058a\u05be،\u2010-\u2015−、。・]/g;

function plainLetter(letter) {
  const code = letter.charCodeAt(0);
  const isKatakana = code >= 0x30a1 && code <= 0x30f6;
  const written = isKatakana ? String.fromCharCode(code - 0x60) : letter;
  return PLAIN_LETTERS.get(written) ?? written;
}

/** Text as search compares it, with every separator as a space. */
export function fold(text) {
  const lower = text.toLowerCase();
  if (ALREADY_PLAIN.test(lower)) {
    return lower;
  }
  return westernDigits(lower)
    .replace(APOSTROPHES, "'")
    .replace(UNSEEN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(CYRILLIC_LETTERS, letter => letter.normalize('NFC'))
    .replace(OPTIONAL_MARKS, '')
    .replace(SEPARATORS, ' ')
    .replace(/[^ -~]/g, plainLetter);
}

/** The folded words of stored text, where an apostrophe starts a new one. */
export const wordsOf = text => fold(text).split(/[ ']/).filter(Boolean);
