import { Failure } from '../ports/Failure';
import { MIGRATIONS } from './migrations';
import { createQueue } from './queue';

const PRAGMAS = [
  'foreign_keys = ON',
  // EXTRA also syncs the journal's removal, which is the moment of commit.
  'synchronous = EXTRA',
  'fullfsync = ON',
  'secure_delete = ON',
  // SQLCipher does not encrypt temporary files.
  'temp_store = MEMORY',
  'cache_size = -16384',
];

/** Opens the encrypted file, brings it up to date and returns its queue. */
export async function openDatabase(driver, path, key, migrations = MIGRATIONS) {
  if (!/^[0-9a-f]{64}$/.test(key)) {
    throw new Failure('keyMissing');
  }
  const db = createQueue(await driver.open(path, key));
  try {
    const version = await db.read(async sql => {
      for (const pragma of PRAGMAS) {
        await sql.run(`PRAGMA ${pragma}`);
      }
      return (await sql.one('PRAGMA user_version')).user_version;
    });
    if (version > migrations.length) {
      throw new Failure('databaseNewer');
    }
    for (let done = version; done < migrations.length; done++) {
      await db.write(async sql => {
        for (const statement of migrations[done]) {
          await sql.run(statement);
        }
        await sql.run(`PRAGMA user_version = ${done + 1}`);
      });
    }
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
