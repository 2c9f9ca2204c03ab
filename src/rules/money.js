import { westernDigits } from './digits';

// Money is whole hundredths everywhere.
const MAX_AMOUNT = 99_999_999_999;

const SIGN =
  '(?:[A-Z]{0,2}\\p{Sc}|[A-Z]{3}|eur|usd|gbp|chf|[Kk]r\\.?|Fr\\.?|Rs\\.?|Rp|zł|Kč|Ft|lei|TL|R|円|元|원)';
const CURRENCY_SIGN = new RegExp(`^${SIGN}|${SIGN}$`, 'u');
const PLAIN = /^(\d*)(?:[.,](\d{0,2}|-))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d{0,2}|-))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads an amount as people type it: `{ amount }`, or `{ problem }`. */
export function readAmount(typed) {
  const text = westernDigits(typed.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\u066b/g, '.')
    .replace(/[’\u066c]/g, "'")
    .trim()
    .replace(CURRENCY_SIGN, '')
    .trim();
  if (!/\d/.test(text)) {
    return { problem: 'amountUnreadable' };
  }
  if (/^[-−–(]/.test(text)) {
    return { problem: 'amountNegative' };
  }
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    return { problem: 'amountAmbiguous' };
  }
  const parts = PLAIN.exec(text) ?? GROUPED.exec(text);
  if (!parts) {
    const tooFine = /^\d*[.,]\d{3,}$/.test(text);
    return { problem: tooFine ? 'amountDecimals' : 'amountUnreadable' };
  }
  const whole = parts[1].replace(/\D/g, '');
  const fraction = (parts[parts.length - 1] ?? '').replace('-', '');
  const amount = Number(whole + fraction.padEnd(2, '0'));
  return amount > MAX_AMOUNT ? { problem: 'amountTooLarge' } : { amount };
}

/** An amount as a field holds it: `80`, `82.50`, or nothing for null. */
export function amountAsTyped(amount) {
  if (amount === null) {
    return '';
  }
  return (amount / 100).toFixed(amount % 100 === 0 ? 0 : 2);
}
