import * as v from 'valibot';
import { dayOf, instantOf, timeOf } from './days';
import {
  amount,
  day,
  longText,
  minutes,
  optional,
  required,
  wholeNumber,
} from './fields';
import { amountAsTyped } from './money';

export const MINUTE = 60_000;
export const MODES = ['inPerson', 'video', 'phone'];
export const OUTCOMES = ['completed', 'cancelled', 'noShow'];
export const REPEAT_WEEKS = [0, 1, 2, 4];
const MAX_REPEATS = 52;
const USUAL_REPEATS = 10;
const FIRST_HOUR = 9;

export const noteRules = v.object({ notes: optional(longText) });

/** The fields that decide when a booking falls. */
export const timingRules = v.object({
  day,
  time: v.string(),
  durationMin: minutes,
  repeat: v.variant('weeks', [
    v.object({ weeks: v.literal(0) }),
    v.object({
      weeks: v.picklist(REPEAT_WEEKS.slice(1)),
      times: wholeNumber(2, MAX_REPEATS, 'repeatTimes'),
    }),
  ]),
});

export const sessionRules = v.object({
  clientId: required(v.string(), 'clientRequired'),
  ...timingRules.entries,
  mode: v.picklist(MODES),
  fee: required(amount, 'feeRequired'),
  ...noteRules.entries,
});

export const sessionAsTyped = session => ({
  clientId: session.clientId ?? '',
  day: dayOf(session.startAt),
  time: timeOf(session.startAt),
  durationMin: String(session.durationMin),
  repeat: { weeks: 0, times: String(USUAL_REPEATS) },
  mode: session.mode ?? MODES[0],
  fee: amountAsTyped(session.fee),
  notes: session.notes ?? '',
});

/** Where a new booking starts out: the day's first free hour that is still to come. */
export function likelyStart(chosenDay, durationMin, booked, now) {
  const hours = Array.from({ length: 24 - FIRST_HOUR }, (_, i) =>
    instantOf(chosenDay, `${String(FIRST_HOUR + i).padStart(2, '0')}:00`),
  );
  const isFree = startAt =>
    (startAt > now || chosenDay !== dayOf(now)) &&
    !booked.some(other => overlap({ startAt, durationMin }, other));
  return hours.find(isFree) ?? hours.pop();
}

export const endOf = ({ startAt, durationMin }) =>
  startAt + durationMin * MINUTE;

export const overlap = (a, b) =>
  a.status !== 'cancelled' &&
  b.status !== 'cancelled' &&
  a.startAt < endOf(b) &&
  b.startAt < endOf(a);
