// The tables that a backup copies row for row, parents first.
export const COPIED_TABLES = ['clients', 'caseEntries', 'sessions', 'payments'];
const ROWS_PER_READ = 500;

/** Awaits `visit(rows)` for every stretch of a table, in the order of writing. */
export async function walkTable(sql, table, visit) {
  for (let after = 0; ;) {
    const rows = await sql.all(
      `SELECT rowid AS place, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [after, ROWS_PER_READ],
    );
    if (rows.length === 0) {
      return;
    }
    after = rows[rows.length - 1].place;
    await visit(rows.map(({ place, ...row }) => row));
  }
}

export const selectAttachmentsWithOwners = sql =>
  sql.all(
    `SELECT a.*, fullName, startAt FROM attachments a
      JOIN sessions s ON s.id = sessionId JOIN clients c ON c.id = clientId
      ORDER BY a.rowid`,
  );

export const hasClients = async sql =>
  (await sql.one('SELECT 1 FROM clients LIMIT 1')) !== null;

export async function deleteAllRecords(sql) {
  for (const table of [...COPIED_TABLES, 'attachments', 'drafts'].reverse()) {
    await sql.run(`DELETE FROM ${table}`);
  }
}
