import { CONSTRAINT_BROKEN } from '../../db/queue';
import { selectSettings, updateSettings } from '../../db/settings';
import { Failure } from '../../ports/Failure';
import { readCode } from '../../rules/backup';
import { preferencesOf } from '../settings';
import { HEADER_BYTES, openHeader } from './header';
import { ensure } from './records';
import { downloadRecords, replaceRecords, unpack } from './unpack';

export function createRestore({ db, device, cabinet, jobs, reachDrive }) {
  const { crypto, files } = device;

  /** New files go beside the old ones; one transaction then swaps every row. */
  async function restore(unlocked, { signal, pace, onProgress }) {
    const { backup, secrets } = unlocked;
    if ((await files.freeSpace()) < backup.sizeBytes) {
      throw new Failure('storageFull');
    }
    const contents = await unpack(
      downloadRecords(unlocked, {
        crypto,
        drive: await reachDrive(),
        signal,
        pace,
        onProgress,
      }),
      cabinet,
    );
    const { practiceId, foldVersion, preferences } = contents.manifest;
    await db.write(async sql => {
      await replaceRecords(sql, contents, pace);
      const { backupPinCheck } = await selectSettings(sql);
      await updateSettings(sql, {
        ...preferencesOf(preferences),
        // A PIN set on this phone is newer than the archive's, and stays.
        ...(backupPinCheck === null && secrets),
        practiceId,
        foldVersion,
        lastBackupAt: backup.createdAt,
        lastBackupBytes: backup.sizeBytes,
        changedSince: null,
      });
    });
  }

  return {
    /** Checks the PIN, and any typed code, against a backup's header. The result goes to `restore`. */
    async unlock(backup, { pin, code }) {
      ensure(backup.sizeBytes > HEADER_BYTES);
      const header = await (
        await reachDrive()
      ).download(backup.remoteId, { offset: 0, length: HEADER_BYTES });
      const { recoveryCode: knownCode } = await db.read(selectSettings);
      return {
        backup,
        ...(await openHeader(crypto, header, {
          pin,
          knownCode,
          typedCode: code && readCode(code),
        })),
      };
    },

    /** Replaces every record. The app must be locked afterwards, to start from them afresh. */
    restore: (unlocked, controls) =>
      jobs
        .run(job => cabinet.hold(() => restore(unlocked, job)), controls)
        .catch(cause => {
          throw ['fileDamaged', CONSTRAINT_BROKEN].includes(cause.code)
            ? new Failure('backupDamaged', { cause })
            : cause;
        }),
  };
}
