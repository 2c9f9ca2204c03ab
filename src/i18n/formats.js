import { lightFormat } from 'date-fns/lightFormat';
import { dayOf } from '../rules/days';
import { endOf } from '../rules/session';
import { t } from '.';

const KB = 1024;
const SIZE_UNITS = ['kilobytes', 'megabytes', 'gigabytes'];

// Formatters are slow to make, so each is made when first needed.
function once(make) {
  let made;
  return () => (made = made ?? make());
}

/** Dates take a plain day, times an instant, and money hundredths. */
export function createFormats({ locale, clock }, currency) {
  const { tag, uses24Hour } = locale();
  // The month grid is Gregorian, whatever calendar the region prefers.
  const language = `${tag}-u-ca-gregory-nu-latn`;

  function dateFormat(options) {
    const format = once(
      () => new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' }),
    );
    return day => format().format(new Date(`${day}T12:00:00Z`));
  }

  function withYearIfNotThis(options) {
    const [near, far] = [options, { ...options, year: 'numeric' }].map(
      dateFormat,
    );
    return day =>
      day.startsWith(new Date(clock.now()).getFullYear())
        ? near(day)
        : far(day);
  }

  function moneyFormat(digits) {
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    };
    const format = once(() => new Intl.NumberFormat(language, options));
    return amount => format().format(amount / 100);
  }

  const [fractional, whole, usual] = [2, 0, undefined].map(moneyFormat);
  // The yen has no decimals, unless someone has typed some.
  const exact = amount => (amount % 100 === 0 ? usual : fractional)(amount);
  const time = instant =>
    lightFormat(instant, uses24Hour ? 'HH:mm' : 'h:mm\u00a0aaa');
  const shortDay = withYearIfNotThis({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });

  return {
    time,
    hours: session => `${time(session.startAt)}–${time(endOf(session))}`,
    shortDay,
    moment: instant => `${shortDay(dayOf(instant))}, ${time(instant)}`,
    longDay: withYearIfNotThis({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    }),
    shortDate: withYearIfNotThis({ day: 'numeric', month: 'short' }),
    tableDate: dateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    fullDate: dateFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    month: dateFormat({ month: 'long', year: 'numeric' }),
    weekdayInitial: dateFormat({ weekday: 'narrow' }),
    money: exact,
    balance(amount) {
      const owing = amount > 0 ? 'payments.due' : 'payments.credit';
      return t(amount === 0 ? 'payments.settled' : owing, {
        amount: exact(Math.abs(amount)),
      });
    },
    roundMoney: amount => (amount % 100 === 0 ? whole : fractional)(amount),
    get currencySign() {
      return whole(0).replace(/[\d\s\u200e\u200f]/g, '');
    },
    size(bytes) {
      const power = bytes < KB ** 2 ? 1 : bytes < KB ** 3 ? 2 : 3;
      const units = bytes / KB ** power;
      const size =
        units < 10 && power > 1 ? Number(units.toFixed(1)) : Math.ceil(units);
      return t(`state.${SIZE_UNITS[power - 1]}`, { size });
    },
  };
}
