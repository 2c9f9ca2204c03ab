import * as v from 'valibot';
import { fold } from '../search/fold';
import { initialsOf } from './initials';

export const EXPORT_KINDS = ['history', 'statement'];

// PDF cuts a password at 127 bytes, and readers disagree on normalising one.
const password = v.pipe(
  v.string(),
  v.check(text => Array.from(text).length >= 8, 'passwordShort'),
  v.maxBytes(127, 'passwordLong'),
  v.check(
    text =>
      text === text.normalize('NFKC') &&
      !/[\p{C}\p{Extended_Pictographic}]/u.test(text),
    'passwordOdd',
  ),
);

export const exportRules = v.pipe(
  v.object({
    kind: v.picklist(EXPORT_KINDS),
    ranged: v.boolean(),
    firstDay: v.string(),
    lastDay: v.string(),
    withNotes: v.boolean(),
    withPayments: v.boolean(),
    password,
    confirmation: v.string(),
  }),
  v.forward(
    v.check(form => form.password === form.confirmation, 'passwordMismatch'),
    ['confirmation'],
  ),
  v.forward(
    v.check(
      ({ ranged, firstDay, lastDay }) =>
        !ranged || !lastDay || firstDay <= lastDay,
      'rangeBackwards',
    ),
    ['lastDay'],
  ),
  v.transform(form =>
    form.ranged ? form : { ...form, firstDay: '', lastDay: '' },
  ),
);

/** Initials outside A to Z become X, so that every mail and file system takes the name. */
export function exportFileName(kind, fullName, today) {
  const initials = initialsOf(
    fullName,
    initial => /^[a-z0-9]/.exec(fold(initial))?.[0] ?? 'x',
  );
  return `${kind === 'history' ? 'case-history' : 'statement'}-${initials}-${today.replace(/-/g, '')}.pdf`;
}
