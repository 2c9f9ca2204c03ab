import { MID_NAME, TAG_OR_PHONE, WORD_START, rankOf } from './rank';
import { ARCHIVED_ROW, BITS_IN, traceOf } from './sieve';
import { newSifting, sift } from './sift';

const { clz32 } = Math;

// Used again by every search: the words as typed, and another form of a number.
const typed = newSifting();
const phoneForm = newSifting();

/** The first `limit` clients that hold every word of a reading, and the counts. */
export function findExact(shelves, readings, { includeArchived, limit }) {
  const [words] = readings;
  const traces = readings.map(reading => reading.map(traceOf));
  // Grams alone say where words of one or two characters are.
  const rankedByGrams = words.every(word => word.length <= 2);
  const ranks = [[], [], []];
  // A client ranked this low or lower comes too late for the page.
  let closedFrom = limit > 0 ? ranks.length : WORD_START;
  let total = 0;
  let archivedTotal = 0;

  function list(id, rank) {
    if (rank < closedFrom) {
      ranks[rank].push(id);
      let listed = 0;
      for (let better = WORD_START; better < closedFrom; better++) {
        listed += ranks[better].length;
        closedFrom = listed >= limit ? better : closedFrom;
      }
    }
  }

  function scanShelf({ entries }) {
    entries.forEach(({ id, key, archived }) => {
      const reading = readingHeld(key, readings);
      archivedTotal += reading && archived ? 1 : 0;
      if (reading && (includeArchived || !archived)) {
        total += 1;
        list(
          id,
          reading === words && closedFrom > WORD_START
            ? rankOf(key, words)
            : TAG_OR_PHONE,
        );
      }
    });
  }

  function listBlock(entries, block, shown) {
    const named = typed.inName[block];
    const atStart = typed.atStart[block];
    const inNames = closedFrom === MID_NAME ? atStart : named;
    let left = closedFrom > TAG_OR_PHONE ? shown : shown & inNames;
    for (; left !== 0; left &= left - 1) {
      const bit = left & -left;
      const { id, key } = entries[block * 32 + 31 - clz32(bit)];
      if (!(bit & named)) {
        list(id, TAG_OR_PHONE);
      } else if (rankedByGrams) {
        list(id, bit & atStart ? WORD_START : MID_NAME);
      } else {
        list(id, rankOf(key, words));
      }
    }
  }

  function siftShelf(shelf) {
    let blocks = sift(shelf, traces[0], typed);
    for (let i = 1; i < traces.length; i++) {
      blocks = addPhoneForm(blocks, sift(shelf, traces[i], phoneForm));
    }
    const { masks } = shelf.sieve;
    const { found } = typed;
    const bits = BITS_IN;
    for (; blocks !== 0; blocks &= blocks - 1) {
      const block = 31 - clz32(blocks & -blocks);
      const hidden = found[block] & masks[ARCHIVED_ROW + block];
      const shown = includeArchived ? found[block] : found[block] ^ hidden;
      total += bits[shown & 0xffff] + bits[shown >>> 16];
      archivedTotal += bits[hidden & 0xffff] + bits[hidden >>> 16];
      if (
        closedFrom > TAG_OR_PHONE ||
        (closedFrom > WORD_START && typed.inName[block] !== 0)
      ) {
        listBlock(shelf.entries, block, shown);
      }
    }
  }

  for (let i = 0; i < shelves.length; i++) {
    (shelves[i].sieve ? siftShelf : scanShelf)(shelves[i]);
  }
  return {
    ids: ranks[0].concat(ranks[1], ranks[2]).slice(0, limit),
    total,
    archivedTotal,
  };
}

function readingHeld(key, readings) {
  for (let i = 0; i < readings.length; i++) {
    const words = readings[i];
    let held = 0;
    while (held < words.length && key.indexOf(words[held]) >= 0) {
      held += 1;
    }
    if (held === words.length) {
      return words;
    }
  }
  return null;
}

function addPhoneForm(blocks, more) {
  for (let left = more; left !== 0; left &= left - 1) {
    const block = 31 - clz32(left & -left);
    const already = blocks & left & -left ? typed.found[block] : 0;
    typed.inName[block] &= already;
    typed.found[block] = already | phoneForm.found[block];
  }
  return blocks | more;
}
