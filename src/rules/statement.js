import { feeDue, isCharged } from './balance';
import { dayOf } from './days';

/**
 * A client's account over some days: the `opening` balance, `lines` for each fee
 * and payment with the balance after it, and the `closing` balance.
 */
export function statementOf({ sessions, payments }, firstDay, lastDay) {
  const events = [
    ...sessions.filter(isCharged).map(session => ({
      day: dayOf(session.startAt),
      session,
      change: feeDue(session),
    })),
    ...payments.map(payment => ({
      day: payment.paidOn,
      payment,
      change: -payment.amount,
    })),
  ]
    .map((event, order) => ({ ...event, order }))
    .filter(({ day }) => day <= lastDay)
    .sort((a, b) =>
      a.day === b.day ? a.order - b.order : a.day < b.day ? -1 : 1,
    );

  const statement = { opening: 0, lines: [], fees: 0, paid: 0, closing: 0 };
  for (const event of events) {
    statement.closing += event.change;
    if (event.day < firstDay) {
      statement.opening = statement.closing;
    } else {
      statement[event.session ? 'fees' : 'paid'] += Math.abs(event.change);
      statement.lines.push({ ...event, balance: statement.closing });
    }
  }
  return statement;
}
