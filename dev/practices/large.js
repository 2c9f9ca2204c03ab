import { dayOf, shiftDay } from '../../src/rules/days';
import { createBook } from './book';
import { inventPeople } from './people';

/** Many clients and nothing else. */
export function crowd(device, seed, clients) {
  const book = createBook(device);
  inventPeople(clients, seed).forEach(book.addClient);
  return book.rows;
}

const SLOTS_A_WEEK = 31;
const WEEKS_A_COURSE = 26;

/**
 * A full diary kept for some years: ten make about 600 clients and 16,000
 * sessions. One client, Ada Longstaff, has come every week from the start.
 */
export function longPractice(device, seed, years) {
  const book = createBook(device);
  const today = dayOf(device.clock.now());
  const weeks = years * 52;
  const daysFor = (slot, lastWeek, count) =>
    Array.from({ length: count }, (_, i) =>
      shiftDay(today, (slot % 5) + 7 * (lastWeek - count + 1 + i)),
    );
  const timeFor = slot => `${10 + Math.floor(slot / 5)}:00`;

  book.addCourse(
    book.addClient({ fullName: 'Ada Longstaff', tags: [] }),
    daysFor(0, 6, weeks),
    { time: timeFor(0), unpaid: 30 },
  );
  inventPeople(((SLOTS_A_WEEK - 1) * weeks) / WEEKS_A_COURSE, seed).forEach(
    (person, i) => {
      const slot = 1 + (i % (SLOTS_A_WEEK - 1));
      const lastWeek = 6 - WEEKS_A_COURSE * Math.floor(i / (SLOTS_A_WEEK - 1));
      book.addCourse(
        book.addClient(person),
        daysFor(slot, lastWeek, WEEKS_A_COURSE),
        { time: timeFor(slot), unpaid: i % 12 === 0 ? 2 : 0 },
      );
    },
  );
  return book.rows;
}
