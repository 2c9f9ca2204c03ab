import * as v from 'valibot';
import { isDay } from './days';
import { westernDigits } from './digits';
import { readAmount } from './money';
import { MAX_PHONE_LENGTH, cleanPhone, isPhone } from './phone';

// Each field takes text as typed and gives the value to store. Its messages
// are keys under `invalid` in the catalogue.
const MAX_LINE_LENGTH = 200;
const MAX_TEXT_LENGTH = 100_000;
export const MAX_DURATION_MIN = 1440;

const EMAIL =
  /^[^\s@.,;:<>()[\]\\"]+(?:\.[^\s@.,;:<>()[\]\\"]+)*@(?:[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}])?\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

const hasInk = text => /[^\s\p{Cf}\p{Cc}]/u.test(text);

const trimmed = v.pipe(v.string(), v.trim());

export const line = v.pipe(
  trimmed,
  v.maxLength(MAX_LINE_LENGTH, 'lineTooLong'),
);

export const longText = v.pipe(
  trimmed,
  v.maxLength(MAX_TEXT_LENGTH, 'textTooLong'),
);

export const required = (field, message) =>
  v.pipe(v.string(), v.check(hasInk, message), field);

/** A field that may be left blank, and is then stored as null. */
export const optional = field =>
  v.pipe(
    v.string(),
    v.transform(text => (hasInk(text) ? text : null)),
    v.nullable(field),
  );

export const day = v.pipe(v.string(), v.check(isDay, 'dayUnreadable'));

export const phone = v.pipe(
  v.string(),
  v.transform(cleanPhone),
  v.check(isPhone, 'phoneCharacters'),
  v.maxLength(MAX_PHONE_LENGTH, 'phoneTooLong'),
);

export const email = v.pipe(
  line,
  v.transform(text => text.replace(/\p{Cf}/gu, '')),
  v.regex(EMAIL, 'email'),
);

export const amount = v.pipe(
  v.string(),
  v.transform(readAmount),
  v.check(
    read => !read.problem,
    issue => issue.input.problem,
  ),
  v.transform(read => read.amount),
);

export const wholeNumber = (least, most, message) =>
  v.pipe(
    trimmed,
    v.transform(westernDigits),
    v.digits(message),
    v.transform(Number),
    v.minValue(least, message),
    v.maxValue(most, message),
  );

export const minutes = wholeNumber(1, MAX_DURATION_MIN, 'minutes');
