import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A day is a plain 'YYYY-MM-DD' and a time a plain 'HH:mm'. Only an instant
// (epoch milliseconds) depends on the time zone.
export const EARLIEST_DAY = '1900-01-01';

export const dayOf = instant => lightFormat(instant, 'yyyy-MM-dd');

export const timeOf = instant => lightFormat(instant, 'HH:mm');

/** Noon by default: clocks skip midnight in some zones, but never noon. */
export const instantOf = (day, time = '12:00') =>
  parseISO(`${day}T${time}`).getTime();

export const shiftDay = (day, count) => dayOf(addDays(instantOf(day), count));

export const daysBetween = (earlier, later) =>
  differenceInCalendarDays(instantOf(later), instantOf(earlier));

export const isDay = text =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(instantOf(text));

/** The instants of these local days: from `from`, up to but without `until`. */
export function spanOf(firstDay, lastDay = firstDay) {
  return {
    from: instantOf(firstDay, '00:00'),
    until: instantOf(shiftDay(lastDay, 1), '00:00'),
  };
}

/** A month is a plain 'YYYY-MM'. */
export const monthOf = day => day.slice(0, 7);

export const shiftMonth = (month, count) =>
  monthOf(dayOf(addMonths(instantOf(`${month}-01`), count)));

export const daysOfMonth = month =>
  Array.from(
    { length: getDaysInMonth(instantOf(`${month}-01`)) },
    (_, i) => `${month}-${String(i + 1).padStart(2, '0')}`,
  );

/** A month's days in rows of seven, with null outside it. */
export function weeksOf(month, weekStart) {
  const days = daysOfMonth(month);
  const lead = (new Date(instantOf(days[0])).getDay() - weekStart + 7) % 7;
  return Array.from(
    { length: Math.ceil((lead + days.length) / 7) },
    (_, week) =>
      [0, 1, 2, 3, 4, 5, 6].map(place => days[week * 7 + place - lead] ?? null),
  );
}

export const ageOn = (day, dateOfBirth) =>
  day.slice(0, 4) -
  dateOfBirth.slice(0, 4) -
  (day.slice(5) < dateOfBirth.slice(5) ? 1 : 0);
