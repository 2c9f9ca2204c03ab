import Papa from 'papaparse';
import { guessHeading } from './headings';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
const MAX_ROWS = 50_000;
const MAX_COLUMNS = 500;
const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADINGS = 30;
const CHUNK = 64 * 1024;

// Spreadsheets keep a number as text with ="0770…" or '0770….
const cleanCell = cell =>
  cell
    .trim()
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/^="(.*)"$|^'(?=[+\d(])/, '$1');

const headingScore = cells =>
  new Set(
    cells
      .slice(0, MAX_COLUMNS)
      .map(cell => guessHeading(cell)?.field)
      .filter(Boolean),
  ).size;

const best = (items, scoreOf) =>
  items
    .map(item => ({ item, score: scoreOf(item) }))
    .reduce((a, b) => (b.score > a.score ? b : a), { score: 0 }).item;

/** The separator that reveals most headings; with none, Papa Parse's own guess. */
function separatorOf(text) {
  const top = delimiter =>
    Papa.parse(text.slice(0, CHUNK), {
      delimiter,
      preview: ROWS_ABOVE_HEADINGS,
      skipEmptyLines: 'greedy',
    });
  return (
    best(SEPARATORS, separator =>
      Math.max(0, ...top(separator).data.map(headingScore)),
    ) ?? top('').meta.delimiter
  );
}

/**
 * Splits text into `{ headings, rows }`, each row as `{ number, cells }`, or
 * gives a `refusal` for the whole file. It yields between pieces of the text.
 */
export function* readTable(original, { firstRowIsHeadings }) {
  if (original.length > MAX_IMPORT_BYTES) {
    return { refusal: { code: 'fileTooLarge' } };
  }
  const unixText = original.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const delimiter = separatorOf(unixText);
  // Papa Parse takes a quote for text when a space stands before it.
  const text = unixText.replace(
    new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g'),
    '$1$2',
  );
  const rows = [];
  let seen = 0;
  let refusal = null;
  let paused = null;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK,
    chunk({ data, errors }, parser) {
      const broken = errors.find(error => error.row < data.length);
      refusal = broken
        ? { code: 'brokenQuote', row: seen + broken.row + 1 }
        : null;
      for (const cells of data.map(row => row.map(cleanCell))) {
        seen += 1;
        while (cells[cells.length - 1] === '') {
          cells.pop();
        }
        if (cells.length > MAX_COLUMNS) {
          refusal = { code: 'tooManyColumns', row: seen };
        } else if (cells.length > 0) {
          rows.push({ number: seen, cells });
        }
      }
      paused = parser;
      parser.pause();
    },
  });
  while (paused && !refusal && rows.length <= MAX_ROWS + ROWS_ABOVE_HEADINGS) {
    yield 0;
    const parser = paused;
    paused = null;
    parser.resume();
  }

  const known = best(rows.slice(0, ROWS_ABOVE_HEADINGS), row =>
    headingScore(row.cells),
  );
  const headingRow =
    (firstRowIsHeadings ?? Boolean(known)) ? (known ?? rows[0]) : null;
  const above = rows.splice(0, rows.indexOf(headingRow) + 1).slice(0, -1);
  if (rows.length === 0 || rows.length > MAX_ROWS) {
    refusal = refusal ?? { code: rows.length === 0 ? 'noRows' : 'tooManyRows' };
  }
  return { refusal, headings: headingRow?.cells ?? null, above, rows };
}
