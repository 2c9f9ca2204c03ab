const OF_CLIENT = `FROM sessions s CROSS JOIN payments p ON p.sessionId = s.id
  WHERE clientId = ?`;

export const selectPayments = (sql, sessionId) =>
  sql.all('SELECT * FROM payments WHERE sessionId = ? ORDER BY paidOn, rowid', [
    sessionId,
  ]);

export const selectClientPayments = (sql, clientId) =>
  sql.all(`SELECT p.* ${OF_CLIENT} ORDER BY paidOn, p.rowid`, [clientId]);

export async function selectLastMethod(sql, clientId) {
  const last = await sql.one(
    `SELECT method FROM payments WHERE rowid = (SELECT max(p.rowid) ${OF_CLIENT})`,
    [clientId],
  );
  return last?.method ?? null;
}
