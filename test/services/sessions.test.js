import { createFormats } from '../../src/i18n/formats';
import { dayOf, shiftDay, timeOf } from '../../src/rules/days';
import { unlockedPhone } from '../support/phone';
import {
  addClient,
  addSession,
  allRows,
  attach,
  clientFields,
  paymentFields,
  sessionFields,
  someBytes,
} from '../support/records';
import { travelTo } from '../support/timeZone';

let phone, mara, sessions, diary;

beforeEach(async () => {
  travelTo('Europe/London');
  phone = await unlockedPhone();
  ({ sessions, diary } = phone.practice);
  mara = await addClient(phone, 'Mara Quill', { defaultFee: '80' });
});
afterEach(() => phone.quit());

const fields = more => sessionFields(mara.id, more);
const weekly = (times, more) =>
  sessions.book(
    fields({
      day: '2027-03-23',
      time: '17:00',
      repeat: { weeks: 1, times },
      ...more,
    }),
  );
const stored = async () => (await allRows(phone)).sessions;
const onWall = ({ startAt }) => `${dayOf(startAt)} ${timeOf(startAt)}`;

test('a birth date saved in Auckland reads the same in Los Angeles', async () => {
  travelTo('Pacific/Auckland');
  const { id } = await addClient(phone, 'Oya Tan', {
    dateOfBirth: dayOf(new Date(1984, 2, 1)),
  });
  travelTo('America/Los_Angeles');
  expect(new Date(0).getTimezoneOffset()).toBe(480);
  const { dateOfBirth } = await phone.practice.clients.get(id);
  expect(createFormats(phone.device, 'USD').fullDate(dateOfBirth)).toBe(
    '1 March 1984',
  );
});

test('a series keeps its wall-clock time when the clocks change', async () => {
  await weekly(2, { notes: 'Bring the diary' });
  expect(
    (await stored()).map(({ startAt, notes }) => [
      new Date(startAt).toISOString(),
      notes,
    ]),
  ).toEqual([
    ['2027-03-23T17:00:00.000Z', 'Bring the diary'],
    ['2027-03-30T16:00:00.000Z', null],
  ]);
});

test.each([
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/Santiago', '2027-09-05'],
  ['Pacific/Auckland', '2027-01-31'],
])('in %s, the first and last sessions of %s fall on it', async (zone, day) => {
  travelTo(zone);
  for (const time of ['00:00', '23:30']) {
    await addSession(phone, mara.id, { day, time });
  }
  const around = await Promise.all(
    [-1, 0, 1].map(days => diary.onDay(shiftDay(day, days))),
  );
  expect(around.map(({ length }) => length)).toEqual([0, 2, 0]);
  expect(await diary.inMonth(day.slice(0, 7))).toEqual({
    total: 2,
    byDay: { [day]: 2 },
  });
});

test('overlaps reach across midnight and a whole series, but not cancelled or adjoining sessions', async () => {
  const late = await addSession(phone, mara.id, {
    day: '2027-04-05',
    time: '23:30',
  });
  const overlapping = async (more, edit) =>
    (
      await sessions.overlaps(
        fields({ day: '2027-04-06', time: '00:10', ...more }),
        edit,
      )
    ).map(({ id }) => id);
  expect(await overlapping()).toEqual([late.id]);
  expect(
    await overlapping({ day: '2027-03-09', repeat: { weeks: 2, times: 3 } }),
  ).toEqual([late.id]);
  expect(await overlapping({ time: '00:20' })).toEqual([]);
  expect(await overlapping({}, { id: late.id })).toEqual([]);
  const [first] = await weekly(3);
  expect(
    await overlapping({ day: '2027-03-23' }, { id: first.id, andLater: true }),
  ).toEqual([late.id]);
  await sessions.mark(late.id, 'cancelled');
  expect(await overlapping()).toEqual([]);
});

test('"this and later" moves those still scheduled, and carries only what changed', async () => {
  const [, second, third, fourth] = await weekly(4);
  await sessions.mark(third.id, 'cancelled');
  await sessions.edit(
    fourth.id,
    fields({ day: '2027-04-13', time: '17:00', fee: 4000 }),
  );
  await sessions.edit(
    second.id,
    fields({ day: '2027-03-31', time: '09:00', notes: 'Moved' }),
    { andLater: true },
  );
  expect(
    (await stored()).map(session => [
      onWall(session),
      session.fee,
      session.notes,
    ]),
  ).toEqual([
    ['2027-03-23 17:00', 8000, null],
    ['2027-03-31 09:00', 8000, 'Moved'],
    ['2027-04-06 17:00', 8000, null],
    ['2027-04-14 09:00', 4000, null],
  ]);
});

test('a series moves to the new weekday even after one session was moved alone', async () => {
  const [first, second] = await weekly(3, {
    repeat: { weeks: 2, times: 3 },
    day: '2037-01-10',
  });
  expect(
    (await diary.formStart({ sessionId: first.id, bookNext: true })).initial
      .day,
  ).toBe('2037-02-21');
  await sessions.edit(second.id, fields({ day: '2037-01-26', time: '15:00' }));
  await sessions.edit(second.id, fields({ day: '2037-01-27', time: '15:00' }), {
    andLater: true,
  });
  expect((await stored()).map(onWall)).toEqual([
    '2037-01-10 17:00',
    '2037-01-27 15:00',
    '2037-02-10 15:00',
  ]);
});

test('a postponed earlier session is not dragged back by "this and later"', async () => {
  const [first, second] = await weekly(3);
  await sessions.edit(first.id, fields({ day: '2027-04-02', time: '17:00' }));
  await sessions.edit(second.id, fields({ day: '2027-03-30', time: '09:00' }), {
    andLater: true,
  });
  expect((await stored()).map(onWall)).toEqual([
    '2027-04-02 17:00',
    '2027-03-30 09:00',
    '2027-04-06 09:00',
  ]);
});

test('deleting "this and later" spares those that hold anything', async () => {
  const series = await weekly(7);
  await sessions.mark(series[2].id, 'noShow');
  await sessions.saveNote(series[3].id, { notes: 'Ask about sleep' });
  await phone.practice.payments.add(series[4].id, paymentFields(0));
  await attach(phone, series[5].id, { bytes: someBytes(9) });
  await attach(phone, series[1].id, { bytes: someBytes(9) });
  await sessions.remove(series[1].id, { andLater: true });
  expect((await stored()).map(({ id }) => id)).toEqual(
    [0, 2, 3, 4, 5].map(i => series[i].id),
  );
  expect(phone.filesIn(/attachments/)).toHaveLength(1);
});

describe('around today', () => {
  const inDays = days => shiftDay(dayOf(Date.now()), days);

  test('a new default fee reaches only upcoming scheduled sessions', async () => {
    for (const [days, status] of [[-7], [7], [14, 'cancelled']]) {
      await addSession(phone, mara.id, { day: inDays(days), status });
    }
    const { clients } = phone.practice;
    expect(await clients.countToReprice(mara.id, 9000)).toBe(1);
    await clients.edit(
      mara.id,
      clientFields({ fullName: 'Mara', defaultFee: '90' }),
      { reprice: true },
    );
    expect((await stored()).map(({ fee }) => fee)).toEqual([8000, 9000, 8000]);
  });

  test('rows, loose ends and "Book next" follow the diary', async () => {
    const seen = await addSession(phone, mara.id, {
      day: inDays(-13),
      status: 'completed',
      notes: 'First',
    });
    const unmarked = await addSession(phone, mara.id, {
      day: inDays(-6),
      mode: 'video',
    });
    const next = await addSession(phone, mara.id, {
      day: inDays(1),
      time: '09:00',
    });
    const { clients } = await phone.practice.search.find('mara');
    expect(clients).toMatchObject([
      { nextAt: next.startAt, lastSeenAt: seen.startAt, balance: 8000 },
    ]);
    expect(await diary.unmarked(9)).toMatchObject({
      total: 1,
      sessions: [{ id: unmarked.id }],
    });
    expect((await diary.session(next.id)).previous.notes).toBe('First');
    expect(
      (await diary.formStart({ sessionId: unmarked.id, bookNext: true }))
        .initial,
    ).toMatchObject({
      day: inDays(8),
      time: '10:00',
      mode: 'video',
      fee: '80',
    });
    expect((await diary.formStart({ day: inDays(1) })).initial.time).toBe(
      '10:00',
    );
  });
});
