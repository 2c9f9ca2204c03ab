import { fold } from '../../search/fold';
import { isDay, shiftDay } from '../days';

// How each month's name begins in English, German, French, Spanish, Italian,
// Portuguese and Dutch.
const MONTHS =
  'jan|ene|gen feb|fev mar|maa|mrt apr|avr|abr may|mai|mag|mei jun|juin|giu jul|juil|lug aug|aou|ago sep|set oct|okt|ott|out nov dec|dez|dic'
    .split(' ')
    .map(names => new RegExp(`^(?:${names})`));

const TIME = /[Tt\s,]+\d{1,2}:\d\d.*$/;
const FILLER =
  /^(?:st|nd|rd|th|er|of|de|the|(?:mon|tue|wed|thu|fri|sat|sun).*)$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const monthNumber = word => MONTHS.findIndex(pattern => pattern.test(word)) + 1;
const twoDigits = part => String(part).padStart(2, '0');

/** Each [year, month, day] that the parts could be: day first, then month first. */
function arrangements(parts) {
  const [a, b, c] = parts;
  const named = parts.findIndex(part => /[a-z]/.test(part));
  if (named >= 0) {
    const [first, second] = parts.filter((_, i) => i !== named);
    const month = monthNumber(parts[named]);
    return [
      first.length === 4 ? [first, month, second] : [second, month, first],
    ];
  }
  return a.length === 4
    ? [[a, b, c]]
    : [
        [c, b, a],
        [c, a, b],
      ];
}

/**
 * Reads a birth date as `{ dayFirst, monthFirst }`: the day that it means in each
 * order, or null where it has no such meaning. `centuryGuessed` is set when a
 * two-digit year fits two centuries. Otherwise gives `{ problem }`.
 */
export function readBirthDate(text, today) {
  if (/^\d{5}(?:\.0+)?$/.test(text)) {
    const day = shiftDay(SPREADSHEET_DAY_ZERO, Number(text));
    return { dayFirst: day, monthFirst: day };
  }
  const spaced = fold(text.slice(0, 80).replace(TIME, '')).replace(
    /^((?:19|20)\d\d)(\d\d)(\d\d)$/,
    '$1 $2 $3',
  );
  const parts = (spaced.match(/\d+|[a-z]+/g) ?? []).filter(
    part => !FILLER.test(part),
  );
  if (parts.length !== 3) {
    const yearless =
      parts.length === 2 && /\d/.test(spaced) && !/\d{3}/.test(spaced);
    return { problem: yearless ? 'birthWithoutYear' : 'dateUnreadable' };
  }
  let centuryGuessed = false;
  const [dayFirst, monthFirst = dayFirst] = arrangements(parts).map(
    ([year, month, date]) => {
      let day = `${year}-${twoDigits(month)}-${twoDigits(date)}`;
      if (year.length === 2) {
        const recent = `20${day}` <= today;
        centuryGuessed = centuryGuessed || recent;
        day = (recent ? '20' : '19') + day;
      }
      return isDay(day) ? day : null;
    },
  );
  return dayFirst || monthFirst
    ? { dayFirst, monthFirst, centuryGuessed }
    : { problem: 'dateUnreadable' };
}

export const readsTwoWays = ({ dayFirst, monthFirst }) =>
  Boolean(dayFirst && monthFirst) && dayFirst !== monthFirst;

/** The order that a whole column of read dates shows, or null for none or both. */
export function orderShownBy(dates) {
  const dayFirst = dates.some(date => date.dayFirst && !date.monthFirst);
  const monthFirst = dates.some(date => date.monthFirst && !date.dayFirst);
  if (dayFirst === monthFirst) {
    return null;
  }
  return dayFirst ? 'dayFirst' : 'monthFirst';
}
