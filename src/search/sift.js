import { EMPTY_ROW, EVERYONE_ROW, blocksOf, tagRowWith } from './sieve';

const { clz32 } = Math;

/** For each block: who matches, who may match in a name, and who at a word's start. */
export const newSifting = () => ({
  found: new Int32Array(32),
  inName: new Int32Array(32),
  atStart: new Int32Array(32),
});

/**
 * Finds a shelf's clients who hold all these traced words. Returns the blocks
 * that have any, as a mask; only those blocks of `sifting` mean anything.
 */
export function sift(shelf, traces, sifting) {
  let blocks = blocksOf(shelf.sieve, traces);
  if (traces.length === 0) {
    const everyone = shelf.sieve.masks.subarray(
      EVERYONE_ROW,
      EVERYONE_ROW + 32,
    );
    Object.values(sifting).forEach(masks => masks.set(everyone));
  }
  for (let i = 0; i < traces.length && blocks !== 0; i++) {
    blocks = narrow(shelf.sieve, traces[i], blocks, sifting, i === 0 ? -1 : 0);
  }
  // Grams settle a word of one or two characters; a longer one is looked for.
  for (let i = 0; i < traces.length && blocks !== 0; i++) {
    blocks =
      traces[i].word.length > 2
        ? confirm(shelf, traces[i].word, blocks, sifting.found)
        : blocks;
  }
  return blocks;
}

/** Keeps those who have the word's first and last gram. `anyone` is -1 for the first word. */
function narrow(
  { masks, names, details, starts },
  { grams },
  blocks,
  { found, inName, atStart },
  anyone,
) {
  const first = grams[0];
  const last = grams[grams.length - 1];
  const firstInName = names.get(first) ?? EMPTY_ROW;
  const lastInName = firstInName && (names.get(last) ?? EMPTY_ROW);
  const firstAtStart = lastInName && (starts.get(first) ?? EMPTY_ROW);
  const firstInDetails = details.get(first) ?? EMPTY_ROW;
  const lastInDetails = firstInDetails && (details.get(last) ?? EMPTY_ROW);
  let kept = 0;
  for (
    let left = lastInName || lastInDetails ? blocks : 0;
    left !== 0;
    left &= left - 1
  ) {
    const block = 31 - clz32(left & -left);
    const named = masks[firstInName + block] & masks[lastInName + block];
    const clients =
      (named | (masks[firstInDetails + block] & masks[lastInDetails + block])) &
      (anyone || found[block]);
    if (clients !== 0) {
      kept |= 1 << block;
      found[block] = clients;
      inName[block] = named & (anyone || inName[block]);
      atStart[block] =
        named && masks[firstAtStart + block] & (anyone || atStart[block]);
    }
  }
  return kept;
}

function confirm({ entries, sieve }, word, blocks, found) {
  const { masks } = sieve;
  const tagged = tagRowWith(sieve, word);
  let kept = blocks;
  for (let left = blocks; left !== 0; left &= left - 1) {
    const block = 31 - clz32(left & -left);
    for (
      let unsure = found[block] & ~masks[tagged + block];
      unsure !== 0;
      unsure &= unsure - 1
    ) {
      const bit = unsure & -unsure;
      if (entries[block * 32 + 31 - clz32(bit)].key.indexOf(word) < 0) {
        found[block] ^= bit;
        kept ^= found[block] === 0 ? 1 << block : 0;
      }
    }
  }
  return kept;
}
