import { SCHEMA_VERSION } from '../../db/migrations';
import { selectSettings, updateSettings } from '../../db/settings';
import { hasClients } from '../../db/snapshot';
import { t } from '../../i18n';
import { Failure } from '../../ports/Failure';
import {
  BACKUPS_KEPT,
  REMIND_AFTER_MS,
  backupName,
  backupsAmong,
} from '../../rules/backup';
import { randomHex } from '../ids';
import { pinSettings } from './header';
import { pack, takeSnapshot } from './pack';
import { createRestore } from './restore';

export function createBackup(parts) {
  const { db, device, backupStore, changes, cabinet, jobs } = parts;
  const { clock, crypto } = device;
  let opened = null;

  async function remember(fields) {
    await db.write(sql => updateSettings(sql, fields));
    changes.announce();
  }

  async function reachDrive() {
    const { driveGrant } = await db.read(selectSettings);
    if (!driveGrant || !(await device.network.isOnline())) {
      throw new Failure(driveGrant ? 'offline' : 'driveSignedOut');
    }
    if (opened?.driveGrant !== driveGrant) {
      opened = { driveGrant, drive: backupStore.open(driveGrant) };
    }
    return opened.drive;
  }

  async function backUp({ signal, pace, onProgress }) {
    const drive = await reachDrive();
    const snapshot = await db.read(sql => takeSnapshot(sql, pace));
    const { practiceId, changeCount } = snapshot.settings;
    const createdAt = clock.now();
    const listOwn = async options =>
      backupsAmong(await drive.list({ ...options, signal }), practiceId).filter(
        ({ own }) => own,
      );
    // Tidying that fails is done again next time, and is not a failed backup.
    const tidy = backups =>
      Promise.allSettled(
        backups.map(({ remoteId }) => drive.delete(remoteId, { signal })),
      );

    const earlier = await listOwn();
    await tidy(await listOwn({ unfinished: true }));
    const sequence = (earlier[0]?.sequence ?? 0) + 1;
    const archive = pack(snapshot, {
      crypto,
      cabinet,
      createdAt,
      pace,
      onProgress,
    });
    await drive.upload(
      backupName({
        practiceId,
        sequence,
        schemaVersion: SCHEMA_VERSION,
        createdAt,
      }),
      archive,
      { signal },
    );

    const changedMeanwhile =
      (await db.read(selectSettings)).changeCount !== changeCount;
    await remember({
      lastBackupAt: createdAt,
      lastBackupBytes: archive.size,
      changedSince: changedMeanwhile ? createdAt : null,
    });
    // An older backup may hold the only good copy of a damaged file.
    await tidy(
      archive.damaged.length > 0 ? [] : earlier.slice(BACKUPS_KEPT - 1),
    );
    return { damaged: archive.damaged };
  }

  return {
    driveName: backupStore?.name ?? null,

    status: () =>
      db.read(async sql => {
        const {
          driveConnected,
          backupPinCheck,
          recoveryCode,
          changedSince,
          lastBackupAt,
          lastBackupBytes,
        } = await selectSettings(sql);
        const connected = Boolean(backupStore && driveConnected);
        const hasPin = backupPinCheck !== null;
        const overdue =
          connected &&
          hasPin &&
          changedSince !== null &&
          clock.now() - changedSince > REMIND_AFTER_MS;
        return {
          connected,
          hasPin,
          hasCode: recoveryCode !== null,
          overdue,
          lastBackupAt,
          lastBackupBytes,
          empty: !(await hasClients(sql)),
        };
      }),

    async connect() {
      const driveGrant = await backupStore.signIn();
      if (driveGrant) {
        await remember({ driveGrant });
      }
    },

    /** Forgets the grant, whether or not the drive could be told. */
    async disconnect() {
      await Promise.allSettled([reachDrive().then(drive => drive.signOut())]);
      await remember({ driveGrant: null });
    },

    newRecoveryCode: () => randomHex(device, 16),

    /** Sets a `pin`, a `recoveryCode`, or both in one step, for future backups. */
    protect: async ({ pin, recoveryCode }) =>
      remember({
        ...(pin && (await pinSettings(crypto, pin))),
        ...(recoveryCode && { recoveryCode }),
      }),

    /** The recovery code, after the device's own prompt; otherwise null. */
    async revealCode() {
      const answer = await device.screenLock.prompt({
        title: t('backup.codePrompt'),
        cancel: t('action.cancel'),
      });
      return answer === 'passed'
        ? (await db.read(selectSettings)).recoveryCode
        : null;
    },

    async list() {
      const { practiceId } = await db.read(selectSettings);
      return backupsAmong(await (await reachDrive()).list(), practiceId);
    },

    backUp: controls =>
      jobs.run(job => cabinet.hold(() => backUp(job)), controls),

    ...createRestore({ ...parts, reachDrive }),
  };
}
