import { unlockedPhone } from '../support/phone';
import { addClient, addFullRecord, namesFound } from '../support/records';

let phone;
let database;
let keyNames;

beforeEach(async () => {
  phone = await unlockedPhone();
  await addFullRecord(phone, 'Mara Quill');
  await phone.quit();
  [database] = phone.filesIn(/records\.db$/);
  keyNames = [...phone.stored.keys()].filter(name => name.startsWith('key:'));
});
afterEach(() => phone.quit());

const contents = () => ({
  ...Object.fromEntries(
    phone
      .filesIn(/^data/)
      .map(path => [
        path,
        Buffer.from(phone.disk.read(path)).toString('base64'),
      ]),
  ),
  ...Object.fromEntries(
    [...phone.stored].filter(([name]) => name.startsWith('key:')),
  ),
});

const TROUBLES = [
  [
    'a missing key',
    'keyMissing',
    () => keyNames.forEach(name => phone.stored.delete(name)),
  ],
  [
    'a failing keystore',
    'keystoreFailed',
    () => (phone.faults.keystoreFails = true),
  ],
  [
    'a damaged file',
    'databaseDamaged',
    () => phone.disk.read(database, 0, 200).fill(7),
  ],
  [
    'an emptied file',
    'databaseDamaged',
    () => phone.disk.truncate(database, 0),
  ],
  ['a vanished file', 'databaseDamaged', () => phone.disk.remove(database)],
  [
    'a newer database',
    'databaseNewer',
    () => phone.query('PRAGMA user_version = 99'),
  ],
];

test.each(TROUBLES)(
  '%s is named, and a fresh start overwrites nothing',
  async (_, problem, cause) => {
    await cause();
    const before = contents();
    await phone.launch();
    await phone.gate.unlock();
    expect(phone).toMatchObject({ status: 'trouble', problem });
    expect(contents()).toEqual(before);

    phone.faults.keystoreFails = false;
    await phone.gate.unlock({ freshStart: true });
    await addClient(phone, 'Oya Tan');
    await phone.restart();
    expect(await namesFound(phone)).toEqual(['Oya Tan']);
    expect(contents()).toMatchObject(before);
  },
);

test('trying again works once the keystore does', async () => {
  phone.faults.keystoreFails = true;
  await phone.launch();
  phone.faults.keystoreFails = false;
  await phone.gate.unlock();
  expect(await namesFound(phone)).toEqual(['Mara Quill']);
});

test.each([{ promptAnswer: 'cancelled' }, { keystoreCancels: true }])(
  'a cancel only stays locked: %o',
  async faults => {
    Object.assign(phone.faults, faults);
    await phone.launch();
    expect(phone).toMatchObject({ status: 'locked', problem: null });
  },
);

test('one lost copy of the key is made again from the other', async () => {
  const before = contents();
  phone.stored.delete(keyNames[0]);
  await phone.launch();
  expect(await namesFound(phone)).toEqual(['Mara Quill']);
  expect(phone.stored.get(keyNames[0])).toBe(before[keyNames[0]]);
});

test('removing and adding the screen lock loses nothing', async () => {
  phone.faults.noScreenLock = true;
  await phone.launch();
  expect(phone.status).toBe('noScreenLock');
  await phone.setActive(false);
  phone.faults.noScreenLock = false;
  await phone.setActive(true);
  expect(await namesFound(phone)).toEqual(['Mara Quill']);
});

test('a key left by an earlier install does no harm', async () => {
  phone.disk.files.clear();
  const before = contents();
  await phone.launch();
  expect(await namesFound(phone)).toEqual([]);
  expect(contents()).toMatchObject(before);
});
