export const selectNewestEntries = (sql, clientId, limit) =>
  sql.all(
    `SELECT * FROM caseEntries WHERE clientId = ?
      ORDER BY date DESC, createdAt DESC, rowid DESC LIMIT ?`,
    [clientId, limit],
  );

export const selectEntriesBetween = (sql, clientId, firstDay, lastDay) =>
  sql.all(
    `SELECT date, body FROM caseEntries WHERE clientId = ? AND date BETWEEN ? AND ?
      ORDER BY date, createdAt, rowid`,
    [clientId, firstDay, lastDay],
  );

export const countEntries = (sql, clientId) =>
  sql.one('SELECT count(*) AS total FROM caseEntries WHERE clientId = ?', [
    clientId,
  ]);
