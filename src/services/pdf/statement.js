import { inLine, t } from '../../i18n';
import { statementOf } from '../../rules/statement';
import { opening, section, table } from './parts';

// For invoicing and insurers: nothing here may come from a clinical field.
export function statementRows(source) {
  const { money, balance: inWords, tableDate } = source.formats;
  const statement = statementOf(source, ...source.range);
  const { head, row } = table([
    [t('form.date'), 0],
    [t('pdf.item'), 0.16],
    [t('payments.figures.fee'), 0.52, 'right'],
    [t('pdf.payment'), 0.68, 'right'],
    [t('payments.balance'), 0.84, 'right'],
  ]);

  function lineRow({ day, session, payment, balance }) {
    const cells = session
      ? [
          t(`pdf.charged.${session.status}`, {
            minutes: session.durationMin,
            mode: t(`sessions.modes.${session.mode}`),
          }),
          money(session.fee),
          '',
        ]
      : [
          inLine(
            t('pdf.payment'),
            t(`payments.methods.${payment.method}`),
            payment.reference,
          ),
          '',
          money(payment.amount),
        ];
    return row([tableDate(day), ...cells, money(balance)]);
  }

  return [
    ...opening(
      t('export.kinds.statement'),
      ['fullName', 'dateOfBirth'],
      source,
    ),
    section(t('pdf.account')),
    head,
    row(['', t('pdf.opening'), '', '', money(statement.opening)]),
    ...statement.lines.map(lineRow),
    {
      ...row(
        ['', t('pdf.totals'), money(statement.fees), money(statement.paid)],
        'strong',
      ),
      keep: 40,
    },
    {
      before: 12,
      cells: [
        { text: t('pdf.closing'), style: 'section', from: 0.16, to: 0.5 },
        {
          text: inWords(statement.closing),
          style: 'section',
          from: 0.5,
          to: 1,
          align: 'right',
        },
      ],
    },
  ];
}
