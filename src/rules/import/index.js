import { clientRules } from '../client';
import { dayOf } from '../days';
import { columnsOf } from './columns';
import { orderShownBy, readBirthDate, readsTwoWays } from './dates';
import { NAME_FIELDS } from './headings';
import { readRow, valuesOf } from './row';
import { readTable } from './table';

export { COLUMN_FIELDS } from './headings';
export { MAX_IMPORT_BYTES } from './table';

const ROWS_PER_STEP = 100;

/**
 * Reads a CSV text as `{ clients, problems, questions, columns, hasHeadings }`.
 *
 * A problem is `{ code, row, column, value, rowSkipped }`, as far as each applies.
 * A question must be answered before importing: 'nameColumn' through
 * `options.columns` ({ index: field or null }), and 'dateOrder' through
 * `options.dateOrder` ('dayFirst' or 'monthFirst'). The other options are
 * `firstRowIsHeadings` and `today`.
 */
export function readClientTable(text, options) {
  const steps = readInSteps(text, options);
  let step;
  do {
    step = steps.next();
  } while (!step.done);
  return step.value;
}

/** The same, yielding the share done now and then, so a screen can keep drawing. */
export function* readInSteps(
  text,
  { today = dayOf(Date.now()), ...options } = {},
) {
  const table = yield* readTable(text, options);
  const { refusal, headings, rows } = table;
  const result = {
    clients: [],
    problems: [],
    questions: [],
    columns: [],
    hasHeadings: Boolean(headings),
  };
  const { clients, problems, questions } = result;
  if (refusal) {
    return { ...result, problems: [refusal] };
  }

  result.columns = columnsOf(table, options.columns);
  const used = result.columns
    .filter(({ field }) => field)
    .sort((a, b) => a.preference - b.preference || a.index - b.index);
  const nameColumn = used.find(({ field }) =>
    NAME_FIELDS.includes(field),
  )?.name;
  if (!nameColumn) {
    return { ...result, questions: [{ code: 'nameColumn' }] };
  }
  for (const { name, example } of result.columns.filter(
    ({ field }) => !field,
  )) {
    problems.push({ code: 'columnUnused', column: name, value: example });
  }
  // A title is one or two cells; anything fuller might be a person.
  for (const { number, cells } of table.above.filter(
    row => row.cells.filter(Boolean).length > 2,
  )) {
    problems.push({
      code: 'aboveHeadings',
      row: number,
      value: cells.find(Boolean),
      rowSkipped: true,
    });
  }

  const records = [];
  for (const [i, row] of rows.entries()) {
    if (headings && row.cells.length > headings.length) {
      problems.push({
        code: 'tooManyCells',
        row: row.number,
        value: row.cells.find(Boolean),
        rowSkipped: true,
      });
    } else if (
      !headings?.every((heading, index) => heading === row.cells[index])
    ) {
      const values = valuesOf(row, used);
      const birth =
        values.dateOfBirth && readBirthDate(values.dateOfBirth[0].value, today);
      records.push({ number: row.number, values, birth });
    }
    if (i % ROWS_PER_STEP === 0) {
      yield i / rows.length / 2;
    }
  }

  const dated = records.filter(({ birth }) => birth);
  const dateOrder =
    options.dateOrder ?? orderShownBy(dated.map(({ birth }) => birth));
  const unclear = !dateOrder && dated.find(({ birth }) => readsTwoWays(birth));
  if (unclear) {
    questions.push({
      code: 'dateOrder',
      row: unclear.number,
      ...unclear.values.dateOfBirth[0],
      ...unclear.birth,
    });
  }

  const context = { rules: clientRules(today), dateOrder, nameColumn };
  for (const [i, record] of records.entries()) {
    const read = readRow(record, context);
    read.problems.forEach(problem => problems.push(problem));
    if (read.client) {
      clients.push(read.client);
    }
    if (i % ROWS_PER_STEP === 0) {
      yield (1 + i / records.length) / 2;
    }
  }
  problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return result;
}
