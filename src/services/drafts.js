import throttle from 'lodash.throttle';
import { replaceDraft, selectDraftText, selectDrafts } from '../db/drafts';
import { deleteRow } from '../db/rows';

const WRITE_EVERY_MS = 300;

/** One form on one record has one draft. */
export const draftIdOf = (form, params) =>
  JSON.stringify([
    form,
    ...Object.entries(params)
      .filter(([, value]) => value)
      .sort(),
  ]);

export function createDrafts({ db, device }) {
  // A draft stays here until it is on disk, so the next flush retries a failure.
  const unwritten = new Map();

  async function write(draft) {
    draft.queued = true;
    try {
      // A save ahead in the queue may have ended the draft.
      await db.write(
        sql => unwritten.has(draft.id) && replaceDraft(sql, draft),
      );
      if (unwritten.get(draft.id) === draft) {
        unwritten.delete(draft.id);
      }
      draft.onResult?.(null);
    } catch (error) {
      draft.queued = false;
      draft.onResult?.(error);
    }
  }

  const writeAll = () =>
    Promise.all(
      [...unwritten.values()].filter(({ queued }) => !queued).map(write),
    );
  const writeSoon = throttle(writeAll, WRITE_EVERY_MS);

  function flush() {
    writeSoon.cancel();
    return writeAll();
  }

  return {
    /** Keeps `{ form, params, typed }`; `onResult` hears of a failure, or null. */
    keep(draft) {
      const id = draftIdOf(draft.form, draft.params);
      unwritten.set(id, { ...draft, id, updatedAt: device.clock.now() });
      writeSoon();
    },

    flush,
    forget: id => unwritten.delete(id),

    async discard(id) {
      unwritten.delete(id);
      await db.write(sql => deleteRow(sql, 'drafts', id));
    },

    read: id => flush().then(() => db.read(sql => selectDraftText(sql, id))),
    list: () => db.read(selectDrafts),
  };
}
