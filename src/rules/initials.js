import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The first whole character of a name's first and last words. */
export function initialsOf(name, spell = initial => initial) {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [name.trim()];
  const ends = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return ends
    .map(word => spell(splitGraphemes(word).next().value ?? ''))
    .join('')
    .toUpperCase();
}
