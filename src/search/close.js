import { wordStarts } from './key';
import { EMPTY_ROW, EVERYONE_ROW, traceOf } from './sieve';

// A slip costs more than any number of unfinished words.
const SLIP = 1000;
const UNFINISHED = 1;

function slipsAllowed(word) {
  if (word.length < 3 || /^\d+$/.test(word)) {
    return 0;
  }
  return word.length < 8 ? 1 : 2;
}

/**
 * Clients whose names are a slip away from the typed words: a wrong, missing or
 * extra letter, or two swapped. Only those with the fewest slips are kept.
 */
export function findClose(shelves, words, { includeArchived, limit }) {
  const longest = words.reduce(
    (a, b) => (slipsAllowed(b) && b.length > a.length ? b : a),
    '',
  );
  const near = [];
  if (longest) {
    shelves.forEach(shelf =>
      candidates(shelf, longest).forEach(({ id, key, archived }) => {
        const cost = costOf(key, words);
        if (cost < Infinity) {
          near.push({ id, cost, archived, order: near.length });
        }
      }),
    );
  }
  near.sort((a, b) => a.cost - b.cost || a.order - b.order);
  const shown = fewestSlips(
    includeArchived ? near : near.filter(({ archived }) => !archived),
  );
  return {
    ids: shown.slice(0, limit).map(({ id }) => id),
    total: shown.length,
    archivedTotal: fewestSlips(near).filter(({ archived }) => archived).length,
  };
}

const fewestSlips = sorted =>
  sorted.filter(({ cost }) => cost - sorted[0].cost < SLIP / 2);

function costOf(key, words) {
  const starts = wordStarts(key);
  let cost = 0;
  for (let i = 0; i < words.length && cost < Infinity; i++) {
    const word = words[i];
    const slips = slipsAllowed(word);
    let least = key.indexOf(word) < 0 ? Infinity : 2 * UNFINISHED;
    for (let j = 0; j < starts.length; j++) {
      least = Math.min(least, distance(word, 0, key, starts[j], slips, starts));
    }
    cost += least;
  }
  return cost;
}

/** The cost of reading the rest of `word`, from `i`, in the key from `at`. */
function distance(word, i, key, at, slips, starts) {
  while (i < word.length && word[i] === key[at]) {
    i += 1;
    at += 1;
  }
  if (i < word.length && slips === 0) {
    return Infinity;
  }
  const nameEnds = key[at] < ' ';
  if (i === word.length) {
    if (nameEnds || starts.includes(at)) {
      return 0;
    }
    // Two right letters out of three begin too many names.
    return word.length === 3 && slips === 0 ? Infinity : UNFINISHED;
  }
  let least = distance(word, i + 1, key, at, slips - 1, starts);
  if (!nameEnds) {
    const swapped = word[i] === key[at + 1] && word[i + 1] === key[at];
    least = Math.min(
      least,
      distance(word, i + 1, key, at + 1, slips - 1, starts),
      distance(word, i, key, at + 1, slips - 1, starts),
      swapped
        ? distance(word, i + 2, key, at + 2, slips - 1, starts)
        : Infinity,
    );
  }
  return SLIP + least;
}

/** One slip loses at most one of a word's letters and three of its pairs. */
function candidates({ entries, sieve }, word) {
  if (!sieve) {
    return entries;
  }
  const { masks, names, details } = sieve;
  const slips = slipsAllowed(word);
  const rowsIn = (rows, grams) =>
    grams.map(gram => rows.get(gram) ?? EMPTY_ROW);
  const { grams } = traceOf(word);
  const letters = rowsIn(
    names,
    word.split('').map(letter => letter.charCodeAt(0)),
  );
  const pairs = rowsIn(names, grams);
  const pairsInDetails = rowsIn(details, grams);
  const found = [];
  for (let block = 0; block * 32 < entries.length; block++) {
    let left = lackingAtMost(slips, masks, letters, block);
    left &= left && lackingAtMost(3 * slips, masks, pairs, block);
    left |= lackingAtMost(0, masks, pairsInDetails, block);
    for (; left !== 0; left &= left - 1) {
      found.push(entries[block * 32 + 31 - Math.clz32(left & -left)]);
    }
  }
  return found;
}

// lacking[n]: the clients who lack at most n of the rows seen so far.
const lacking = [];

function lackingAtMost(most, masks, rows, block) {
  for (let n = 0; n <= most; n++) {
    lacking[n] = masks[EVERYONE_ROW + block];
  }
  for (let i = 0; i < rows.length && lacking[most] !== 0; i++) {
    const has = masks[rows[i] + block];
    for (let n = most; n > 0; n--) {
      lacking[n] = (lacking[n] & has) | lacking[n - 1];
    }
    lacking[0] &= has;
  }
  return lacking[most];
}
