import fc from 'fast-check';
import { createClientIndex, searchKey, wordsOf } from '../../src/search';

const textFrom = (letters, maxLength) =>
  fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength });
const name = textFrom("aábnßжя\uf8ff -'", 12);
const client = fc.record({
  fullName: name,
  preferredName: fc.option(name),
  phone: fc.option(textFrom('1234', 8)),
  tags: fc.array(name, { maxLength: 2 }),
  archived: fc.boolean(),
});
const typing = textFrom('aabbnsж\uf8ff12  ', 5);
const id = fc.nat(1200);
const step = fc.oneof(
  fc.record({ put: id, client }),
  fc.record({ archive: id }),
  fc.record({ remove: id }),
  fc.record({ warm: fc.constantFrom('warm', 'warmOne') }),
  fc.record({
    typed: typing,
    includeArchived: fc.boolean(),
    limit: fc.constantFrom(1, 7, 50, 5000),
  }),
);

/** The rules of search, applied to one client's fields with no key or index. */
function plainRank({ fullName, preferredName, phone, tags }, words) {
  const names = [fullName, preferredName ?? ''].map(wordsOf);
  const tails = names.flatMap(parts =>
    parts.map((_, i) => parts.slice(i).join('')),
  );
  const details = [...tags.map(tag => wordsOf(tag).join('')), phone ?? ''];
  const rankOfWord = word =>
    [
      tails.some(tail => tail.startsWith(word)),
      tails.some(tail => tail.includes(word)),
      details.some(text => text.includes(word)),
      true,
    ].indexOf(true);
  return Math.max(0, ...words.map(rankOfWord));
}

const entryOf = (number, fields) => ({
  ...fields,
  id: number,
  key: searchKey(fields),
});
const byKey = (a, b) =>
  a.key === b.key ? a.id - b.id : a.key < b.key ? -1 : 1;

function plainScan(entries, { typed, includeArchived, limit }) {
  const matches = entries
    .map(entry => ({ ...entry, rank: plainRank(entry, wordsOf(typed)) }))
    .filter(({ rank }) => rank < 3)
    .sort((a, b) => a.rank - b.rank || byKey(a, b));
  const shown = matches.filter(({ archived }) => includeArchived || !archived);
  return {
    ids: shown.slice(0, limit).map(entry => entry.id),
    total: shown.length,
    archivedTotal: matches.filter(({ archived }) => archived).length,
  };
}

const crowd = fc
  .sample(client, { numRuns: 1100, seed: 1 })
  .map((fields, i) => entryOf(i, fields));

test('the index agrees with a plain scan through adds, edits, archives and deletes', () => {
  const sizes = fc.constantFrom(0, 33, 1024, 1100);
  fc.assert(
    fc.property(
      sizes,
      fc.array(step, { minLength: 30, maxLength: 50 }),
      (size, steps) => {
        const model = new Map(
          crowd.slice(0, size).map(entry => [entry.id, entry]),
        );
        const index = createClientIndex([...model.values()].sort(byKey));
        const put = entry => {
          model.set(entry.id, entry);
          index.put(entry);
        };
        for (const next of steps) {
          if ('put' in next) {
            put(entryOf(next.put, next.client));
          } else if (model.has(next.archive)) {
            put({ ...model.get(next.archive), archived: true });
          } else if ('remove' in next) {
            model.delete(next.remove);
            index.remove(next.remove);
          } else if (next.warm) {
            index[next.warm]();
          } else if (next.typed) {
            expect(index.find(next.typed, next)).toEqual(
              plainScan([...model.values()], next),
            );
          }
        }
      },
    ),
    { seed: 2, numRuns: 60 },
  );
});

test('sieves and scans agree on phone numbers in every form', () => {
  const number = fc
    .tuple(fc.constantFrom('', '0', '+4', '004', '+1'), textFrom('0114 ', 5))
    .map(parts => parts.join(''));
  const entries = fc
    .sample(fc.record({ fullName: textFrom('a14 ', 5), phone: number }), {
      numRuns: 300,
      seed: 1,
    })
    .map((fields, i) => entryOf(i, fields));
  const [cold, warm] = [0, 1].map(() => createClientIndex(entries.sort(byKey)));
  warm.warm();
  fc.assert(
    fc.property(number, fc.constantFrom(3, 50), (typed, limit) => {
      expect(warm.find(typed, { limit })).toEqual(cold.find(typed, { limit }));
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('sieves lose no close match that a scan finds', () => {
  const [cold, warm] = [0, 1].map(() =>
    createClientIndex([...crowd].sort(byKey)),
  );
  warm.warm();
  fc.assert(
    fc.property(textFrom('aabbnsжяx ', 11), typed => {
      expect(warm.findClose(typed)).toEqual(cold.findClose(typed));
    }),
    { seed: 3, numRuns: 150 },
  );
});
