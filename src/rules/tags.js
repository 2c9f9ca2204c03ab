export const MAX_TAGS = 30;
export const MAX_TAG_LENGTH = 60;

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
