import { selectAttachments } from '../../db/attachments';
import { deleteRow, insertRows, selectRow } from '../../db/rows';
import { t } from '../../i18n';
import { Failure } from '../../ports/Failure';
import {
  MAX_ATTACHMENTS,
  MAX_ATTACHMENT_BYTES,
  typeOf,
} from '../../rules/attachment';
import { dayOf, timeOf } from '../../rules/days';
import { newId } from '../ids';
import { CHUNK_BYTES } from '../sealing';
import { createViewing } from './viewing';

async function checkRoom(sql, sessionId) {
  await selectRow(sql, 'sessions', sessionId);
  if ((await selectAttachments(sql, sessionId)).length >= MAX_ATTACHMENTS) {
    throw new Failure('tooManyAttachments');
  }
}

export function createAttachments({
  db,
  device,
  changes,
  cabinet,
  scratch,
  jobs,
}) {
  const { files } = device;

  function nameFor(source, { name }, now) {
    if (source === 'camera') {
      return t('attachments.photoName', { day: dayOf(now), time: timeOf(now) });
    }
    return name?.trim() ? name : t('attachments.unnamed');
  }

  /** The file is whole before its row exists; a file left without one is swept. */
  async function store({ source, sessionId }, picked, { pace, onProgress }) {
    const { sizeBytes } = picked;
    const { localPath, fileKey, write, end } = await cabinet.create();
    let mimeType;
    for (let done = 0; done < sizeBytes; done += CHUNK_BYTES) {
      onProgress?.({ done, total: sizeBytes });
      await pace();
      const bytes = await files.read(
        picked.path,
        done,
        Math.min(CHUNK_BYTES, sizeBytes - done),
      );
      mimeType = mimeType ?? typeOf(picked, bytes);
      await write(bytes);
    }
    await end();
    return changes.commit(async (sql, createdAt) => {
      await checkRoom(sql, sessionId);
      const id = newId(device);
      const kind = mimeType.startsWith('image/') ? 'image' : 'file';
      const fileName = nameFor(source, picked, createdAt);
      await insertRows(sql, 'attachments', [
        {
          id,
          sessionId,
          kind,
          fileName,
          mimeType,
          sizeBytes,
          localPath,
          fileKey,
          createdAt,
        },
      ]);
      return id;
    });
  }

  /** A lock leaves the pick unsettled, to be attached after the next unlock. */
  async function finish(pick, controls) {
    // Waited for outside the job, so that an open picker cannot hold up a lock.
    await Promise.allSettled([pick.file]);
    return jobs.run(async job => {
      let interrupted = false;
      try {
        const picked = await pick.file;
        return picked && (await cabinet.hold(() => store(pick, picked, job)));
      } catch (error) {
        interrupted = error.code === 'cancelled' && !controls?.signal?.aborted;
        throw error;
      } finally {
        if (!interrupted) {
          await scratch.settle(pick);
        }
      }
    }, controls);
  }

  const waiting = scratch.unsettledPicks().filter(({ sessionId }) => sessionId);

  return {
    /** Picks from 'camera', 'gallery' or 'file'. Gives the new id, or null for no pick. */
    async attach(sessionId, source, options) {
      await db.read(sql => checkRoom(sql, sessionId));
      return finish(
        scratch.pick(source, { maxBytes: MAX_ATTACHMENT_BYTES, sessionId }),
        options,
      );
    },

    /** Attaches what was picked while the app was locked; a promise for each. */
    resume: () => [
      ...waiting.splice(0).map(pick => finish(pick)),
      ...scratch
        .takeLostPicks()
        .map(() => Promise.reject(new Failure('pickLost'))),
    ],

    open: createViewing({ db, device, cabinet, scratch, jobs }),

    remove: id =>
      cabinet.sweepAfter(() =>
        changes.commit(sql => deleteRow(sql, 'attachments', id)),
      ),
  };
}
