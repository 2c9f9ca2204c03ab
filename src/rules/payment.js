import * as v from 'valibot';
import { amount, day, line, longText, optional, required } from './fields';
import { amountAsTyped } from './money';

export const METHODS = ['cash', 'card', 'transfer', 'other'];

export const paymentRules = v.object({
  amount: required(amount, 'amountRequired'),
  paidOn: day,
  method: v.picklist(METHODS),
  reference: optional(line),
  note: optional(longText),
});

/** One sum for the whole balance. Nothing cannot be shared out. */
export const lumpSumRules = v.object({
  ...paymentRules.entries,
  amount: v.pipe(paymentRules.entries.amount, v.minValue(1, 'amountZero')),
  chosenSessionId: v.nullable(v.string()),
});

export const paymentAsTyped = payment => ({
  amount: amountAsTyped(payment.amount),
  paidOn: payment.paidOn,
  method: payment.method,
  reference: payment.reference ?? '',
  note: payment.note ?? '',
});
