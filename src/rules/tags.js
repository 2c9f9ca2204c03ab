import { fold } from '../search/fold';

export const MAX_TAGS = 30;
export const MAX_TAG_LENGTH = 60;
const MOST_SUGGESTED = 8;

/** The tags in a typed list, each once whatever its case. */
export function splitTags(text) {
  const tags = new Map();
  for (const piece of text.split(/[,;\n،؛，；、]/)) {
    const tag = piece.replace(/\s+/g, ' ').trim();
    if (tag && !tags.has(tag.toLowerCase())) {
      tags.set(tag.toLowerCase(), tag);
    }
  }
  return [...tags.values()];
}

/**
 * Known tags to offer, each with the `text` that choosing it leaves in the field:
 * those that finish the word being typed or, if none does, any not yet used.
 */
export function suggestTags(known, text) {
  const typed = splitTags(text);
  const used = typed.map(fold);
  const unused = known.filter(tag => !used.includes(fold(tag)));
  const begun = text.endsWith(typed[typed.length - 1]) && used[used.length - 1];
  const finishing = begun
    ? unused.filter(tag => fold(tag).startsWith(begun))
    : [];
  const [offered, kept] =
    finishing.length > 0 ? [finishing, typed.slice(0, -1)] : [unused, typed];
  return offered
    .slice(0, MOST_SUGGESTED)
    .map(tag => ({ tag, text: [...kept, tag, ''].join(', ') }));
}
