import { dayOf, instantOf, shiftDay, timeOf } from './days';

const SHARED_FIELDS = ['clientId', 'durationMin', 'mode', 'fee'];

/** Each start of a booking, at the same time on the wall clock. */
export function startsOf({ day, time, repeat: { weeks, times = 1 } }) {
  return Array.from({ length: times }, (_, i) =>
    instantOf(shiftDay(day, i * weeks * 7), time),
  );
}

const isMoved = ({ startAt }, { day, time }) =>
  day !== dayOf(startAt) || time !== timeOf(startAt);

const changedFields = (edited, fields) =>
  SHARED_FIELDS.filter(name => fields[name] !== edited[name]);

/** The later sessions that "this and later" would change. One postponed from an earlier week stays put. */
export const reachedByEdit = (edited, later, fields) =>
  isMoved(edited, fields) || changedFields(edited, fields).length > 0
    ? later.filter(
        ({ status, seriesWeek }) =>
          status === 'scheduled' && seriesWeek > edited.seriesWeek,
      )
    : [];

/**
 * The changes that an edit of `edited` makes to a session in its series. A move
 * gives it the new weekday and time; what the edit left alone stays its own.
 */
export function followEdit(session, edited, fields) {
  const changes = Object.fromEntries(
    changedFields(edited, fields).map(name => [name, fields[name]]),
  );
  if (isMoved(edited, fields)) {
    const weeksOn = session.seriesWeek - edited.seriesWeek;
    changes.startAt = instantOf(shiftDay(fields.day, 7 * weeksOn), fields.time);
  }
  return changes;
}

export const holdingsOf = ({ notes, payments, attachments }) => ({
  notes: notes ? 1 : 0,
  payments: payments.length,
  attachments: attachments.length,
});

/** Why deleting "this and later" leaves a later session, or null if it goes. */
export function reasonToSpare(session) {
  const reasons = {
    outcome: session.status !== 'scheduled',
    notes: session.notes,
    payments: session.paymentCount,
    attachments: session.attachmentCount,
    draft: session.draftCount,
  };
  return Object.keys(reasons).find(name => reasons[name]) ?? null;
}

/** The first coming day in this session's rhythm that is not yet booked. */
export function nextFreeDay({ startAt, repeatWeeks }, upcoming, now) {
  const booked = new Set(upcoming.map(session => dayOf(session.startAt)));
  let next = dayOf(startAt);
  do {
    next = shiftDay(next, 7 * (repeatWeeks || 1));
  } while (booked.has(next) || instantOf(next, timeOf(startAt)) < now);
  return next;
}
