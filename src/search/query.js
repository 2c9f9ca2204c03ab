import { fold } from './fold';
import { typedForms } from './phones';

// No name is longer, and a pasted page must not hold up the keyboard.
export const MAX_QUERY_LENGTH = 200;

// Whole words made of digits and a phone number's punctuation.
const NUMBER = /(^| )((?:[(+] ?)*\d[\d ()/]*)(?= |$)/;

/** Without the romaji or pinyin that a keyboard has yet to turn into a character. */
export const withoutComposing = typed =>
  typed.replace(/([\u3041-\u30fc\u4e00-\u9fff])[a-zａ-ｚ][a-zａ-ｚ' ]*$/, '$1');

const split = text => text.split(' ').filter(Boolean);

/**
 * The ways to read what was typed, each a list of words that must all be in a
 * client's key. Only a phone number gives more than one.
 */
export function readingsOf(typed) {
  const text = fold(typed.slice(0, MAX_QUERY_LENGTH)).replace(/'/g, '');
  const number = /\d/.test(text) && NUMBER.exec(text);
  if (!number) {
    return [split(text)];
  }
  const before = text.slice(0, number.index);
  const after = text.slice(number.index + number[0].length);
  const forms = new Set([
    number[2].replace(/\D/g, ' ').trim(),
    ...typedForms(number[2]),
  ]);
  return Array.from(forms, form => split(`${before} ${form} ${after}`));
}
