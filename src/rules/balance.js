// A ledger is one client's sessions, oldest first, as { id, status, fee, paid }.

export const isCharged = ({ status }) =>
  status === 'completed' || status === 'noShow';

export const feeDue = session => (isCharged(session) ? session.fee : 0);

const spareOn = ({ status, fee, paid }) =>
  Math.max(paid - (status === 'cancelled' ? 0 : fee), 0);

/**
 * The client's `balance` (negative for credit) and what is still `owed` on each
 * session of the ledger. A session's own payments count first; spare money then
 * covers the oldest unpaid. A prepayment stays with its scheduled session.
 */
export function settle(ledger) {
  let balance = 0;
  let spare = 0;
  for (const session of ledger) {
    balance += feeDue(session) - session.paid;
    spare += spareOn(session);
  }
  const owed = ledger.map(session => {
    const unpaid = Math.max(feeDue(session) - session.paid, 0);
    const covered = Math.min(unpaid, spare);
    spare -= covered;
    return unpaid - covered;
  });
  return { balance, owed };
}

/**
 * A settled session's money: what is `left` to pay, ahead of it or after it; how
 * much other sessions' spare money has `covered`; and its own `spare` money.
 */
export const accountOf = session => ({
  left:
    session.status === 'scheduled'
      ? Math.max(session.fee - session.paid, 0)
      : session.owed,
  covered: Math.max(feeDue(session) - session.paid - session.owed, 0),
  spare: spareOn(session),
});

export const isPaid = session =>
  session.status !== 'cancelled' &&
  session.fee > 0 &&
  accountOf(session).left === 0;

/**
 * Shares one sum among a settled ledger's oldest unpaid sessions, as
 * `{ session, amount, credit }`. The rest is credit on the latest charged
 * session or, without one, on the chosen session. Null when it has nowhere to go.
 */
export function splitPayment(ledger, amount, chosenId) {
  const shares = [];
  let rest = amount;
  for (const session of ledger) {
    const share = Math.min(session.owed, rest);
    if (share > 0) {
      shares.push({ session, amount: share, credit: 0 });
      rest -= share;
    }
  }
  if (rest === 0) {
    return shares;
  }
  const holder =
    ledger.filter(isCharged).pop() ?? ledger.find(({ id }) => id === chosenId);
  if (!holder) {
    return null;
  }
  const towardsFee =
    shares[shares.length - 1]?.session === holder ? shares.pop().amount : 0;
  return [
    ...shares,
    { session: holder, amount: towardsFee + rest, credit: rest },
  ];
}
