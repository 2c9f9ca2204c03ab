import { readFileSync } from 'node:fs';
import { readClientTable } from '../../src/rules/import';
import { createRoll } from '../../src/rules/namesakes';

const today = '2027-01-09';
const read = (text, options) => readClientTable(text, { today, ...options });
const fixture = name =>
  readFileSync(`test/fixtures/import/${name}.csv`, 'utf8');
const named = ({ problems }) =>
  problems.map(({ row, column, code }) => [row, column, code]);
const births = (dates, options) =>
  read(`Name;DOB\n${dates.map(date => `A;${date}`).join('\n')}`, options);

test('a plain file gives every field', () => {
  const { clients, problems, questions } = read(fixture('plain'));
  expect(clients[0]).toEqual({
    fullName: 'Mara Quill',
    preferredName: null,
    dateOfBirth: '1988-03-04',
    phone: '+44 7700 900418',
    email: 'mara@example.com',
    emergencyName: 'Ivo Quill',
    emergencyPhone: '07700 900512',
    concern: 'Panic, poor sleep',
    defaultFee: 8000,
    tags: ['anxiety', 'CBT'],
    archived: false,
  });
  expect(clients.slice(1)).toMatchObject([
    { fullName: 'Inés Aquilino', preferredName: 'Nes', defaultFee: 8250 },
    { fullName: 'Ute Weißdorn', dateOfBirth: '1958-06-14', archived: true },
  ]);
  expect([...problems, ...questions]).toEqual([]);
});

test('a spreadsheet with a title, semicolons and decimal commas', () => {
  expect(read(fixture('spreadsheet'))).toMatchObject({
    clients: [
      {
        fullName: 'Mara Quill',
        dateOfBirth: '1988-03-04',
        defaultFee: 8000,
        tags: ['anxiety', 'CBT'],
      },
      {
        fullName: 'Inés Aquilino',
        dateOfBirth: '1995-11-23',
        defaultFee: 8250,
        phone: '07700 900733',
      },
    ],
    problems: [],
    questions: [],
  });
});

test('Google Contacts, naming what is left out', () => {
  const result = read(fixture('google-contacts'));
  expect(result.clients).toMatchObject([
    {
      fullName: 'Tobias Emil Renwick',
      preferredName: 'Bix',
      tags: ['couples'],
      phone: '+1 202-555-0147',
      email: 'bix@example.com',
    },
    { fullName: 'Oya Tan', dateOfBirth: null, tags: [] },
  ]);
  expect(result.problems.filter(({ row }) => row)).toEqual([
    {
      row: 2,
      column: 'Phone 1 - Value',
      value: '+1 202-555-0190',
      code: 'secondValue',
    },
    { row: 3, column: 'Birthday', value: '--07-19', code: 'birthWithoutYear' },
  ]);
});

test('Outlook', () => {
  expect(read(fixture('outlook'))).toMatchObject({
    clients: [
      {
        fullName: 'Nell Ashgrove',
        dateOfBirth: '1990-12-31',
        tags: ['teen', 'online'],
        phone: '202-555-0123',
      },
      { fullName: 'Ivo Pratt', phone: '202-555-0166', dateOfBirth: null },
    ],
    problems: [],
  });
});

test.each([
  [
    'tabs and old Mac lines',
    'NAME\tPHONE\tFEE\rMara Quill\t07700 900418\t£80\r',
  ],
  [
    'bars and padding',
    'full_name | Tel. | Fee (£)\n Mara Quill | 07700 900418 | 80.00 ',
  ],
  [
    'a sep line',
    'sep=;\r\nName;Phone;Fee\r\nMara Quill;="07700 900418";80,00 €',
  ],
  [
    'spaces before quotes',
    '"Name", "Phone", "Fee"\n"Mara Quill", "07700 900418", "80,00"',
  ],
  [
    'a title that is a heading too',
    'Clients\n\nName,Phone,Fee,\nMara Quill,07700 900418,80,\n,,\n',
  ],
  [
    'non-breaking spaces',
    'Name,Phone,Fee,Labels\nMara\u00a0Quill,07700\u00a0900418,80,*\u00a0myContacts',
  ],
  [
    'repeated headings',
    'Name,Phone,Fee\nName,Phone,Fee\nMara Quill,07700 900418,80',
  ],
  ['Name beside Surname', 'Name,Surname,Phone,Fee\nMara,Quill,07700 900418,80'],
  [
    'Name beside Vorname',
    'Name;Vorname;Telefon;Honorar\nQuill;Mara;07700 900418;80,-',
  ],
  [
    'surnames first',
    'Client,Phone,Fee,Email\n"Quill, Mara",07700 900418,80,N/A',
  ],
])('%s', (_, text) => {
  const clean = read('Name,Phone,Fee\nMara Quill,07700 900418,80');
  expect(read(text)).toMatchObject({
    clients: clean.clients,
    problems: [],
    questions: [],
  });
});

test.each([
  '1988-03-04',
  '1988/3/4',
  '19880304',
  '4 March 1988',
  'March 4th, 1988',
  '04-Mar-88',
  'Friday, 4. März 1988',
  '1988-03-04T00:00:00Z',
  '1988-03-04 12:00 AM',
  '32206',
])('the date %s', date => {
  expect(births([date])).toMatchObject({
    clients: [{ dateOfBirth: '1988-03-04' }],
    problems: [],
  });
});

test('day and month order comes from the whole column, or is asked', () => {
  const first = result => result.clients[0].dateOfBirth;
  expect(first(births(['03/04/1988', '25/12/1990']))).toBe('1988-04-03');
  expect(first(births(['03/04/1988', '12/25/1990']))).toBe('1988-03-04');
  expect(first(births(['03/04/1988'], { dateOrder: 'monthFirst' }))).toBe(
    '1988-03-04',
  );
  expect(births(['03/03/1988']).questions).toEqual([]);
  for (const dates of [
    ['03/04/1988'],
    ['03/04/1988', '25/12/1990', '12/25/1990'],
  ]) {
    expect(births(dates).questions).toMatchObject([
      { code: 'dateOrder', row: 2, column: 'DOB' },
    ]);
    expect(first(births(dates))).toBeNull();
  }
});

test('whatever cannot be read is named by row and column', () => {
  const result = read(
    'Name,DOB,Email,Fee,Status,City\nAda,31/02/1990,ada@,1.234,paused,Leeds\n\n,1990-01-01\nBo,2030-01-01,,,inactive\nCy,1,2,3,4,5,6\nDi,13/1/15\nTotal,,,3\n-----',
  );
  expect(
    result.clients.map(({ fullName, archived }) => [fullName, archived]),
  ).toEqual([
    ['Ada', false],
    ['Bo', true],
    ['Di', false],
  ]);
  expect(named(result)).toEqual([
    [undefined, 'City', 'columnUnused'],
    [2, 'DOB', 'dateUnreadable'],
    [2, 'Email', 'email'],
    [2, 'Fee', 'amountAmbiguous'],
    [2, 'Status', 'statusUnknown'],
    [4, 'Name', 'nameRequired'],
    [5, 'DOB', 'birthInFuture'],
    [6, undefined, 'tooManyCells'],
    [7, 'DOB', 'centuryGuessed'],
    [8, 'Name', 'notAClient'],
    [9, 'Name', 'notAClient'],
  ]);
});

test('with no known headings it asks, and loses no first row', () => {
  const text = 'Mara Quill,07700 900418\nOya Tan,07700 900733';
  expect(read(text).questions).toEqual([{ code: 'nameColumn' }]);
  expect(
    read(text, { columns: { 0: 'fullName', 1: 'phone' } }).clients,
  ).toMatchObject([
    { fullName: 'Mara Quill', phone: '07700 900418' },
    { fullName: 'Oya Tan' },
  ]);
});

test('quoted lines survive the pieces that a long file is read in', () => {
  const rows = Array.from(
    { length: 6000 },
    (_, i) =>
      `"Client ${i}","said ""no"", ""never""\nand left ${'x'.repeat(i % 7)}"`,
  );
  const { clients, problems } = read(`Name,Concern\n${rows.join('\n')}`);
  expect(problems).toEqual([]);
  expect(
    clients.map(({ fullName, concern }) => `${fullName}|${concern}`),
  ).toEqual(
    rows.map((_, i) =>
      `Client ${i}|said "no", "never"\nand left ${'x'.repeat(i % 7)}`.trim(),
    ),
  );
});

test.each([
  ['noRows', 'Name,Phone\n\n'],
  ['noRows', ''],
  ['brokenQuote', 'Name,Concern\nAda,"open\nBo,x'],
  ['tooManyRows', `Name\n${'A\n'.repeat(50_001)}`],
  ['fileTooLarge', 'x'.repeat(10 * 2 ** 20 + 1)],
])('the whole file is refused for %s', (code, text) => {
  expect(read(text)).toMatchObject({ clients: [], problems: [{ code }] });
});

test('namesakes are one person unless a detail tells them apart', () => {
  const known = (held, incoming) => {
    const roll = createRoll();
    roll.enter({ fullName: 'Mara Quill', ...held });
    return roll.enter({ fullName: 'QUILL, Mára', ...incoming });
  };
  const [born, phone] = [
    { dateOfBirth: '1988-03-04' },
    { phone: '+44 7700 900418' },
  ];
  expect(known(born, phone)).toBe(true);
  expect(known(phone, { phone: '07700 900418' })).toBe(true);
  expect(known({ ...born, ...phone }, { ...born, phone: '07700 900999' })).toBe(
    true,
  );
  expect(
    known({ ...born, ...phone }, { dateOfBirth: '2010-01-01', ...phone }),
  ).toBe(false);
  expect(known({ ...born, ...phone }, { phone: '07700 900999' })).toBe(false);
  expect(known({ email: 'a@example.com' }, { email: 'b@example.com' })).toBe(
    false,
  );
  expect(known({}, { fullName: 'Mara Quinn' })).toBe(false);
});
