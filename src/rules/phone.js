import { westernDigits } from './digits';

export const MAX_PHONE_LENGTH = 20;

/** Undoes what copying from a message or a web page does to a number. */
export function cleanPhone(typed) {
  return westernDigits(typed.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[\s.]+/g, ' ')
    .trim();
}

export function isPhone(text) {
  return /^[\d +()-]+$/.test(text) && /\d/.test(text);
}

/** What the dialer is given. The (0) in +44 (0)20… is not dialled. */
export function dialString(phone) {
  const international = /^\D*\+/.test(phone);
  const digits = phone
    .replace(/^(\D*(?:\+|00)[\d ]+\)?[ -]*)\(0\)/, '$1')
    .replace(/\D/g, '');
  return international ? `+${digits}` : digits;
}
