import { inLine, t } from '../../i18n';
import { feeDue, isCharged } from '../../rules/balance';
import { dayOf } from '../../rules/days';
import { readMarkedText } from '../../rules/markers';
import { line, opening, section, table } from './parts';

// Tags and the emergency contact are the therapist's own, and another person's.
const CLIENT_FIELDS = [
  'fullName',
  'preferredName',
  'dateOfBirth',
  'phone',
  'email',
  'concern',
];

const none = () => [line(t('pdf.none'), 'label', { before: 8 })];

function markedRow({ kind, marker, text, spaced }) {
  const before = spaced ? 8 : 2;
  if (kind === 'heading') {
    return line(text, 'strong', { before: before + 2, keep: 20 });
  }
  if (kind === 'paragraph') {
    return line(text, 'body', { before });
  }
  return {
    before,
    mirrors: true,
    cells: [
      {
        text: kind === 'bullet' ? '•' : marker,
        style: 'body',
        from: 0,
        to: 0.043,
        align: 'right',
      },
      { text, style: 'body', from: 0.055, to: 1 },
    ],
  };
}

const entryRows = ({ entries, formats }) =>
  entries.flatMap(({ date, body }) => [
    line(formats.fullDate(date), 'date', { before: 14, keep: 40 }),
    ...readMarkedText(body).map(markedRow),
  ]);

function sessionRows(sessions, { options, formats }) {
  const { head, row } = table([
    [t('form.date'), 0],
    [t('pdf.time'), 0.23],
    [t('sessions.mode'), 0.48],
    [t('pdf.status'), 0.64],
    [options.withPayments ? t('payments.figures.fee') : '', 0.8, 'right'],
  ]);
  const rows = sessions.flatMap(session => {
    const summary = row([
      formats.tableDate(dayOf(session.startAt)),
      formats.hours(session),
      t(`sessions.modes.${session.mode}`),
      t(`sessions.status.${session.status}`),
      options.withPayments && isCharged(session)
        ? formats.money(feeDue(session))
        : '',
    ]);
    if (!options.withNotes || !session.notes) {
      return [summary];
    }
    const note = {
      cells: [{ text: session.notes, style: 'note', from: 0.23, to: 1 }],
      before: 1,
      rule: true,
      head,
    };
    return [{ ...summary, rule: false, keep: 20 }, note];
  });
  return rows.length > 0 ? [head, ...rows] : none();
}

function paymentRows(payments, { formats }) {
  const { head, row } = table([
    [t('form.date'), 0],
    [t('payments.method'), 0.23],
    [t('payments.reference'), 0.48],
    [t('payments.amount'), 0.8, 'right'],
  ]);
  const rows = payments.map(({ paidOn, method, reference, amount }) =>
    row([
      formats.tableDate(paidOn),
      t(`payments.methods.${method}`),
      inLine(reference),
      formats.money(amount),
    ]),
  );
  return [
    section(t('payments.title')),
    ...(rows.length > 0 ? [head, ...rows] : none()),
  ];
}

export function caseHistoryRows(source) {
  const { entries, sessions, payments, options, range } = source;
  const inRange = day => day >= range[0] && day <= range[1];
  return [
    ...opening(t('export.kinds.history'), CLIENT_FIELDS, source),
    section(t('pdf.entries')),
    ...(entries.length > 0 ? entryRows(source) : none()),
    section(t('sessions.title')),
    ...sessionRows(
      sessions.filter(({ startAt }) => inRange(dayOf(startAt))),
      source,
    ),
    ...(options.withPayments
      ? paymentRows(
          payments.filter(({ paidOn }) => inRange(paidOn)),
          source,
        )
      : []),
  ];
}
