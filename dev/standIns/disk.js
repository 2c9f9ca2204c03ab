/**
 * A phone's storage, in memory, shared by SQLite and the file stand-in. A file
 * is `{ bytes, size }`; a folder is an empty file whose path ends in a slash.
 * `beforeChange({ kind, path, offset, length })` may throw to play a fault.
 */
export function createDisk({ files = new Map(), beforeChange }) {
  return {
    files,
    size: path => files.get(path)?.size ?? null,

    /** A view of what there is of that range. */
    read(path, offset = 0, length = Infinity) {
      const { bytes, size } = files.get(path);
      return bytes.subarray(
        Math.min(offset, size),
        Math.min(offset + length, size),
      );
    },

    write(path, offset, bytes) {
      beforeChange({ kind: 'write', path, offset, length: bytes.length });
      const file = files.get(path) ?? { bytes: new Uint8Array(0), size: 0 };
      const end = offset + bytes.length;
      if (end > file.bytes.length) {
        const larger = new Uint8Array(
          Math.max(end, Math.ceil(file.bytes.length * 1.5)),
        );
        larger.set(file.bytes);
        file.bytes = larger;
      }
      file.bytes.set(bytes, offset);
      file.size = Math.max(file.size, end);
      files.set(path, file);
    },

    truncate(path, size) {
      beforeChange({ kind: 'truncate', path, offset: size, length: 0 });
      files.get(path).size = Math.min(files.get(path).size, size);
    },

    remove(path) {
      beforeChange({ kind: 'remove', path, offset: 0, length: 0 });
      files.delete(path);
    },
  };
}
