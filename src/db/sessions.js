import { MAX_DURATION_MIN } from '../rules/fields';
import { MINUTE } from '../rules/session';

const LISTED = `SELECT s.id, clientId, startAt, durationMin, mode, status, fee, paid, owed,
    fullName, phone
  FROM sessions s CROSS JOIN clients ON clients.id = clientId`;

export const selectSessionsIn = (sql, { from, until }) =>
  sql.all(
    `${LISTED} WHERE startAt >= ? AND startAt < ? ORDER BY startAt, s.rowid`,
    [from, until],
  );

/** Every session that starts early enough and late enough to reach into the span. */
export const selectSessionsNear = (sql, { from, until }) =>
  selectSessionsIn(sql, { from: from - MAX_DURATION_MIN * MINUTE, until });

export const selectStartsIn = (sql, { from, until }) =>
  sql.all('SELECT startAt FROM sessions WHERE startAt >= ? AND startAt < ?', [
    from,
    until,
  ]);

const UNMARKED = `status = 'scheduled' AND startAt < ?1
  AND startAt + durationMin * ${MINUTE} <= ?1`;

export const selectUnmarked = (sql, now, limit) =>
  sql.all(`${LISTED} WHERE ${UNMARKED} ORDER BY startAt DESC LIMIT ?2`, [
    now,
    limit,
  ]);

export const countUnmarked = (sql, now) =>
  sql.one(`SELECT count(*) AS total FROM sessions WHERE ${UNMARKED}`, [now]);

export const selectUpcoming = (sql, clientId, now) =>
  sql.all(`${LISTED} WHERE clientId = ? AND startAt >= ? ORDER BY startAt`, [
    clientId,
    now,
  ]);

export const selectPast = (sql, clientId, now, limit) =>
  sql.all(
    `${LISTED} WHERE clientId = ? AND startAt < ? ORDER BY startAt DESC LIMIT ?`,
    [clientId, now, limit],
  );

export const countSessions = (sql, clientId) =>
  sql.one('SELECT count(*) AS total FROM sessions WHERE clientId = ?', [
    clientId,
  ]);

export const selectClientSessions = (sql, clientId) =>
  sql.all('SELECT * FROM sessions WHERE clientId = ? ORDER BY startAt, id', [
    clientId,
  ]);

export const selectPreviousNote = (sql, { clientId, startAt }) =>
  sql.one(
    `SELECT id, startAt, notes FROM sessions
      WHERE clientId = ? AND startAt < ? AND notes IS NOT NULL
      ORDER BY startAt DESC LIMIT 1`,
    [clientId, startAt],
  );

/** The rest of a session's series, with what hangs on each. */
export const selectLaterInSeries = (sql, { id, clientId, seriesId, startAt }) =>
  sql.all(
    `SELECT *,
        (SELECT count(*) FROM payments WHERE sessionId = s.id) AS paymentCount,
        (SELECT count(*) FROM attachments WHERE sessionId = s.id) AS attachmentCount,
        (SELECT count(*) FROM drafts WHERE sessionId = s.id) AS draftCount
      FROM sessions s WHERE clientId = ? AND startAt >= ? AND seriesId = ? AND id <> ?
      ORDER BY startAt`,
    [clientId, startAt, seriesId, id],
  );
