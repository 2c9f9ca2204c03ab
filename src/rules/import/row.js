import * as v from 'valibot';
import { fold } from '../../search/fold';
import { phoneSignature } from '../namesakes';
import { givenNameFirst } from './columns';
import { readsTwoWays } from './dates';

// What exports write in a date, number or address that they do not have.
const NOTHING = /^(?:[-–—?]+|#?n\/?a|null|none|nan|unknown|0+[/.-]0+[/.-]0+)$/i;
const NEVER_FREE_TEXT = [
  'dateOfBirth',
  'phone',
  'email',
  'emergencyPhone',
  'defaultFee',
  'archived',
  'active',
];
const FOOTER =
  /^(?:#|[-=_*`~.]+$|(?:grand |sub)?totals?\b|(?:exported|generated|printed)\b|(?:source|note)s?:|\(?\d+ (?:rows|clients|records))/i;
const YES = /^(?:yes|y|true|t|1|x|✓|ja|wahr|oui|vrai|si)$/;
const NO = /^(?:no|n|false|f|0|nein|falsch|non|faux|nee)$/;
const CLOSED = /^(?:archived|inactive|closed|discharged|former|ended)$/;
const OPEN = /^(?:active|current|open|prospective|new)$/;

/** The row's values by field, as `{ column, value }`, the best column first. */
export function valuesOf({ cells }, columns) {
  const values = {};
  for (const { index, name, field } of columns) {
    // Google Contacts joins several values with ::: and stars its own groups.
    for (const value of (cells[index] ?? '').split(/ ?::: ?/)) {
      const blank =
        !value ||
        (field === 'tags' && value.startsWith('* ')) ||
        (NEVER_FREE_TEXT.includes(field) && NOTHING.test(value));
      if (!blank) {
        values[field] = values[field] ?? [];
        values[field].push({ column: name, value });
      }
    }
  }
  return values;
}

function nameIn(first) {
  const parts = ['firstName', 'middleName', 'lastName']
    .map(first)
    .filter(Boolean);
  return (
    first('fullName') ||
    givenNameFirst(first('surnameFirst')) ||
    parts.join(' ')
  ).replace(/\s*[\n\t]\s*| {2,}/g, ' ');
}

function isArchived(first, flag) {
  const field = first('archived') ? 'archived' : 'active';
  const word = fold(first(field));
  if (YES.test(word) || NO.test(word)) {
    return YES.test(word) === (field === 'archived');
  }
  if (word && !CLOSED.test(word) && !OPEN.test(word)) {
    flag(field, 'statusUnknown');
  }
  return CLOSED.test(word);
}

function birthDay(birth, dateOrder, flag) {
  if (birth?.problem || birth?.centuryGuessed) {
    flag('dateOfBirth', birth.problem ?? 'centuryGuessed');
  }
  return (
    (birth &&
      (readsTwoWays(birth)
        ? birth[dateOrder]
        : (birth.dayFirst ?? birth.monthFirst))) ??
    ''
  );
}

// A spreadsheet that took a phone for a number may write it with ".0".
const phoneIn = text => text.replace(/^(\d{7,})\.0$/, '$1');

/**
 * One row as `{ client, problems }`. A value that cannot be read is named and
 * left out; a row with no usable name gives no client.
 */
export function readRow(
  { number, values, birth },
  { rules, dateOrder, nameColumn },
) {
  const problems = [];
  const first = field => values[field]?.[0].value ?? '';
  const flag = (field, code) =>
    problems.push({ row: number, ...values[field][0], code });

  const fullName = nameIn(first);
  const nameTrouble = FOOTER.test(fullName)
    ? 'notAClient'
    : v.safeParse(rules.entries.fullName, fullName).issues?.[0].message;
  if (nameTrouble) {
    return {
      problems: [
        {
          row: number,
          column: nameColumn,
          value: fullName,
          code: nameTrouble,
          rowSkipped: true,
        },
      ],
    };
  }

  const typed = {
    fullName,
    dateOfBirth: birthDay(birth, dateOrder, flag),
    phone: phoneIn(first('phone')),
    emergencyPhone: phoneIn(first('emergencyPhone')),
    tags: (values.tags ?? [])
      .map(({ value }) => value.replace(/\|/g, ','))
      .join(),
  };
  const client = {};
  for (const [field, rule] of Object.entries(rules.entries)) {
    const { output, issues } = v.safeParse(rule, typed[field] ?? first(field));
    client[field] = issues ? v.parse(rule, '') : output;
    if (issues) {
      flag(field, issues[0].message);
    }
  }
  client.archived = isArchived(first, flag);

  for (const [field, [kept, ...others]] of Object.entries(values)) {
    const sameness = field === 'phone' ? phoneSignature : fold;
    for (const other of field === 'tags' ? [] : others) {
      if (sameness(other.value) !== sameness(kept.value)) {
        problems.push({ row: number, ...other, code: 'secondValue' });
      }
    }
  }
  return { client, problems };
}
