import { settle } from '../rules/balance';
import { updateRow } from './rows';

export async function selectLedger(sql, clientId) {
  const { ledger } = await sql.one(
    `SELECT json_group_array(json_array(id, startAt, status, fee, paid, owed)) AS ledger
      FROM (SELECT id, startAt, status, fee, paid, owed FROM sessions
        WHERE clientId = ? ORDER BY startAt, id)`,
    [clientId],
  );
  return JSON.parse(ledger).map(([id, startAt, status, fee, paid, owed]) => ({
    id,
    startAt,
    status,
    fee,
    paid,
    owed,
  }));
}

/**
 * Stores the client's balance and what each session still owes, so that lists
 * only read them. Every change to a fee, an outcome or a payment ends with this.
 */
export async function resettle(sql, clientId) {
  const ledger = await selectLedger(sql, clientId);
  const { balance, owed } = settle(ledger);
  for (let i = 0; i < ledger.length; i++) {
    if (ledger[i].owed !== owed[i]) {
      await updateRow(sql, 'sessions', ledger[i].id, { owed: owed[i] });
    }
  }
  await updateRow(sql, 'clients', clientId, { balance });
}

/** Adds up the payments on some sessions of one client again, and resettles. */
export async function recountPaid(sql, sessionIds) {
  const { clientId } = await sql.one(
    `UPDATE sessions
      SET paid = (SELECT coalesce(sum(amount), 0) FROM payments WHERE sessionId = sessions.id)
      WHERE id IN (SELECT value FROM json_each(?)) RETURNING clientId`,
    [JSON.stringify(sessionIds)],
  );
  await resettle(sql, clientId);
}
