export const selectAttachments = (sql, sessionId) =>
  sql.all(
    `SELECT id, kind, fileName, mimeType, sizeBytes FROM attachments
      WHERE sessionId = ? ORDER BY rowid`,
    [sessionId],
  );

export async function selectAttachmentPaths(sql) {
  const { paths } = await sql.one(
    'SELECT json_group_array(localPath) AS paths FROM attachments',
  );
  return JSON.parse(paths);
}
