import { searchKey } from '../search';
import { insertRows, selectRow, updateRow } from './rows';

const toRow = client => ({
  ...client,
  tags: JSON.stringify(client.tags),
  searchKey: searchKey(client),
});

const toClient = row => ({
  ...row,
  tags: JSON.parse(row.tags),
  archived: row.archived === 1,
});

export const insertClients = (sql, clients) =>
  insertRows(sql, 'clients', clients.map(toRow));

export const selectClient = async (sql, id) =>
  toClient(await selectRow(sql, 'clients', id));

export const updateClient = async (sql, id, fields) =>
  toClient(await updateRow(sql, 'clients', id, toRow(fields)));

export const updateArchived = async (sql, id, archived, updatedAt) =>
  toClient(await updateRow(sql, 'clients', id, { archived, updatedAt }));

/** What a list shows of these clients, in no order. */
export async function selectClientRows(sql, serials, now) {
  const rows = await sql.all(
    `SELECT serial, id, fullName, preferredName, dateOfBirth, phone, tags, archived, balance,
        (SELECT min(startAt) FROM sessions
          WHERE clientId = clients.id AND startAt >= ? AND status = 'scheduled') AS nextAt,
        (SELECT max(startAt) FROM sessions
          WHERE clientId = clients.id AND status = 'completed') AS lastSeenAt,
        (SELECT max(startAt) FROM sessions WHERE clientId = clients.id) AS lastBookedAt
      FROM clients WHERE serial IN (SELECT value FROM json_each(?))`,
    [now, JSON.stringify(serials)],
  );
  return rows.map(toClient);
}

/** Three texts cross from SQLite far faster than a row for each client. No key holds a line break. */
export async function selectSearchEntries(sql) {
  const { serials, keys, archived } = await sql.one(
    `SELECT json_group_array(serial) AS serials, group_concat(searchKey, char(10)) AS keys,
        group_concat(archived, '') AS archived
      FROM (SELECT serial, searchKey, archived FROM clients ORDER BY searchKey, serial)`,
  );
  const keyAt = keys?.split('\n');
  return JSON.parse(serials).map((id, i) => ({
    id,
    key: keyAt[i],
    archived: archived[i] === '1',
  }));
}

export const selectIdentities = sql =>
  sql.all('SELECT fullName, dateOfBirth, phone, email FROM clients');

export async function rebuildSearchKeys(sql) {
  const rows = await sql.all(
    'SELECT id, fullName, preferredName, phone, tags FROM clients',
  );
  for (const row of rows) {
    await updateRow(sql, 'clients', row.id, {
      searchKey: searchKey(toClient(row)),
    });
  }
}

/** The tags of the latest clients, most used first. */
export async function selectTags(sql) {
  const rows = await sql.all(
    `SELECT value FROM (SELECT tags FROM clients ORDER BY rowid DESC LIMIT 2000), json_each(tags)
      GROUP BY value ORDER BY count(*) DESC, value`,
  );
  return rows.map(({ value }) => value);
}

export async function selectOwingSerials(sql, limit) {
  const rows = await sql.all(
    'SELECT serial FROM clients WHERE balance > 0 ORDER BY balance DESC, serial LIMIT ?',
    [limit],
  );
  return rows.map(({ serial }) => serial);
}

export const sumOwing = sql =>
  sql.one(
    'SELECT count(*) AS total, total(balance) AS amount FROM clients WHERE balance > 0',
  );

/** How much would go with a client. */
export const countClientRecords = (sql, id) =>
  sql.one(
    `WITH own AS (SELECT id FROM sessions WHERE clientId = ?1)
      SELECT (SELECT count(*) FROM caseEntries WHERE clientId = ?1) AS entries,
        (SELECT count(*) FROM own) AS sessions,
        (SELECT count(*) FROM payments WHERE sessionId IN own) AS payments,
        (SELECT count(*) FROM attachments WHERE sessionId IN own) AS attachments`,
    [id],
  );
