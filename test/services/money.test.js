import fc from 'fast-check';
import { accountOf, isPaid } from '../../src/rules/balance';
import { statementOf } from '../../src/rules/statement';
import { unlockedPhone } from '../support/phone';
import {
  addClient,
  addSession,
  allRows,
  paymentFields,
  sessionFields,
} from '../support/records';

let phone, practice, mara;

beforeEach(async () => {
  phone = await unlockedPhone();
  ({ practice } = phone);
  mara = await addClient(phone, 'Mara Quill');
});
afterEach(() => phone.quit());

const march = date => `2026-03-${10 + date}`;
const held = (date, status = 'completed') =>
  addSession(phone, mara.id, { day: march(date), status });
const owed = async () =>
  (await practice.payments.ledger(mara.id)).map(session => session.owed);
const balance = async () => (await practice.clients.get(mara.id)).balance;
const sum = numbers => numbers.reduce((a, b) => a + b, 0);

test('spare money covers the oldest unpaid, and a prepayment stays put', async () => {
  const [, , overpaid, cancelled, booked] = [
    await held(1),
    await held(2, 'noShow'),
    await held(3),
    await held(4, 'cancelled'),
    await held(5, 'scheduled'),
  ];
  await practice.payments.add(overpaid.id, paymentFields(10000));
  await practice.payments.add(cancelled.id, paymentFields(7000));
  await practice.payments.add(booked.id, paymentFields(8000));
  expect(await owed()).toEqual([0, 7000, 0, 0, 0]);
  expect(await balance()).toBe(-1000);
  const ledger = await practice.payments.ledger(mara.id);
  expect(ledger.map(isPaid)).toEqual([true, false, true, false, true]);
  expect(accountOf(ledger[1])).toEqual({ left: 7000, covered: 1000, spare: 0 });
});

test('one transfer pays the oldest first, and the rest is credit on the latest held session', async () => {
  const [first, second] = [
    await held(1),
    await held(2, 'noShow'),
    await held(3, 'scheduled'),
  ];
  const shares = async amount =>
    (await practice.payments.addLumpSum(mara.id, paymentFields(amount))).map(
      row => [row.sessionId, row.amount],
    );
  expect(await shares(10000)).toEqual([
    [first.id, 8000],
    [second.id, 2000],
  ]);
  expect(await shares(7500)).toEqual([[second.id, 7500]]);
  expect(await balance()).toBe(-1500);
});

test('with no session held, the transfer waits for one to be chosen', async () => {
  const { id } = await held(1, 'scheduled');
  await expect(
    practice.payments.addLumpSum(mara.id, paymentFields(100)),
  ).rejects.toMatchObject({ code: 'paymentNeedsSession' });
  await practice.payments.addLumpSum(
    mara.id,
    paymentFields(100, { chosenSessionId: id, method: 'transfer' }),
  );
  expect(await balance()).toBe(-100);
  expect(await practice.payments.likely(mara.id, 500)).toMatchObject({
    amount: 500,
    method: 'transfer',
  });
});

test('the balance is the formula through any changes, and every view agrees', async () => {
  const step = fc.record({
    act: fc.constantFrom(
      'book',
      'book',
      'mark',
      'mark',
      'edit',
      'pay',
      'lump',
      'repay',
      'unpay',
      'delete',
    ),
    which: fc.nat(15),
    amount: fc.constantFrom(0, 1, 3000, 8000, 8250, 20000),
    status: fc.constantFrom(
      'scheduled',
      'completed',
      'completed',
      'cancelled',
      'noShow',
    ),
  });

  async function play({ act, which, amount, status }, { sessions, payments }) {
    const [session, payment] = [sessions, payments].map(
      rows => rows[which % rows.length],
    );
    const fields = sessionFields(mara.id, { day: march(which), fee: amount });
    await {
      book: () => practice.sessions.book(fields),
      mark: () => session && practice.sessions.mark(session.id, status),
      edit: () => session && practice.sessions.edit(session.id, fields),
      delete: () => session && practice.sessions.remove(session.id),
      pay: () =>
        session && practice.payments.add(session.id, paymentFields(amount)),
      lump: () =>
        session &&
        practice.payments.addLumpSum(
          mara.id,
          paymentFields(amount + 1, { chosenSessionId: session.id }),
        ),
      repay: () =>
        payment && practice.payments.edit(payment.id, paymentFields(amount)),
      unpay: () => payment && practice.payments.remove(payment.id),
    }[act]();
  }

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 25, maxLength: 40 }),
    async steps => {
      await practice.clients.remove(mara.id);
      mara = await addClient(phone, 'Mara Quill');
      let rows = await allRows(phone);
      for (const next of steps) {
        await play(next, rows);
        rows = await allRows(phone);
        const paidOn = ({ id }) =>
          sum(
            rows.payments
              .filter(({ sessionId }) => sessionId === id)
              .map(({ amount }) => amount),
          );
        const withStatus = (...statuses) =>
          rows.sessions.filter(({ status }) => statuses.includes(status));
        const formula =
          sum(withStatus('completed', 'noShow').map(({ fee }) => fee)) -
          sum(rows.sessions.map(paidOn));
        const prepaid = sum(
          withStatus('scheduled').map(session =>
            Math.min(session.fee, paidOn(session)),
          ),
        );
        expect({
          detail: await balance(),
          row: (await practice.search.find('mara')).clients[0].balance,
          statement: statementOf(rows, march(5), '9999').closing,
          dueList: (await practice.clients.owing(5)).amount,
          sessionRows: sum(
            (await practice.diary.ofClient(mara.id, 99)).past.map(
              session => session.owed,
            ),
          ),
        }).toEqual({
          detail: formula,
          row: formula,
          statement: formula,
          dueList: Math.max(formula, 0),
          sessionRows: Math.max(formula + prepaid, 0),
        });
      }
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 20 });
});
