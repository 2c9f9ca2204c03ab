import { guessHeading } from './headings';

const SURNAME_FIRST =
  /^[^,]+,(?!\s*(?:jr|sr|i{2,3}|iv|ph\.?d|m\.?d|esq)\.?$)[^,]+$/i;

/** A, B … Z, AA: what a spreadsheet calls a column. */
const letterOf = index =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** What a column headed just "Name" holds, going by its neighbours and values. */
function refineName({ index }, columns, rows) {
  const names = rows.filter(({ cells }) => cells[index]);
  const halves = columns.filter(
    ({ field }) => field === 'firstName' || field === 'lastName',
  );
  if (halves.length === 1) {
    const [half] = halves;
    const holdsHalf = ({ cells }) =>
      cells[half.index] && cells[index].includes(cells[half.index]);
    if (names.filter(holdsHalf).length < names.length / 2) {
      return half.field === 'firstName' ? 'lastName' : 'firstName';
    }
  }
  const reversed = names.filter(({ cells }) =>
    SURNAME_FIRST.test(cells[index]),
  );
  return reversed.length > names.length / 2 ? 'surnameFirst' : 'fullName';
}

export const givenNameFirst = name =>
  SURNAME_FIRST.test(name)
    ? name
        .split(',')
        .map(part => part.trim())
        .reverse()
        .join(' ')
    : name;

/**
 * The columns that hold anything, as `{ index, name, example, field }`. A field
 * is guessed from the heading unless `chosen` gives one (or null) for the index.
 */
export function columnsOf({ headings, rows }, chosen = {}) {
  const examples = [];
  rows.forEach(({ cells }) =>
    cells.slice(0, headings?.length).forEach((cell, index) => {
      examples[index] = examples[index] || cell;
    }),
  );
  const guessed = examples
    .map((example, index) => {
      const { field = null, preference = 0 } =
        guessHeading(headings?.[index] ?? '') ?? {};
      return {
        index,
        name: headings?.[index] || letterOf(index),
        example,
        field,
        preference,
      };
    })
    .filter(({ example }) => example);
  return guessed.map(column => {
    const guess =
      column.field === 'fullName'
        ? refineName(column, guessed, rows)
        : column.field;
    return {
      ...column,
      field: column.index in chosen ? chosen[column.index] : guess,
    };
  });
}
