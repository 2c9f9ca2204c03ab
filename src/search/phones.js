import { cleanPhone, dialString } from '../rules/phone';

// Stands before a number stored with no country code. It cannot be typed.
const NATIONAL = '\u0004';

// Calling codes never begin one another, so their length can be read off.
// Argentina and Mexico add a digit for mobiles.
const CALLING_CODE =
  /^(?:549|521|[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
const TRUNK_PREFIXES = {
  1: '1',
  7: '8',
  36: '06',
  370: '8',
  375: '80',
  993: '8',
};

/** The ways in which a number dialled from abroad is written at home. */
function homeForms(digits) {
  const code = CALLING_CODE.exec(digits)?.[0] ?? digits;
  const own = digits.slice(code.length);
  const prefixes = ['', '0', TRUNK_PREFIXES[code] ?? '0'];
  // At home an Argentine mobile has 15 after its area code, of 2 to 4 digits.
  const areas = code === '549' ? [2, 3, 4] : [];
  const forms = [
    ...prefixes.map(prefix => prefix + own),
    ...areas.map(end => `0${own.slice(0, end)}15${own.slice(end)}`),
  ];
  return own ? [...new Set(forms)] : [];
}

/** What a stored number is searched as. */
export function storedForms(phone) {
  const dialled = dialString(cleanPhone(phone));
  const abroad = /^(?:\+|00|011(?=\d{10}))([1-9]\d*)/.exec(dialled)?.[1];
  return abroad
    ? [dialled, ...homeForms(abroad).filter(form => !dialled.includes(form))]
    : [NATIONAL + dialled];
}

/** What else a typed number may be stored as, if it has a country code. */
export function typedForms(typed) {
  const abroad = /^(?:\+|00|011|(?=\d{10}))([1-9]\d*)/.exec(
    dialString(typed),
  )?.[1];
  return abroad
    ? [abroad, ...homeForms(abroad).map(form => NATIONAL + form)]
    : [];
}
