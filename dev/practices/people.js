import {
  Faker,
  ar,
  base,
  cs_CZ,
  de,
  el,
  en,
  en_GB,
  en_IE,
  en_IN,
  en_US,
  es,
  fr,
  he,
  it,
  ja,
  ko,
  nb_NO,
  pl,
  pt_BR,
  ru,
  tr,
  vi,
  zh_CN,
} from '@faker-js/faker';

const LOCALES = [
  en_GB,
  en_GB,
  en_US,
  en_US,
  en_IE,
  en_IN,
  de,
  fr,
  es,
  it,
  pt_BR,
  pl,
  cs_CZ,
  nb_NO,
  tr,
  vi,
  ru,
  el,
  ar,
  he,
  ja,
  zh_CN,
  ko,
];

const TAGS =
  'anxiety,depression,CBT,EMDR,grief,couples,teen,online,weekly,fortnightly,insurance,sliding scale,trauma,ADHD,OCD,sleep,burnout,GP referral,family,addiction'.split(
    ',',
  );

/** Invented clients with names and phone numbers from many countries. */
export function inventPeople(count, seed) {
  const fakers = LOCALES.map(
    (locale, i) => new Faker({ locale: [locale, en, base], seed: seed + i }),
  );
  return Array.from({ length: count }, () => {
    const { person, phone, helpers, date } =
      fakers[0].helpers.arrayElement(fakers);
    const sometimes = (probability, make) =>
      helpers.maybe(make, { probability }) ?? null;
    const sex = person.sexType();
    const names = [
      person.firstName(sex),
      sometimes(0.2, () => person.firstName(sex)),
      person.lastName(sex),
    ];
    const style = helpers.arrayElement(['national', 'international']);
    return {
      fullName: names.filter(Boolean).join(' '),
      preferredName: sometimes(0.15, () => person.firstName(sex)),
      dateOfBirth: sometimes(0.8, () =>
        date
          .between({ from: '1940-01-01', to: '2010-01-01' })
          .toISOString()
          .slice(0, 10),
      ),
      phone: sometimes(0.9, () => phone.number({ style })),
      tags: helpers.arrayElements(TAGS, { min: 0, max: 3 }),
      archived: sometimes(0.2, () => true) ?? false,
    };
  });
}
