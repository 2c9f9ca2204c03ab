import { fold } from '../../search/fold';

// Headings for each field, best first: where several columns could give a phone,
// the mobile wins. They are compared without case, accents, spaces or symbols.
const HEADINGS = {
  fullName:
    'fullname|(client|patient|customer)s?(full)?(name)?|displayname|names?|naam|nome|nombrecompleto|nomcomplet',
  surnameFirst: '(last|sur)(name)?first(name)?',
  firstName:
    '(client|patient|legal)?(first|given|fore|christian)(names?)?|vorname|prenom|nombre|voornaam',
  middleName: '(middle|additional)(names?|initial)',
  lastName:
    '(client|patient|legal)?(last|family|sur|second)name|last|nachname|familienname|nom|apellidos?|cognome|achternaam',
  preferredName: 'preferred(first)?(name)?|nickname|knownas|goesby|rufname',
  dateOfBirth:
    'dateofbirth|dob|birth(date|day)?|born|geburts(datum|tag)|datedenaissance|fechadenacimiento|geboortedatum',
  phone: [
    '(mobile|cell)(tele)?(phone)?(number|no)?|handy|mobil|portable|movil',
    '(client|patient|primary|main)?(tel|(tele)?phone)(number|no)?\\d?(value)?|contact(number|no)|telefon(o|nummer)?|telefoon',
    '(home|work|business|other)(tele)?phone(number)?\\d?|landline',
  ],
  email:
    '(client|patient|primary)?e?mail\\d?(address|adresse|value)?|correo|courriel',
  emergencyName: '(emergency(contact)?|nextofkin)(name)?|notfallkontakt',
  emergencyPhone:
    '(emergency(contact)?|nextofkin)(tel|(tele)?phone|mobile|number)(number|no)?',
  concern: [
    '(presenting|main)?(concern|problem|issue)s?|reason(forreferral)?',
    'notes?',
  ],
  defaultFee:
    '(default|session|standard|usual)?(fee|rate|price)(persession)?(eur|usd|gbp|chf)?|honorar|tarif',
  tags: 'tags?|labels?|categor(y|ies)|groups?|groupmembership|keywords',
  archived: '(is)?archived?|inactive',
  active: '(is)?active|(client)?status',
};

export const COLUMN_FIELDS = Object.keys(HEADINGS);
export const NAME_FIELDS = [
  'fullName',
  'surnameFirst',
  'firstName',
  'lastName',
];

const PATTERNS = COLUMN_FIELDS.flatMap(field =>
  [HEADINGS[field]].flat().map((pattern, preference) => ({
    field,
    preference,
    pattern: new RegExp(`^(?:${pattern})$`),
  })),
);

/** The `{ field, preference }` that a heading stands for, if any. */
export function guessHeading(heading) {
  const plain = fold(heading.slice(0, 80)).replace(
    /\(.*\)|\[.*\]|[^a-z0-9]/g,
    '',
  );
  return PATTERNS.find(({ pattern }) => pattern.test(plain));
}
