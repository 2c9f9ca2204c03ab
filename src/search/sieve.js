import {
  BEFORE_NAMES,
  BEFORE_PHONE,
  BEFORE_TAGS,
  BETWEEN_FIELDS,
  LAST_WORD_BREAK,
  SPACE,
} from './key';

// A sieve covers up to 32 blocks of 32 clients. A gram is a character or a pair
// of them; its row is 32 masks, one per block, with a bit for each client who
// has it. Triples of characters are hashed, and only say which blocks to look in.
// Tags repeat, so each also has a row of its own.
export const SHELF_SIZE = 1024;
export const EMPTY_ROW = 0;
export const EVERYONE_ROW = 32;
export const ARCHIVED_ROW = 64;
const TRIPLE_SLOTS = 16384;

export function buildSieve(entries) {
  let masks = new Int32Array(32 * 2048);
  let nextRow = ARCHIVED_ROW + 32;
  const triples = new Int32Array(TRIPLE_SLOTS);
  const starts = new Map();
  const names = new Map();
  const details = new Map();
  const tags = new Map();
  const blockCount = Math.ceil(entries.length / 32);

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

  /** Notes that these clients of a block hold this stretch of text. */
  function mark(rows, text, from, until, block, clients) {
    const blockBit = 1 << block;
    let previous = 0;
    let triple = 0;
    // Bit 0: this character starts a word of a name. Bit 1: the one before did.
    const opens = rows === names ? 1 : 0;
    let opening = opens;
    for (let i = from; i < until; i++) {
      const code = text.charCodeAt(i);
      if (code !== SPACE) {
        const pair = (previous << 16) | code;
        const row = rows.get(pair) ?? addRow(rows, pair);
        masks[row + block] |= clients;
        triple = ((triple << 5) ^ code) & (TRIPLE_SLOTS - 1);
        triples[triple] |= blockBit;
        if (opening !== 0) {
          markStart(opening & 1 && code, block, clients);
          markStart(opening & 2 && pair, block, clients);
          opening = (opening << 1) & 2;
        }
        previous = code;
      }
      if (code <= LAST_WORD_BREAK) {
        opening |= opens;
      }
    }
  }

  function markStart(gram, block, clients) {
    if (gram !== 0) {
      const row = starts.get(gram) ?? addRow(starts, gram);
      masks[row + block] |= clients;
    }
  }

  /** Whoever has a pair has its second character. */
  function addCharacters(rows) {
    new Map(rows).forEach((pairRow, pair) => {
      const row = rows.get(pair & 0xffff) ?? addRow(rows, pair & 0xffff);
      for (let block = 0; block < blockCount; block++) {
        masks[row + block] |= masks[pairRow + block];
      }
    });
  }

  entries.forEach(({ key, archived }, place) => {
    const block = place >> 5;
    const client = 1 << place;
    const tagsAt = key.indexOf(BEFORE_TAGS) + 1;
    mark(names, key, 0, key.indexOf(BEFORE_NAMES), block, client);
    mark(
      details,
      key,
      key.indexOf(BEFORE_PHONE) + 1,
      tagsAt - 1,
      block,
      client,
    );
    key
      .slice(tagsAt)
      .split(BETWEEN_FIELDS)
      .forEach(tag => {
        const row = tags.get(tag) ?? addRow(tags, tag);
        masks[row + block] |= client;
      });
    masks[EVERYONE_ROW + block] |= client;
    masks[ARCHIVED_ROW + block] |= archived ? client : 0;
  });
  tags.forEach((row, tag) => {
    for (let block = 0; block < blockCount; block++) {
      if (masks[row + block] !== 0) {
        mark(details, tag, 0, tag.length, block, masks[row + block]);
      }
    }
  });
  addCharacters(names);
  addCharacters(details);

  return {
    masks: masks.slice(0, nextRow),
    blocks: (-1 >>> (32 - blockCount)) | 0,
    allTags: Array.from(tags.keys()).join(BETWEEN_FIELDS),
    triples,
    starts,
    names,
    details,
    tags,
  };
}

/** The row of a tag that holds this word. Its clients match with no need to look. */
export function tagRowWith({ allTags, tags }, word) {
  const at = allTags.indexOf(word);
  if (at < 0) {
    return EMPTY_ROW;
  }
  const start = allTags.lastIndexOf(BETWEEN_FIELDS, at) + 1;
  return tags.get(allTags.slice(start).split(BETWEEN_FIELDS, 1)[0]);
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
      grams.push((previous << 16) | code);
    }
    if (i > 1) {
      triples.push(triple);
    }
    previous = code;
  }
  return { word, grams, triples };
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

/** How many bits are set in each half of a mask. */
export const BITS_IN = new Uint8Array(0x10000);
for (let half = 1; half < BITS_IN.length; half++) {
  BITS_IN[half] = BITS_IN[half >> 1] + (half & 1);
}
