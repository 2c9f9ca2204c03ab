import { BEFORE_DETAILS, BEFORE_NAMES, wordStarts } from './key';

// A sieve covers up to 32 blocks of 32 clients. A gram is a character or a pair
// of them; its row is 32 masks, one per block, with a bit for each client who
// has it. Triples of characters are hashed, and only say which blocks to look in.
export const SHELF_SIZE = 1024;
export const EMPTY_ROW = 0;
export const EVERYONE_ROW = 32;
export const ARCHIVED_ROW = 64;
const TRIPLE_SLOTS = 16384;

const pairOf = (first, second) => (first << 16) | second;

export function buildSieve(entries) {
  let masks = new Int32Array(32 * 2048);
  let nextRow = ARCHIVED_ROW + 32;
  const triples = new Int32Array(TRIPLE_SLOTS);
  const starts = new Map();
  const names = new Map();
  const details = new Map();

  function addRow(rows, gram) {
    if (nextRow === masks.length) {
      const filled = masks;
      masks = new Int32Array(filled.length * 2);
      masks.set(filled);
    }
    rows.set(gram, nextRow);
    nextRow += 32;
    return nextRow - 32;
  }

  function mark(rows, key, from, until, place) {
    const block = place >> 5;
    const bit = 1 << place;
    let previous = 0;
    let triple = 0;
    for (let i = from; i < until; i++) {
      const code = key.charCodeAt(i);
      const pair = (previous << 16) | code;
      const codeRow = rows.get(code) ?? addRow(rows, code);
      const pairRow = rows.get(pair) ?? addRow(rows, pair);
      masks[codeRow + block] |= bit;
      masks[pairRow + block] |= bit;
      triple = ((triple << 5) ^ code) & (TRIPLE_SLOTS - 1);
      triples[triple] |= 1 << block;
      previous = code;
    }
  }

  function markStart(gram, place) {
    const row = starts.get(gram) ?? addRow(starts, gram);
    masks[row + (place >> 5)] |= 1 << place;
  }

  entries.forEach(({ key, archived }, place) => {
    const namesEnd = key.indexOf(BEFORE_DETAILS);
    mark(names, key, key.indexOf(BEFORE_NAMES) + 1, namesEnd, place);
    mark(details, key, namesEnd + 1, key.length, place);
    wordStarts(key).forEach(at => {
      markStart(key.charCodeAt(at), place);
      markStart(pairOf(key.charCodeAt(at), key.charCodeAt(at + 1)), place);
    });
    masks[EVERYONE_ROW + (place >> 5)] |= 1 << place;
    masks[ARCHIVED_ROW + (place >> 5)] |= archived ? 1 << place : 0;
  });

  const blocks = (-1 >>> (32 - Math.ceil(entries.length / 32))) | 0;
  return {
    masks: masks.slice(0, nextRow),
    blocks,
    triples,
    starts,
    names,
    details,
  };
}

/** The grams and hashed triples that any key holding this word must have. */
export function traceOf(word) {
  const grams = word.length === 1 ? [word.charCodeAt(0)] : [];
  const triples = [];
  let previous = 0;
  let triple = 0;
  for (let i = 0; i < word.length; i++) {
    const code = word.charCodeAt(i);
    triple = ((triple << 5) ^ code) & (TRIPLE_SLOTS - 1);
    if (i > 0) {
      grams.push(pairOf(previous, code));
    }
    if (i > 1) {
      triples.push(triple);
    }
    previous = code;
  }
  return { grams, triples };
}

/** The blocks that have every triple of these traces, as a mask. */
export function blocksOf(sieve, traces) {
  let { blocks } = sieve;
  for (let i = 0; i < traces.length; i++) {
    const { triples } = traces[i];
    for (let j = 0; j < triples.length && blocks !== 0; j++) {
      blocks &= sieve.triples[triples[j]];
    }
  }
  return blocks;
}

const BITS = [0];
for (let value = 1; value < 2048; value++) {
  BITS[value] = BITS[value >> 1] + (value & 1);
}

export const countBits = mask =>
  BITS[mask & 2047] + BITS[(mask >> 11) & 2047] + BITS[mask >>> 22];
