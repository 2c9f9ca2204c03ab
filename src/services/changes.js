import { deleteRow } from '../db/rows';
import { noteChange } from '../db/settings';

/** The way in for every change to the records. */
export function createChanges({ db, device, drafts }) {
  const listeners = new Set();
  const announce = () => listeners.forEach(listener => listener());

  return {
    announce,

    /**
     * Runs `work(sql, now)` in a transaction. The form's draft goes in the same
     * one, so a crash can neither lose the text nor offer to save it twice.
     * `saved` sees the result before anyone is told of the change.
     */
    async commit(work, { draftId, saved } = {}) {
      drafts.flush();
      const result = await db.write(async sql => {
        const now = device.clock.now();
        const made = await work(sql, now);
        if (draftId) {
          await deleteRow(sql, 'drafts', draftId);
        }
        await noteChange(sql, now);
        return made;
      });
      drafts.forget(draftId);
      saved?.(result);
      announce();
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
