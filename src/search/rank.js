import { BEFORE_PHONE, LAST_WORD_BREAK, wordStarts } from './key';

export const WORD_START = 0;
export const MID_NAME = 1;
export const TAG_OR_PHONE = 2;

/** How well a key that holds all the words matches: as well as its worst word. */
export function rankOf(key, words) {
  let rank = WORD_START;
  for (let i = 0; i < words.length; i++) {
    const at = key.indexOf(words[i]);
    if (at > 0 && at > key.indexOf(BEFORE_PHONE)) {
      return TAG_OR_PHONE;
    }
    if (
      at > 0 &&
      key.charCodeAt(at - 1) > LAST_WORD_BREAK &&
      !startsAWord(key, words[i])
    ) {
      rank = MID_NAME;
    }
  }
  return rank;
}

const startsAWord = (key, word) =>
  wordStarts(key).some(start => key.startsWith(word, start));
