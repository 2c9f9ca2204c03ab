import { createInstance } from 'i18next';
import { en } from './en';

export const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a right-to-left name from reordering the words and numbers around it. */
const isolate = text =>
  RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing is drawn as markup, so that is all the escaping that a value needs.
  interpolation: { escape: isolate },
});

export const t = i18n.getFixedT('en');

/** Facts on one line, leaving out those that there are not. */
export const inLine = (...facts) =>
  facts.filter(Boolean).map(isolate).join(' · ');

/** `{ entries: 2, sessions: 0, payments: 1 }` as "2 case entries and 1 payment". */
export function countsInWords(counts) {
  const things = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`things.${name}`, { count }));
  const last = things.pop() ?? '';
  return things.length > 0
    ? t('form.listEnd', { others: things.join(', '), last })
    : last;
}

/** What to tell the user about an error. Its own message is never shown. */
export const explain = error =>
  t([`failure.${error.code}`, 'failure.unexpected']);
