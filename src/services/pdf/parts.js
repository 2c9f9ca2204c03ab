import { t } from '../../i18n';

// A document is a list of rows. A row is `{ cells, before, rule, keep, head }`:
// its cells, the space above it, whether a hairline ends it, how many points must
// fit after it on the page, and the row to repeat if it starts a page. A cell is
// `{ text, style, from, to, align }`, where from and to are shares of the width.

export const line = (text, style = 'body', more) => ({
  cells: [{ text, style, from: 0, to: 1 }],
  ...more,
});

export const section = text =>
  line(text, 'section', { before: 22, rule: true, keep: 70 });

/** A table whose `columns` are `[title, from, align]`: its `head`, and `row(texts)`. */
export function table(columns) {
  const cells = (texts, style) =>
    columns.map(([, from, align = 'left'], i) => ({
      text: texts[i] ?? '',
      style,
      from,
      to: (columns[i + 1]?.[1] ?? 1.01) - 0.01,
      align,
    }));
  const head = {
    cells: cells(
      columns.map(([title]) => title),
      'label',
    ),
    before: 8,
    rule: true,
    keep: 30,
  };
  return {
    head,
    row: (texts, style = 'body') => ({
      cells: cells(texts, style),
      before: 4,
      rule: true,
      head,
    }),
  };
}

const fact = (label, text) => ({
  before: 2,
  cells: [
    { text: label, style: 'label', from: 0, to: 0.22 },
    { text, style: 'body', from: 0.23, to: 1, align: 'left' },
  ],
});

function periodOf({ firstDay, lastDay }, { fullDate }) {
  const shape = firstDay
    ? lastDay
      ? 'between'
      : 'from'
    : lastDay
      ? 'until'
      : 'all';
  return t(`pdf.period.${shape}`, {
    first: firstDay && fullDate(firstDay),
    last: lastDay && fullDate(lastDay),
  });
}

/** The title, the practitioner, and the client's details named in `fields`. */
export function opening(
  title,
  fields,
  { client, options, today, formats, practitionerDetails },
) {
  const shown = {
    ...client,
    dateOfBirth: client.dateOfBirth && formats.fullDate(client.dateOfBirth),
  };
  const practitioner = (practitionerDetails ?? '')
    .split('\n')
    .filter(text => text.trim());
  return [
    line(title, 'title'),
    line(t('pdf.issued', { date: formats.fullDate(today) }), 'label'),
    ...practitioner.map((text, i) =>
      i === 0 ? line(text, 'strong', { before: 12 }) : line(text),
    ),
    section(t('pdf.client')),
    ...fields
      .filter(field => shown[field])
      .map(field => fact(t(`clientField.${field}`), shown[field])),
    fact(t('pdf.period.title'), periodOf(options, formats)),
  ];
}
