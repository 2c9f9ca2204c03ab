import { MID_NAME, TAG_OR_PHONE, WORD_START, rankOf } from './rank';
import {
  ARCHIVED_ROW,
  EMPTY_ROW,
  EVERYONE_ROW,
  blocksOf,
  countBits,
  traceOf,
} from './sieve';

const { clz32 } = Math;

/** The first `limit` clients that hold every word of a reading, and the counts. */
export function findExact(shelves, readings, { includeArchived, limit }) {
  const search = {
    readings,
    traces: readings.map(words => words.map(traceOf)),
    includeArchived,
    limit,
    ranks: [[], [], []],
    matched: 0,
    archived: 0,
  };
  for (let i = 0; i < shelves.length; i++) {
    (shelves[i].sieve ? siftShelf : scanShelf)(shelves[i], search);
  }
  const { ranks, matched, archived } = search;
  return {
    ids: ranks[0].concat(ranks[1], ranks[2]).slice(0, limit),
    total: includeArchived ? matched : matched - archived,
    archivedTotal: archived,
  };
}

function holdsAll(key, words) {
  for (let i = 0; i < words.length; i++) {
    if (key.indexOf(words[i]) < 0) {
      return false;
    }
  }
  return true;
}

// Readings after the first are other forms of a phone number.
const rankFor = (key, readings) =>
  readings.length === 1 || holdsAll(key, readings[0])
    ? rankOf(key, readings[0])
    : TAG_OR_PHONE;

function scanShelf({ entries }, search) {
  const { readings, ranks } = search;
  entries.forEach(({ id, key, archived }) => {
    if (readings.some(words => holdsAll(key, words))) {
      search.matched += 1;
      search.archived += archived ? 1 : 0;
      if (
        (search.includeArchived || !archived) &&
        ranks[0].length < search.limit
      ) {
        ranks[rankFor(key, readings)].push(id);
      }
    }
  });
}

// One shelf's matches by block, and those that may lie wholly in a name.
const hits = new Array(32).fill(0);
const inName = new Array(32).fill(0);

function siftShelf(shelf, search) {
  const { readings, traces, ranks, limit, includeArchived } = search;
  const { masks } = shelf.sieve;
  let blocks = 0;
  for (let i = 0; i < readings.length; i++) {
    blocks = siftReading(shelf, readings[i], traces[i], blocks);
  }
  for (; blocks !== 0; blocks &= blocks - 1) {
    const block = 31 - clz32(blocks & -blocks);
    const archived = hits[block] & masks[ARCHIVED_ROW + block];
    search.matched += countBits(hits[block]);
    search.archived += archived === 0 ? 0 : countBits(archived);
    if (ranks[0].length < limit) {
      rankBlock(
        shelf,
        block,
        includeArchived ? hits[block] : hits[block] ^ archived,
        search,
      );
    }
  }
}

/** Each gram's row, or null when no client has one of them. */
function rowsOf(rows, grams) {
  const found = [];
  for (let i = 0; i < grams.length; i++) {
    found[i] = rows.get(grams[i]);
    if (found[i] === undefined) {
      return null;
    }
  }
  return found;
}

function common(masks, rows, block) {
  let mask = masks[rows[0] + block];
  for (let i = 1; i < rows.length && mask !== 0; i++) {
    mask &= masks[rows[i] + block];
  }
  return mask;
}

/** Adds a reading's matches to `hits`, and their blocks to `touched`. */
function siftReading({ entries, sieve }, words, traces, touched) {
  let blocks = blocksOf(sieve, traces);
  if (blocks === 0) {
    return touched;
  }
  const { masks } = sieve;
  const nameRows = [];
  const detailRows = [];
  // Grams settle a word of one or two characters; a longer one is looked for.
  const unsure = [];
  for (let i = 0; i < words.length; i++) {
    nameRows[i] = rowsOf(sieve.names, traces[i].grams);
    detailRows[i] = rowsOf(sieve.details, traces[i].grams);
    if (!nameRows[i] && !detailRows[i]) {
      return touched;
    }
    if (words[i].length > 2) {
      unsure.push(words[i]);
    }
  }
  for (; blocks !== 0; blocks &= blocks - 1) {
    const blockBit = blocks & -blocks;
    const block = 31 - clz32(blockBit);
    let found = words.length > 0 ? -1 : masks[EVERYONE_ROW + block];
    let named = -1;
    for (let i = 0; i < words.length && found !== 0; i++) {
      const inNames = nameRows[i] ? common(masks, nameRows[i], block) : 0;
      named &= inNames;
      found &= detailRows[i]
        ? inNames | common(masks, detailRows[i], block)
        : inNames;
    }
    for (let i = 0; i < unsure.length; i++) {
      for (let left = found; left !== 0; left &= left - 1) {
        const bit = left & -left;
        if (entries[block * 32 + 31 - clz32(bit)].key.indexOf(unsure[i]) < 0) {
          found ^= bit;
        }
      }
    }
    if (found !== 0) {
      hits[block] = touched & blockBit ? hits[block] | found : found;
      inName[block] = touched & blockBit ? inName[block] : named;
      touched |= blockBit;
    }
  }
  return touched;
}

/** Ranks a block's matches, passing over those that cannot make the page. */
function rankBlock(
  { entries, sieve },
  block,
  shown,
  { readings, traces, ranks, limit },
) {
  const named = inName[block];
  let atStart = named;
  let settled = readings.length === 1;
  for (let i = 0; i < traces[0].length; i++) {
    const { grams } = traces[0][i];
    atStart &= sieve.masks[(sieve.starts.get(grams[0]) ?? EMPTY_ROW) + block];
    settled = settled && readings[0][i].length <= 2;
  }
  const inNames = ranks[0].length + ranks[1].length;
  let left = shown;
  if (inNames + ranks[2].length >= limit) {
    left &= inNames >= limit ? atStart : named;
  }
  for (; left !== 0; left &= left - 1) {
    const bit = left & -left;
    const { id, key } = entries[block * 32 + 31 - clz32(bit)];
    let rank = TAG_OR_PHONE;
    if (bit & named) {
      const byGrams = bit & atStart ? WORD_START : MID_NAME;
      rank = settled ? byGrams : rankFor(key, readings);
    }
    ranks[rank].push(id);
  }
}
