import { hex } from '@scure/base';
import { selectAttachmentPaths } from '../../db/attachments';
import { Failure } from '../../ports/Failure';
import { randomHex } from '../ids';
import { createSealedReader, createSealedWriter, sealedSize } from '../sealing';

// Names the format, so that a later one cannot be mistaken for it.
const FORMAT = new TextEncoder().encode('alcove attachment 1');

/** One database's attachment files, each under a random name and its own key. */
export function createCabinet({ device, db, folder, jobs }) {
  const { files, crypto } = device;
  const drawer = `${folder}/attachments`;
  let holds = 0;
  let sweepWanted = false;
  let sweeping = Promise.resolve();

  async function removeUnnamed() {
    const named = new Set(await db.read(selectAttachmentPaths));
    for (const name of await files.list(drawer)) {
      if (!named.has(name)) {
        await files.remove(`${drawer}/${name}`);
      }
    }
  }

  /** Removes files that no row names: now, or when the last hold ends. */
  function sweep() {
    sweepWanted = holds > 0;
    if (!sweepWanted) {
      // A file's key goes with its row, so one left for the next sweep is noise.
      sweeping = sweeping.then(removeUnnamed).catch(() => {});
    }
    return sweeping;
  }

  return {
    sweep,

    /** Runs `deleteRows`, then removes the files that went with them, before any lock. */
    sweepAfter: deleteRows =>
      jobs.run(async () => {
        await deleteRows();
        await sweep();
      }),

    /** Keeps every file in place while `work` reads them or adds rows for new ones. */
    async hold(work) {
      holds += 1;
      try {
        await sweeping;
        return await work();
      } catch (error) {
        sweepWanted = true;
        throw error;
      } finally {
        holds -= 1;
        if (sweepWanted) {
          await sweep();
        }
      }
    },

    /** A new file: `write` and `end` it, then store `localPath` and `fileKey`. */
    async create() {
      await files.makeFolder(drawer);
      const localPath = randomHex(device, 16);
      const key = crypto.randomBytes(32);
      const sink = bytes => files.append(`${drawer}/${localPath}`, bytes);
      return {
        localPath,
        fileKey: hex.encode(key),
        ...createSealedWriter({ crypto, key, aad: FORMAT, sink }),
      };
    },

    /** A reader of an attachment row's plain chunks; rejects with 'fileDamaged'. */
    async open({ localPath, fileKey, sizeBytes }) {
      const path = `${drawer}/${localPath}`;
      const size = sealedSize(sizeBytes);
      if ((await files.size(path)) !== size) {
        throw new Failure('fileDamaged');
      }
      const read = (offset, length) => files.read(path, offset, length);
      return createSealedReader({
        crypto,
        key: hex.decode(fileKey),
        aad: FORMAT,
        size,
        read,
      });
    },
  };
}
