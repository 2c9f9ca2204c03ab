import { recountPaid, selectLedger } from '../db/ledger';
import { selectLastMethod } from '../db/payments';
import { deleteRow, insertRows, selectRow, updateRow } from '../db/rows';
import { Failure } from '../ports/Failure';
import { splitPayment } from '../rules/balance';
import { dayOf } from '../rules/days';
import { METHODS } from '../rules/payment';
import { newId } from './ids';

export function createPayments({ db, device, changes }) {
  async function insert(sql, payments, createdAt) {
    const rows = payments.map(payment => ({
      id: newId(device),
      ...payment,
      createdAt,
    }));
    await insertRows(sql, 'payments', rows);
    await recountPaid(
      sql,
      rows.map(({ sessionId }) => sessionId),
    );
    return rows;
  }

  return {
    get: id => db.read(sql => selectRow(sql, 'payments', id)),
    ledger: clientId => db.read(sql => selectLedger(sql, clientId)),

    /** The payment that a form starts from: this amount, today, the way the client last paid. */
    likely: async (clientId, amount) => ({
      amount: amount > 0 ? amount : null,
      paidOn: dayOf(device.clock.now()),
      method:
        (await db.read(sql => selectLastMethod(sql, clientId))) ?? METHODS[0],
    }),

    add: (sessionId, fields, options) =>
      changes.commit(
        async (sql, now) =>
          (await insert(sql, [{ sessionId, ...fields }], now))[0],
        options,
      ),

    /** Shares one sum among the client's sessions, as ordinary payments. */
    addLumpSum: (clientId, { chosenSessionId, ...fields }, options) =>
      changes.commit(async (sql, now) => {
        const shares = splitPayment(
          await selectLedger(sql, clientId),
          fields.amount,
          chosenSessionId,
        );
        if (!shares) {
          throw new Failure('paymentNeedsSession');
        }
        return insert(
          sql,
          shares.map(({ session, amount }) => ({
            ...fields,
            sessionId: session.id,
            amount,
          })),
          now,
        );
      }, options),

    edit: (id, fields, options) =>
      changes.commit(async sql => {
        const { sessionId } = await updateRow(sql, 'payments', id, fields);
        await recountPaid(sql, [sessionId]);
      }, options),

    remove: id =>
      changes.commit(async sql => {
        const { sessionId } = await selectRow(sql, 'payments', id);
        await deleteRow(sql, 'payments', id);
        await recountPaid(sql, [sessionId]);
      }),
  };
}
