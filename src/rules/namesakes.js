import { wordsOf } from '../search/fold';

/** Equal for one name in any case, accents or word order. */
export const nameSignature = name =>
  wordsOf(name.replace(/['’]/g, '')).sort().join(' ');

/** Equal for one number with or without its country code. */
export const phoneSignature = phone =>
  (phone ?? '').replace(/\D/g, '').slice(-8);

const ANY = '*';
const NONE = '';

const detailsOf = ({ dateOfBirth, phone, email }) => [
  dateOfBirth ?? NONE,
  phoneSignature(phone),
  email?.toLowerCase() ?? NONE,
];

const combine = (prefixes, endings) =>
  prefixes.flatMap(prefix => endings.map(ending => `${prefix}\n${ending}`));

/**
 * A set of people. Two with one name are the same person unless the first detail
 * that both have (birth date, then phone, then e-mail) differs. Each is filed
 * under a few keys, so thousands of namesakes take no longer than strangers.
 */
export function createRoll() {
  const keys = new Set();
  return {
    /** Adds the person, and says whether they were there already. */
    enter(person) {
      const name = nameSignature(person.fullName);
      let undecided = [name];
      let known = false;
      let filed = [name];
      const added = [];
      for (const detail of detailsOf(person)) {
        if (detail) {
          known =
            known || combine(undecided, [detail]).some(key => keys.has(key));
          added.push(...combine(filed, [detail]));
        }
        undecided = combine(undecided, [detail ? NONE : ANY]);
        filed = combine(filed, detail ? [ANY] : [ANY, NONE]);
      }
      known = known || keys.has(undecided[0]);
      [...added, ...filed].forEach(key => keys.add(key));
      return known;
    },
  };
}
