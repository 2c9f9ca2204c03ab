import {
  rebuildSearchKeys,
  selectClientRows,
  selectSearchEntries,
} from '../db/clients';
import { selectSettings, updateSettings } from '../db/settings';
import { Failure } from '../ports/Failure';
import { MINUTE } from '../rules/session';
import { FOLD_VERSION, createClientIndex } from '../search';

// Long enough for a frame to be drawn between two pieces of background work.
const IDLE_MS = 20;
// Scanning serves until the first screens after an unlock have been drawn.
const SETTLED_MS = 400;

/** The client index, and the rows of whichever matches are on show. */
export function createSearch({ db, device, changes }) {
  const rows = new Map();
  let rowsMinute = null;
  let index = null;
  let loading = null;
  let idle = null;
  let dropped = false;

  changes.subscribe(() => rows.clear());

  async function load() {
    if ((await db.read(selectSettings)).foldVersion !== FOLD_VERSION) {
      await db.write(async sql => {
        await rebuildSearchKeys(sql);
        await updateSettings(sql, { foldVersion: FOLD_VERSION });
      });
    }
    // Set inside the job, so that no write can fall between reading and holding.
    return db.read(async sql => {
      const entries = await selectSearchEntries(sql);
      if (dropped) {
        throw new Failure('locked');
      }
      index = createClientIndex(entries);
      return index;
    });
  }

  function loaded() {
    loading = loading ?? load().finally(() => (loading = null));
    return loading;
  }

  function warmWhenIdle(wait = IDLE_MS) {
    clearTimeout(idle);
    if (!dropped) {
      idle = setTimeout(() => {
        if (!index) {
          // A failure here is met again, and shown, by the first search.
          loaded().then(
            () => warmWhenIdle(SETTLED_MS),
            () => {},
          );
        } else if (index.warmOne()) {
          warmWhenIdle();
        }
      }, wait);
    }
  }

  async function rowsFor(serials) {
    // A row names the next session, which changes as time passes.
    const now = device.clock.now();
    if (rowsMinute !== Math.floor(now / MINUTE)) {
      rowsMinute = Math.floor(now / MINUTE);
      rows.clear();
    }
    if (serials.every(serial => rows.has(serial))) {
      return serials.map(serial => rows.get(serial));
    }
    return db.read(async sql => {
      const held = new Map(serials.map(serial => [serial, rows.get(serial)]));
      const fetched = await selectClientRows(
        sql,
        serials.filter(serial => !held.get(serial)),
        now,
      );
      for (const row of dropped ? [] : fetched) {
        rows.set(row.serial, row);
        held.set(row.serial, row);
      }
      return [...held.values()].filter(Boolean);
    });
  }

  return {
    rowsFor,

    /** `{ clients, total, archivedTotal, close }`: exact matches or, with none, close ones. */
    async find(text, options) {
      const ready = index ?? (await loaded());
      const exact = ready.find(text, options);
      const close = exact.total === 0 && exact.archivedTotal === 0;
      const { ids, total, archivedTotal } = close
        ? ready.findClose(text, options)
        : exact;
      return { clients: await rowsFor(ids), total, archivedTotal, close };
    },

    put({ serial, searchKey, archived }) {
      index?.put({ id: serial, key: searchKey, archived });
      warmWhenIdle();
    },

    remove(client) {
      index?.remove(client?.serial);
      warmWhenIdle();
    },

    /** For when many clients have changed at once. */
    reload() {
      index = null;
      warmWhenIdle();
    },

    drop() {
      dropped = true;
      index = null;
      rows.clear();
      clearTimeout(idle);
    },
  };
}
