import { createClientIndex, highlights, searchKey } from '../../src/search';
import { cases } from '../fixtures/search.json';

function indexOf(clients, { warm = true } = {}) {
  const index = createClientIndex(
    clients
      .map(client =>
        typeof client === 'string' ? { fullName: client } : client,
      )
      .map(client => ({
        id: client.fullName,
        key: searchKey(client),
        archived: Boolean(client.archived),
      }))
      .sort((a, b) => (a.key < b.key ? -1 : 1)),
  );
  if (warm) {
    index.warm();
  }
  return index;
}

const finds = (client, typed) => indexOf([client]).find(typed).total === 1;

describe.each([false, true])('with sieves built: %s', warm => {
  test.each(cases)('$kind', ({ clients, queries, inOrder }) => {
    const index = indexOf(clients, { warm });
    const arranged = ids => (inOrder ? ids : [...ids].sort());
    for (const query of queries) {
      expect([query.typed, arranged(index.find(query.typed).ids)]).toEqual([
        query.typed,
        arranged(query.finds),
      ]);
    }
  });

  const PEOPLE = [
    'Mara Quill',
    'Rosa Quílez',
    'John Smith',
    'Joan Smyth',
    'Jonas Berg',
    'Jörg Müller',
    'Ann Miller',
    'Tobias Emil Renwick',
    'Priya Raghunathan',
    'Oya Tan',
  ];

  test.each([
    ['qiull', ['Mara Quill']],
    ['mara quil;', ['Mara Quill']],
    ['maraqiull', ['Mara Quill']],
    ['jonh smith', ['John Smith']],
    ['jonh', ['John Smith', 'Jonas Berg']],
    ['mueller', ['Jörg Müller']],
    ['joerg mueller', ['Jörg Müller']],
    ['tenwick', ['Tobias Emil Renwick']],
    ['ragunatan', ['Priya Raghunathan']],
    ['tna', ['Oya Tan']],
    ['qiyll', []],
    ['zq', []],
  ])('close matches for %s', (typed, expected) => {
    expect(indexOf(PEOPLE, { warm }).findClose(typed).ids).toEqual(expected);
  });
});

test.each([
  ['Mary-Ann Lee', 'maryann'],
  ['Maryann Lee', 'mary-ann'],
  ['Þóra Sæmundsdóttir', 'thora saem'],
  ['STRAẞER', 'strasser'],
  ['Əli Məmmədov', 'eli memm'],
  ['Ｍａｒａ', 'mara'],
  ['Ame\u0301lie', 'amélie'],
  ['Kaʻiulani', 'kaiu'],
  ['נֹעַם כֹּהֵן', 'נעמ כהנ'],
  ['فاطمة', 'فاطمه'],
  ['ज़ोया', 'जोया'],
  ['髙橋', '高橋'],
  ['Зои\u0306ка', 'зойка'],
])('%s is found by %s', (name, typed) => {
  expect(finds(name, typed)).toBe(true);
});

test.each([
  ['이수환', ['ㅇ', '이', '잇', '이수', '이숳', '이수호', '이수화', '이수환']],
  ['일구', ['일', '읽', '일구']],
  ['いっぺい', ['いつ', 'いっ', 'いっp', 'いっへ', 'いっべ', 'いっぺ']],
  ['欧阳若溪', ['欧y', '欧yang', '欧阳']],
  ['José', ['jos´', 'jos¨', 'josé']],
])('%s stays while a keyboard composes it', (name, steps) => {
  expect(steps.filter(typed => !finds(name, typed))).toEqual([]);
});

test.each([
  ['+44 (0)20 7946 0958', '020 7946 0958'],
  ['+33 6 12 34 56 78', '06.12.34.56.78'],
  ['+49 151 23456789', '0151/23456789'],
  ['+353 87 123 4567', '087 123 4567'],
  ['+7 912 345-67-89', '8 (912) 345-67-89'],
  ['+36 20 123 4567', '06 20 123 4567'],
  ['+39 06 6988 1234', '06 6988 1234'],
  ['+54 9 351 234 5678', '0351 15-234-5678'],
  ['+47 412 34 567', '41234567'],
  ['+1 202 555 0147', '1 (202) 555-0147'],
  ['0061 412 345 678', '0412 345 678'],
  ['011 44 7700 900418', '07700900418'],
  ['+966 50 123 4567', '٠٥٠١٢٣٤٥٦٧'],
])('%s and %s find each other', (abroad, home) => {
  expect(finds({ fullName: 'A', phone: abroad }, home)).toBe(true);
  expect(finds({ fullName: 'A', phone: home }, abroad)).toBe(true);
});

test('the same digits in another country are another number', () => {
  expect(
    finds({ fullName: 'A', phone: '+1 770 090 0418' }, '+447700900418'),
  ).toBe(false);
});

test('a word does not run from one field into the next', () => {
  const client = {
    fullName: 'Ann Lee',
    preferredName: 'Bo',
    tags: ['cbt', 'teen'],
  };
  expect(
    ['leebo', 'bocbt', 'cbtteen', 'boann'].filter(typed =>
      finds(client, typed),
    ),
  ).toEqual([]);
});

test('archived clients are counted but not listed until asked for', () => {
  const index = indexOf([
    'Mara Quill',
    { fullName: 'Ivo Quill', archived: true },
  ]);
  expect(index.find('quill')).toEqual({
    ids: ['Mara Quill'],
    total: 1,
    archivedTotal: 1,
  });
  expect(index.findClose('qiull')).toEqual({
    ids: ['Mara Quill'],
    total: 1,
    archivedTotal: 1,
  });
  expect(index.find('quill', { includeArchived: true, limit: 1 })).toEqual({
    ids: ['Ivo Quill'],
    total: 2,
    archivedTotal: 1,
  });
});

describe('highlights', () => {
  const drawn = pieces =>
    pieces?.map(({ text, lit }) => (lit ? `[${text}]` : text)).join('');

  test.each([
    ['Rosa Quílez', 'quil', 'Rosa [Quíl]ez'],
    ['Ute Weißdorn', 'weis', 'Ute [Weiß]dorn'],
    ['Ame\u0301lie', 'ame', '[Ame\u0301]lie'],
    ['Joanna Anders', 'an', 'Joanna [An]ders'],
    ['Mary-Ann Lee', 'lee yan', 'Mar[y-An]n [Lee]'],
    ['सुमन जोशी', 'स', '[सु]मन जोशी'],
    ['👩‍👩‍👧 Lund', '👩', '[👩‍👩‍👧] Lund'],
  ])('%s for %s', (fullName, typed, expected) => {
    expect(drawn(highlights({ fullName, tags: [] }, typed).fullName)).toBe(
      expected,
    );
  });

  test('shows the preferred name, tag or phone that matched', () => {
    const client = {
      fullName: 'Oya Tan',
      preferredName: 'Bix',
      phone: '+44 7700 900418',
      tags: ['CBT', 'tranquilliser taper'],
    };
    const found = highlights(client, 'quil bi 07700');
    expect(found.fullName).toBeNull();
    expect(drawn(found.preferredName)).toBe('[Bi]x');
    expect(found.tags.map(drawn)).toEqual(['tran[quil]liser taper']);
    expect(drawn(found.phone)).toBe('+44 [7700] 900418');
  });
});
