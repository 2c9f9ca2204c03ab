import { resettle } from '../db/ledger';
import { deleteRow, insertRows, selectRow, updateRow } from '../db/rows';
import { selectLaterInSeries, selectSessionsNear } from '../db/sessions';
import {
  followEdit,
  reachedByEdit,
  reasonToSpare,
  startsOf,
} from '../rules/series';
import { endOf, overlap } from '../rules/session';
import { newId } from './ids';

/** The sessions that an edit reaches, each with the `changed` columns. */
async function planEdit(sql, id, fields, andLater) {
  const edited = await selectRow(sql, 'sessions', id);
  const later = andLater ? await selectLaterInSeries(sql, edited) : [];
  return [edited, ...reachedByEdit(edited, later, fields)].map(session => ({
    session,
    changed: followEdit(session, edited, fields),
  }));
}

/** Booking, changing and deleting sessions. */
export function createSessions({ db, device, changes, cabinet }) {
  return {
    /** The sessions that a booking, or an edit of session `id`, would overlap. */
    overlaps: (fields, { id, andLater } = {}) =>
      db.read(async sql => {
        const planned = id
          ? (await planEdit(sql, id, fields, andLater)).map(plan => ({
              ...plan.session,
              ...plan.changed,
            }))
          : startsOf(fields).map(startAt => ({
              startAt,
              durationMin: fields.durationMin,
            }));
        const found = [];
        for (const session of planned) {
          const near = await selectSessionsNear(sql, {
            from: session.startAt,
            until: endOf(session),
          });
          found.push(...near.filter(other => overlap(session, other)));
        }
        return found.filter(
          other => !planned.some(session => session.id === other.id),
        );
      }),

    book: (fields, options) =>
      changes.commit(async (sql, now) => {
        const { clientId, durationMin, mode, fee, notes } = fields;
        const repeatWeeks = fields.repeat.weeks;
        const seriesId = repeatWeeks ? newId(device) : null;
        const sessions = startsOf(fields).map((startAt, i) => ({
          id: newId(device),
          clientId,
          seriesId,
          repeatWeeks,
          seriesWeek: i * repeatWeeks,
          startAt,
          durationMin,
          mode,
          status: 'scheduled',
          fee,
          notes: i === 0 ? notes : null,
          createdAt: now,
          updatedAt: now,
        }));
        await insertRows(sql, 'sessions', sessions);
        return sessions;
      }, options),

    edit: (id, fields, { andLater, draftId } = {}) =>
      changes.commit(
        async (sql, updatedAt) => {
          const plans = await planEdit(sql, id, fields, andLater);
          for (const { session, changed } of plans) {
            const { notes } = session.id === id ? fields : session;
            await updateRow(sql, 'sessions', session.id, {
              ...changed,
              notes,
              updatedAt,
            });
          }
          for (const clientId of new Set([
            plans[0].session.clientId,
            fields.clientId,
          ])) {
            await resettle(sql, clientId);
          }
        },
        { draftId },
      ),

    saveNote: (id, { notes }, options) =>
      changes.commit(
        (sql, updatedAt) =>
          updateRow(sql, 'sessions', id, { notes, updatedAt }),
        options,
      ),

    mark: (id, status) =>
      changes.commit(async (sql, updatedAt) => {
        const { clientId } = await updateRow(sql, 'sessions', id, {
          status,
          updatedAt,
        });
        await resettle(sql, clientId);
      }),

    remove: (id, { andLater } = {}) =>
      cabinet.sweepAfter(() =>
        changes.commit(async sql => {
          const session = await selectRow(sql, 'sessions', id);
          const later = andLater ? await selectLaterInSeries(sql, session) : [];
          for (const gone of [
            session,
            ...later.filter(other => !reasonToSpare(other)),
          ]) {
            await deleteRow(sql, 'sessions', gone.id);
          }
          await resettle(sql, session.clientId);
        }),
      ),
  };
}
