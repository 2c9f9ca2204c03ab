import { openDB } from 'idb';
import { createDisk } from '../standIns/disk';

const BLOCK_BYTES = 32 * 1024;

/** A disk that survives a reload: `persist` writes what changed to IndexedDB, atomically. */
export async function openStoredDisk(name, beforeChange) {
  const store = await openDB(name, 1, {
    upgrade(db) {
      db.createObjectStore('sizes', { keyPath: 'path' });
      db.createObjectStore('blocks', { keyPath: ['path', 'offset'] });
    },
  });
  const files = new Map(
    (await store.getAll('sizes')).map(({ path, size }) => [
      path,
      { size, bytes: new Uint8Array(size) },
    ]),
  );
  for (const { path, offset, bytes } of await store.getAll('blocks')) {
    const file = files.get(path);
    file.bytes.set(bytes.subarray(0, file.size - offset), offset);
  }

  const changed = new Map();
  const disk = createDisk({
    files,
    beforeChange(change) {
      beforeChange?.(change);
      const { path, offset, length } = change;
      const offsets = changed.get(path) ?? new Set();
      for (
        let at = offset - (offset % BLOCK_BYTES);
        at < offset + length;
        at += BLOCK_BYTES
      ) {
        offsets.add(at);
      }
      changed.set(path, offsets);
    },
  });

  async function persist() {
    if (changed.size === 0) {
      return;
    }
    const transaction = store.transaction(['sizes', 'blocks'], 'readwrite');
    const [sizes, blocks] = ['sizes', 'blocks'].map(part =>
      transaction.objectStore(part),
    );
    for (const [path, offsets] of changed) {
      const size = disk.size(path);
      blocks.delete(IDBKeyRange.bound([path, size ?? 0], [path, Infinity]));
      if (size === null) {
        sizes.delete(path);
      } else {
        sizes.put({ path, size });
        [...offsets]
          .filter(offset => offset < size)
          .forEach(offset =>
            blocks.put({
              path,
              offset,
              bytes: disk.read(path, offset, BLOCK_BYTES).slice(),
            }),
          );
      }
    }
    changed.clear();
    await transaction.done;
  }

  return { disk, persist };
}
