const PLENTY = 64 * 2 ** 30;

/** The Device's `files`, on a disk from disk.js. `persist` follows each change. */
export function createFiles({ disk, faults, persist }) {
  const within = folder =>
    [...disk.files.keys()].filter(path => path.startsWith(`${folder}/`));

  return {
    size: async path => disk.size(path),
    read: async (path, offset, length) =>
      disk.read(path, offset, length).slice(),
    freeSpace: async () => (faults.storageFull ? 0 : PLENTY),

    async append(path, bytes) {
      if (!disk.files.has(path.replace(/[^/]+$/, ''))) {
        throw new Error('The folder does not exist');
      }
      disk.write(path, disk.size(path) ?? 0, bytes);
      await persist();
    },

    async makeFolder(path) {
      if (!disk.files.has(`${path}/`)) {
        disk.write(`${path}/`, 0, new Uint8Array(0));
        await persist();
      }
    },

    async list(folder) {
      const names = within(folder).map(
        path => path.slice(folder.length + 1).split('/')[0],
      );
      return [...new Set(names)].filter(Boolean);
    },

    async remove(path) {
      [path, ...within(path)]
        .filter(other => disk.files.has(other))
        .forEach(disk.remove);
      await persist();
    },
  };
}
