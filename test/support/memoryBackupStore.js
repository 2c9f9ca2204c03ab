import { Failure } from '../../src/ports/Failure';

const SLOW_MS = 1200;

/**
 * A BackupStore in memory. `faults` may hold airplaneMode, driveSlow,
 * tokenExpired, driveFull and uploadInterrupted; `beforeCall` may throw.
 */
export function createMemoryBackupStore({
  faults = {},
  files = new Map(),
  onChange,
} = {}) {
  async function reach(signal) {
    await faults.beforeCall?.();
    if (faults.driveSlow) {
      await new Promise(resolve => {
        setTimeout(resolve, SLOW_MS);
        signal?.addEventListener('abort', resolve);
      });
    }
    const code =
      (signal?.aborted && 'cancelled') ||
      (faults.airplaneMode && 'offline') ||
      (faults.tokenExpired && 'driveSignedOut');
    if (code) {
      throw new Failure(code);
    }
  }

  async function put(file) {
    files.set(file.id, file);
    await onChange?.(file.id, file);
  }

  const folder = {
    async list({ unfinished = false, signal } = {}) {
      await reach(signal);
      return [...files.values()]
        .filter(file => file.unfinished === unfinished)
        .map(({ id, name, bytes }) => ({ id, name, sizeBytes: bytes.length }));
    },

    async upload(name, source, { signal } = {}) {
      await reach(signal);
      if (faults.driveFull) {
        throw new Failure('driveFull');
      }
      const id = crypto.randomUUID();
      const chunks = [];
      let unfinished = true;
      try {
        await source.writeTo(async chunk => {
          await reach(signal);
          chunks.push(chunk.slice());
          if (faults.uploadInterrupted) {
            throw new Failure('driveFailed');
          }
        });
        await reach(signal);
        unfinished = false;
      } finally {
        await put({
          id,
          name,
          unfinished,
          bytes: new Uint8Array(await new Blob(chunks).arrayBuffer()),
        });
      }
    },

    async download(id, { offset, length, signal }) {
      await reach(signal);
      if (!files.has(id)) {
        throw new Failure('backupGone');
      }
      return files.get(id).bytes.slice(offset, offset + length);
    },

    async delete(id, { signal } = {}) {
      await reach(signal);
      files.delete(id);
      await onChange?.(id, null);
    },

    signOut: () => reach(),
  };

  return {
    name: 'Memory',
    files,
    faults,
    async signIn() {
      faults.tokenExpired = false;
      return crypto.randomUUID();
    },
    open: () => folder,
  };
}
