import * as v from 'valibot';
import { codeInGroups, readCode } from '../../src/rules/backup';
import {
  BLANK_CLIENT,
  clientAsTyped,
  clientRules,
} from '../../src/rules/client';
import { ageOn, weeksOf } from '../../src/rules/days';
import { exportFileName, exportRules } from '../../src/rules/export';
import { initialsOf } from '../../src/rules/initials';
import { readMarkedText, toggleMarker } from '../../src/rules/markers';
import { readAmount } from '../../src/rules/money';
import { dialString } from '../../src/rules/phone';
import { suggestTags } from '../../src/rules/tags';

const check = typed =>
  v.safeParse(clientRules('2027-01-09'), {
    ...BLANK_CLIENT,
    fullName: 'Mara',
    ...typed,
  });

test.each([
  ['82,50', 8250],
  ['82.50', 8250],
  ['82,5', 8250],
  [' £82.5 ', 8250],
  ['82,50\u00a0€', 8250],
  ['٨٢٫٥', 8250],
  ['0', 0],
  ['.5', 50],
  ['19.99', 1999],
  ['1,234.50', 123450],
  ['1.234,50', 123450],
  ['1 234', 123400],
  ["CHF 1'234.-", 123400],
  ['1,00,000', 10000000],
  ['Rp 1.500.000', 150000000],
])('the amount %s is %d hundredths', (typed, amount) => {
  expect(readAmount(typed)).toEqual({ amount });
});

test.each([
  ['defaultFee', '-1', 'amountNegative'],
  ['defaultFee', '1e3', 'amountUnreadable'],
  ['defaultFee', '80.123', 'amountAmbiguous'],
  ['defaultFee', '1,200', 'amountAmbiguous'],
  ['defaultFee', '0.125', 'amountDecimals'],
  ['defaultFee', 'abc', 'amountUnreadable'],
  ['defaultFee', '80k', 'amountUnreadable'],
  ['defaultFee', '8 0', 'amountUnreadable'],
  ['defaultFee', '1000000000', 'amountTooLarge'],
  ['fullName', ' \u200b ', 'nameRequired'],
  ['fullName', 'x'.repeat(201), 'lineTooLong'],
  ['phone', '0770 ext 2', 'phoneCharacters'],
  ['emergencyPhone', '1'.repeat(21), 'phoneTooLong'],
  ['email', 'mara@example', 'email'],
  ['email', 'ma ra@example.com', 'email'],
  ['email', 'mara..q@example.com', 'email'],
  ['dateOfBirth', '2027-01-10', 'birthInFuture'],
  ['dateOfBirth', '1990-02-30', 'dayUnreadable'],
])('%s refuses %s', (field, typed, message) => {
  expect(check({ [field]: typed }).issues[0]).toMatchObject({
    message,
    path: [{ key: field }],
  });
});

test.each([
  ['phone', '\u202a+44\u00a07700.900\u2011418\u202c', '+44 7700 900-418'],
  ['email', " o'neil+cbt@bücher.example ", "o'neil+cbt@bücher.example"],
  ['dateOfBirth', '1938-06-14', '1938-06-14'],
  ['dateOfBirth', '2027-01-09', '2027-01-09'],
  ['tags', 'CBT, cbt;  low  mood,', ['CBT', 'low mood']],
  ['fullName', ' mara  QUILL ', 'mara  QUILL'],
  ['defaultFee', '', null],
])('%s stores %s', (field, typed, stored) => {
  const { output, issues } = check({ [field]: typed });
  expect([output[field], issues]).toEqual([stored, undefined]);
  expect(check(clientAsTyped(output)).output).toEqual(output);
});

test('the dialer gets digits, without a bracketed trunk zero', () => {
  expect(
    ['+44 (0)20 7946-0958', '(020) 7946 0958', '(+44) 7700 900418'].map(
      dialString,
    ),
  ).toEqual(['+442079460958', '02079460958', '+447700900418']);
});

test.each([
  ['Mara Quill', 'MQ', 'MQ'],
  ['e\u0301mile de la Roux', 'E\u0301R', 'ER'],
  ['Łucja', 'Ł', 'L'],
  ['𠮷田 सुमन', '𠮷सु', 'XX'],
  ['../"Teddy" /etc', 'TE', 'TE'],
  ['👩‍👩‍👧', '👩‍👩‍👧', 'X'],
])('initials of %s', (name, shown, filed) => {
  expect(initialsOf(name)).toBe(shown);
  expect(exportFileName('history', name, '2027-01-09')).toBe(
    `case-history-${filed}-20270109.pdf`,
  );
});

test.each([
  [{ password: 'seven77' }, 'passwordShort'],
  [{ password: 'é'.repeat(64) }, 'passwordLong'],
  [{ password: 'half is ½!' }, 'passwordOdd'],
  [{ confirmation: 'other' }, 'passwordMismatch'],
  [{ ranged: true }, 'rangeBackwards'],
  [{ password: 'pässwörd ключ' }, undefined],
])('export options %o', (typed, message) => {
  const password = typed.password ?? 'correct horse';
  const form = {
    kind: 'history',
    ranged: false,
    firstDay: '2027-02-01',
    lastDay: '2027-01-01',
    withNotes: false,
    withPayments: false,
    password,
    confirmation: password,
    ...typed,
  };
  expect(v.safeParse(exportRules, form).issues?.[0].message).toBe(message);
});

test('markers make headings and lists, and leave lookalikes as text', () => {
  const blocks = readMarkedText(
    '# Plan\r\n\n- rest\n7) walk\n#1 worry\n-5 kg\n2.5 mg',
  );
  expect(
    blocks.map(({ kind, marker, text, spaced }) => [
      kind,
      marker,
      text,
      spaced,
    ]),
  ).toEqual([
    ['heading', '#', 'Plan', false],
    ['bullet', '-', 'rest', true],
    ['numbered', '7)', 'walk', false],
    ['paragraph', '', '#1 worry', false],
    ['paragraph', '', '-5 kg', false],
    ['paragraph', '', '2.5 mg', false],
  ]);
});

test.each([
  ['', 0, 0, 'heading', '# '],
  ['a\nb\nc', 2, 5, 'bullet', 'a\n- b\n- c'],
  ['1. a\n- b', 7, 7, 'numbered', '1. a\n2. b'],
  ['# a', 1, 1, 'heading', 'a'],
])('a marker button on %j', (body, start, end, kind, expected) => {
  expect(toggleMarker(body, { start, end }, kind)).toEqual({
    body: expected,
    cursor: expected.length,
  });
});

test('tag suggestions finish a word or add another', () => {
  const known = ['anxiety', 'CBT', 'couples'];
  expect(suggestTags(known, 'cbt, co')).toEqual([
    { tag: 'couples', text: 'cbt, couples, ' },
  ]);
  expect(suggestTags(known, 'CBT').map(({ text }) => text)).toEqual([
    'CBT, anxiety, ',
    'CBT, couples, ',
  ]);
});

test('a month starts on the region’s first weekday, and ages turn on the birthday', () => {
  expect(
    [0, 1, 6].map(weekStart =>
      weeksOf('2027-01', weekStart)[0].indexOf('2027-01-01'),
    ),
  ).toEqual([5, 4, 6]);
  expect(
    ['2027-03-03', '2027-03-04'].map(day => ageOn(day, '1988-03-04')),
  ).toEqual([38, 39]);
});

test('a recovery code forgives case, spacing and look-alikes', () => {
  const code = '00443214c74254b635cf84653a56d7c6';
  const written = codeInGroups(code).join(' ');
  expect(written).toBe('01234 56789 ABCDE FGHJK MNPQRR');
  expect(readCode(written.toLowerCase().replace('01', 'o-l'))).toBe(code);
  expect(readCode('not it')).not.toBe(code);
});
