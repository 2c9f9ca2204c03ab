import { findClose } from './close';
import { findExact } from './exact';
import { readingsOf, withoutComposing } from './query';
import { SHELF_SIZE, buildSieve } from './sieve';

const shelfOf = entries => ({ entries, sieve: null });

const sortsBefore = (a, b) => (a.key === b.key ? a.id < b.id : a.key < b.key);

/**
 * Takes `[{ id, key, archived }]`, sorted by key, and keeps them on shelves. A
 * shelf is scanned until its sieve is built, so search works from the start and
 * straight after an edit.
 */
export function createClientIndex(entries) {
  let shelves = [];
  for (let first = 0; first < entries.length; first += SHELF_SIZE) {
    shelves.push(shelfOf(entries.slice(first, first + SHELF_SIZE)));
  }

  function find(text, { includeArchived = false, limit = Infinity } = {}) {
    const options = { includeArchived, limit };
    const found = findExact(shelves, readingsOf(text), options);
    const composed =
      found.total + found.archivedTotal > 0 ? text : withoutComposing(text);
    return composed === text ? found : find(composed, options);
  }

  function remove(id) {
    shelves = shelves
      .map(shelf =>
        shelf.entries.some(entry => entry.id === id)
          ? shelfOf(shelf.entries.filter(entry => entry.id !== id))
          : shelf,
      )
      .filter(shelf => shelf.entries.length > 0);
  }

  /** Builds one missing sieve, and says whether there was one to build. */
  function warmOne() {
    const shelf = shelves.find(({ sieve }) => !sieve);
    if (shelf) {
      shelf.sieve = buildSieve(shelf.entries);
    }
    return Boolean(shelf);
  }

  return {
    find,

    findClose: (text, { includeArchived = false, limit = Infinity } = {}) =>
      findClose(shelves, readingsOf(text)[0], { includeArchived, limit }),

    /** Adds a client, or replaces the one with this id. */
    put(entry) {
      remove(entry.id);
      const opened = shelves.filter(shelf =>
        sortsBefore(shelf.entries[0], entry),
      );
      const at = Math.max(opened.length - 1, 0);
      const held = shelves[at]?.entries ?? [];
      const place = held.filter(other => sortsBefore(other, entry)).length;
      const all = [...held.slice(0, place), entry, ...held.slice(place)];
      const parts =
        all.length > SHELF_SIZE ? [all.splice(0, SHELF_SIZE / 2), all] : [all];
      shelves.splice(at, 1, ...parts.map(shelfOf));
    },

    remove,
    warmOne,

    warm() {
      while (warmOne()) {}
    },
  };
}
