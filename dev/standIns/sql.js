// The Device's `sql`: real SQLite, compiled to WebAssembly, writing SQLCipher 4
// files to a disk from disk.js.

/** Takes wa-sqlite's pieces, and gives a function that makes a driver for a disk. */
export function createSqlEngine({ SQLite, FacadeVFS, module }) {
  const sqlite = SQLite.Factory(module);
  const disks = new Map();
  const open = new Map();
  let lastDisk = 0;

  // SQLite sees each disk as a numbered top folder.
  function locate(name) {
    const [, number, path] = /(\d+)\/(.*)/.exec(name);
    return { disk: disks.get(Number(number)), path };
  }

  function attempt(change) {
    try {
      change();
      return SQLite.SQLITE_OK;
    } catch (error) {
      return error.code === 'storageFull'
        ? SQLite.SQLITE_FULL
        : SQLite.SQLITE_IOERR;
    }
  }

  class DiskVfs extends FacadeVFS {
    mxPathname = 256;

    jOpen(name, id, flags, outFlags) {
      const { disk, path } = locate(name);
      open.set(id, { disk, path });
      outFlags.setInt32(0, flags, true);
      return attempt(
        () => disk.size(path) ?? disk.write(path, 0, new Uint8Array(0)),
      );
    }

    jClose(id) {
      return attempt(() => open.delete(id));
    }

    jRead(id, into, offset) {
      const { disk, path } = open.get(id);
      const bytes = disk.read(path, offset, into.byteLength);
      into.set(bytes);
      into.fill(0, bytes.length);
      return bytes.length < into.byteLength
        ? SQLite.SQLITE_IOERR_SHORT_READ
        : SQLite.SQLITE_OK;
    }

    jWrite(id, bytes, offset) {
      const { disk, path } = open.get(id);
      return attempt(() => disk.write(path, offset, bytes.subarray()));
    }

    jTruncate(id, size) {
      const { disk, path } = open.get(id);
      return attempt(() => disk.truncate(path, size));
    }

    jFileSize(id, out) {
      const { disk, path } = open.get(id);
      return attempt(() => out.setBigInt64(0, BigInt(disk.size(path)), true));
    }

    jDelete(name) {
      const { disk, path } = locate(name);
      return attempt(() => disk.remove(path));
    }

    jAccess(name, flags, out) {
      const { disk, path } = locate(name);
      return attempt(() =>
        out.setInt32(0, disk.size(path) === null ? 0 : 1, true),
      );
    }
  }

  sqlite.vfs_register(new DiskVfs('disk', module), true);
  module.ccall(
    'sqlite3mc_vfs_create',
    'number',
    ['string', 'number'],
    ['disk', 1],
  );

  async function run(db, text, params = []) {
    const rows = [];
    const statements = sqlite.statements(db, text);
    try {
      const { value: statement } = await statements.next();
      sqlite.bind_collection(statement, params);
      const names = sqlite.column_names(statement);
      while ((await sqlite.step(statement)) === SQLite.SQLITE_ROW) {
        const row = {};
        sqlite.row(statement).forEach((value, i) => (row[names[i]] = value));
        rows.push(row);
      }
    } finally {
      await statements.return();
    }
    return rows;
  }

  return ({ disk, persist }) => ({
    async open(path, key) {
      const number = ++lastDisk;
      disks.set(number, disk);
      const db = await sqlite.open_v2(`/${number}/${path}`);
      for (const pragma of [
        "cipher = 'sqlcipher'",
        'legacy = 4',
        `key = "x'${key}'"`,
      ]) {
        await run(db, `PRAGMA ${pragma}`);
      }
      return {
        async execute(text, params) {
          const rows = await run(db, text, params);
          if (sqlite.get_autocommit(db)) {
            await persist();
          }
          return rows;
        },
        async close() {
          await sqlite.close(db);
          disks.delete(number);
        },
      };
    },
  });
}
