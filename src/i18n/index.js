import { createInstance } from 'i18next';
import { en } from './en';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing is drawn as markup, so users' text goes in as it is.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');
