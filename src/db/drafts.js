import { deleteRow, insertRows } from './rows';

export async function replaceDraft(
  sql,
  { id, form, params, typed, updatedAt },
) {
  const {
    clientId = null,
    entryId = null,
    sessionId = null,
    paymentId = null,
  } = { ...params, ...(typed.clientId && { clientId: typed.clientId }) };
  await deleteRow(sql, 'drafts', id);
  await insertRows(sql, 'drafts', [
    {
      id,
      form,
      params: JSON.stringify(params),
      clientId,
      entryId,
      sessionId,
      paymentId,
      updatedAt,
      typed: JSON.stringify(typed),
    },
  ]);
}

export async function selectDraftText(sql, id) {
  const draft = await sql.one('SELECT typed FROM drafts WHERE id = ?', [id]);
  return draft && JSON.parse(draft.typed);
}

/** Every draft, newest first, with the name of whom it is about. */
export async function selectDrafts(sql) {
  const rows = await sql.all(
    `SELECT d.id, form, params, coalesce(fullName, typed ->> 'fullName') AS fullName
      FROM drafts d
      LEFT JOIN sessions s ON s.id = d.sessionId
      LEFT JOIN clients c ON c.id = coalesce(d.clientId, s.clientId)
      ORDER BY d.updatedAt DESC`,
  );
  return rows.map(row => ({ ...row, params: JSON.parse(row.params) }));
}
