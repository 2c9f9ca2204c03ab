import { base32crockford, hex } from '@scure/base';

export const PIN_LENGTH = 6;
export const BACKUPS_KEPT = 5;
export const REMIND_AFTER_MS = 14 * 24 * 60 * 60 * 1000;

const NAME = /^alcove-([0-9a-f]{16})-(\d+)-v(\d+)-(\d+)\.backup/;

export const backupName = ({
  practiceId,
  sequence,
  schemaVersion,
  createdAt,
}) =>
  `alcove-${practiceId}-${String(sequence).padStart(6, '0')}-v${schemaVersion}-${createdAt}.backup`;

/**
 * The backups among a drive's files: this practice's first, and each practice's
 * by sequence number, which a wrong clock cannot upset.
 */
export function backupsAmong(files, ownPracticeId) {
  const backups = files.flatMap(({ id: remoteId, name, sizeBytes }) => {
    const [, practiceId, ...numbers] = NAME.exec(name) ?? [];
    const [sequence, schemaVersion, createdAt] = numbers.map(Number);
    return practiceId
      ? [
          {
            remoteId,
            sizeBytes,
            practiceId,
            sequence,
            schemaVersion,
            createdAt,
            own: practiceId === ownPracticeId,
          },
        ]
      : [];
  });
  const practices = backups
    .sort((a, b) => b.own - a.own || b.createdAt - a.createdAt)
    .map(({ practiceId }) => practiceId);
  return backups.sort(
    (a, b) =>
      practices.indexOf(a.practiceId) - practices.indexOf(b.practiceId) ||
      b.sequence - a.sequence,
  );
}

/** A recovery code (hex) in the groups that people write down. */
export const codeInGroups = code =>
  base32crockford.encode(hex.decode(code)).match(/.{6}$|.{5}/g);

/** The code that was typed, whatever its case, spacing and look-alikes; '' if it is none. */
export function readCode(typed) {
  try {
    const letters = typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '');
    return hex.encode(base32crockford.decode(letters.replace(/U/g, 'V')));
  } catch {
    return '';
  }
}
