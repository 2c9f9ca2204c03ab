import { dayOf, daysBetween, instantOf } from '../../src/rules/days';
import { METHODS } from '../../src/rules/payment';
import { endOf } from '../../src/rules/session';
import { newClient } from '../../src/services/clients';
import { newId } from '../../src/services/ids';
import { ENTRIES, NOTES } from './words';

const UNKNOWN = {
  preferredName: null,
  dateOfBirth: null,
  phone: null,
  email: null,
  emergencyName: null,
  emergencyPhone: null,
  concern: null,
  defaultFee: 8000,
};
const MODES = ['inPerson', 'video', 'inPerson', 'phone', 'inPerson'];

function outcomeOf(turn) {
  if (turn % 13 === 12) {
    return 'cancelled';
  }
  return turn % 23 === 22 ? 'noShow' : 'completed';
}

/** Collects an invented practice's `rows`. */
export function createBook(device) {
  const now = device.clock.now();
  const rows = { clients: [], sessions: [], payments: [], caseEntries: [] };
  const stamp = createdAt => ({ id: newId(device), createdAt });

  return {
    rows,

    addClient(fields) {
      rows.clients.push(newClient(device, { ...UNKNOWN, ...fields }, now));
      return rows.clients.at(-1);
    },

    /** Sessions on these days. Past ones have outcomes, notes and payments, but for the last `unpaid`. */
    addCourse(
      { id: clientId, defaultFee: fee },
      days,
      { time, unpaid = 0, unmarked = false },
    ) {
      const habit = rows.clients.length - 1;
      const repeatWeeks = daysBetween(days[0], days[1]) / 7;
      const times = days.map(day => ({
        startAt: instantOf(day, time),
        durationMin: 50,
      }));
      const held =
        times.filter(session => endOf(session) < now).length -
        (unmarked ? 1 : 0);
      times.forEach((timing, i) => {
        const at = Math.min(timing.startAt, now);
        const status = i < held ? outcomeOf(i + habit * 5 + 3) : 'scheduled';
        const notes =
          status === 'completed'
            ? NOTES[(held - 1 - i + habit) % NOTES.length]
            : null;
        const session = {
          ...stamp(at),
          ...timing,
          updatedAt: at,
          clientId,
          seriesId: clientId,
          repeatWeeks,
          seriesWeek: i * repeatWeeks,
          mode: MODES[habit % MODES.length],
          status,
          fee,
          notes,
        };
        rows.sessions.push(session);
        if (status !== 'cancelled' && i < held - unpaid) {
          rows.payments.push({
            ...stamp(at),
            sessionId: session.id,
            amount: fee,
            paidOn: dayOf(at),
            method: METHODS[(habit + 2) % 3],
          });
        }
        if (i < held && i % 3 === 0) {
          rows.caseEntries.push({
            ...stamp(at),
            updatedAt: at,
            clientId,
            date: dayOf(at),
            body: ENTRIES[(i / 3) % ENTRIES.length],
          });
        }
      });
    },
  };
}
