import { openDatabase } from '../../db/open';
import { Failure } from '../../ports/Failure';
import { randomHex } from '../ids';

// Each database has a numbered folder and keystore entries of its own. The
// highest number is in use, so a fresh start only adds and never overwrites.
const ROOT = 'data/vaults';

const folderOf = name => `${ROOT}/${name}`;
const entriesOf = name => [`alcove.${name}.key`, `alcove.${name}.spare`];
const numberOf = name => parseInt(name, 10);

async function newestVault({ files }) {
  const names = (await files.list(ROOT)).filter(numberOf);
  return names.sort((a, b) => numberOf(b) - numberOf(a))[0] ?? null;
}

/** Makes an empty vault the one in use. Its key is safe before its folder exists. */
export async function addVault(device) {
  const number = numberOf((await newestVault(device)) ?? '0') + 1;
  const name = `${number}-${randomHex(device, 8)}`;
  const key = randomHex(device, 32);
  for (const entry of entriesOf(name)) {
    await device.keystore.write(entry, key);
    if ((await device.keystore.read(entry)) !== key) {
      throw new Failure('keystoreFailed');
    }
  }
  await device.files.makeFolder(folderOf(name));
  return name;
}

async function readKey({ keystore }, name) {
  const missing = [];
  let key = null;
  let trouble = new Failure('keyMissing');
  for (const entry of entriesOf(name)) {
    try {
      const copy = await keystore.read(entry);
      key = key ?? copy;
      if (copy === null) {
        missing.push(entry);
      }
    } catch (error) {
      if (error.code === 'cancelled') {
        throw error;
      }
      trouble = error;
    }
  }
  if (key === null) {
    throw trouble;
  }
  return { key, missing };
}

/** Opens the vault in use, making the first if there is none: `{ db, folder }`. */
export async function openVault(device) {
  const { files, keystore } = device;
  const name = (await newestVault(device)) ?? (await addVault(device));
  const folder = folderOf(name);
  const path = `${folder}/records.db`;
  const { key, missing } = await readKey(device, name);

  // SQLite would take a vanished or emptied file for a new database.
  const marker = `${folder}/opened`;
  const openedBefore = (await files.size(marker)) !== null;
  if (openedBefore && !(await files.size(path))) {
    throw new Failure('databaseDamaged');
  }
  const db = await openDatabase(device.sql, path, key);

  // Neither is needed to go on, and the next unlock tries again.
  await Promise.allSettled([
    openedBefore || files.append(marker, new Uint8Array(0)),
    ...missing.map(entry => keystore.write(entry, key)),
  ]);
  return { db, folder };
}
