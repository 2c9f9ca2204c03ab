import { selectAttachments } from '../db/attachments';
import { selectClient } from '../db/clients';
import { selectPayments } from '../db/payments';
import { selectRow } from '../db/rows';
import {
  countSessions,
  countUnmarked,
  selectLaterInSeries,
  selectPast,
  selectPreviousNote,
  selectSessionsIn,
  selectStartsIn,
  selectUnmarked,
  selectUpcoming,
} from '../db/sessions';
import { dayOf, daysOfMonth, spanOf } from '../rules/days';
import { nextFreeDay } from '../rules/series';
import { likelyStart, sessionAsTyped } from '../rules/session';

async function readInFull(sql, id) {
  const session = await selectRow(sql, 'sessions', id);
  return {
    ...session,
    client: await selectClient(sql, session.clientId),
    payments: await selectPayments(sql, id),
    attachments: await selectAttachments(sql, id),
    previous: await selectPreviousNote(sql, session),
    later: session.seriesId ? await selectLaterInSeries(sql, session) : [],
  };
}

/** Reading sessions: by day, by month, by client, or one in full. */
export function createDiary({ db, device: { clock }, settings }) {
  return {
    onDay: day => db.read(sql => selectSessionsIn(sql, spanOf(day))),

    /** How many sessions a 'YYYY-MM' has in `total`, and `byDay`. */
    async inMonth(month) {
      const days = daysOfMonth(month);
      const starts = await db.read(sql =>
        selectStartsIn(sql, spanOf(days[0], days[days.length - 1])),
      );
      const byDay = {};
      for (const day of starts.map(({ startAt }) => dayOf(startAt))) {
        byDay[day] = (byDay[day] ?? 0) + 1;
      }
      return { total: starts.length, byDay };
    },

    ofClient: (clientId, limit) =>
      db.read(async sql => {
        const now = clock.now();
        return {
          ...(await countSessions(sql, clientId)),
          upcoming: await selectUpcoming(sql, clientId, now),
          past: await selectPast(sql, clientId, now, limit),
        };
      }),

    /** Sessions that are over and have no outcome, latest first. */
    unmarked: limit =>
      db.read(async sql => {
        const now = clock.now();
        return {
          ...(await countUnmarked(sql, now)),
          sessions: await selectUnmarked(sql, now, limit),
        };
      }),

    session: id => db.read(sql => readInFull(sql, id)),

    /** What the session form opens with, to edit a session, follow one, or book anew. */
    formStart: ({ sessionId, bookNext, clientId, day = dayOf(clock.now()) }) =>
      db.read(async sql => {
        const now = clock.now();
        if (!sessionId) {
          const fee = clientId
            ? ((await selectClient(sql, clientId)).defaultFee ?? 0)
            : null;
          const durationMin = settings.current().defaultDurationMin;
          const booked = await selectSessionsIn(sql, spanOf(day));
          return {
            initial: sessionAsTyped({
              clientId,
              startAt: likelyStart(day, durationMin, booked, now),
              durationMin,
              fee,
            }),
          };
        }
        const session = await readInFull(sql, sessionId);
        if (!bookNext) {
          return { editing: session, initial: sessionAsTyped(session) };
        }
        const next = sessionAsTyped({
          ...session,
          fee: session.client.defaultFee ?? session.fee,
          notes: null,
        });
        const upcoming = await selectUpcoming(sql, session.clientId, now);
        return {
          initial: { ...next, day: nextFreeDay(session, upcoming, now) },
        };
      }),
  };
}
