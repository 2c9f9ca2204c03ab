import { codeInGroups } from '../../src/rules/backup';
import { CHUNK_BYTES } from '../../src/services/sealing';
import { PIN, connectedPhone, restore } from '../support/backups';
import { createMemoryBackupStore } from '../support/memoryBackupStore';
import {
  addClient,
  addFullRecord,
  allRows,
  attachmentBytes,
  namesFound,
  sameBytes,
  someBytes,
} from '../support/records';

const DAY = 24 * 60 * 60 * 1000;
let store, phone, other, mara;

beforeEach(async () => {
  store = createMemoryBackupStore();
  phone = await connectedPhone(store, { pin: PIN });
  other = await connectedPhone(store);
  mara = await addFullRecord(phone, 'Mara Quill', {
    bytes: someBytes(2 * CHUNK_BYTES + 7),
  });
});
afterEach(() => Promise.all([phone.quit(), other.quit()]));

const backUp = (on = phone, controls = {}) =>
  on.practice.backup.backUp(controls);
const sequences = async () =>
  (await phone.practice.backup.list())
    .filter(({ own }) => own)
    .map(({ sequence }) => sequence);

test('a new phone gets every row, byte, balance and preference', async () => {
  await phone.practice.settings.save({ currency: 'EUR', lockTimeoutMin: 2 });
  await backUp();
  await addClient(other, 'Replaced');
  await restore(other);
  expect(await allRows(other)).toEqual(await allRows(phone));
  expect(
    sameBytes(await attachmentBytes(other, mara.attachmentId), mara.bytes),
  ).toBe(true);
  expect((await other.practice.search.find('')).clients).toMatchObject([
    { fullName: 'Mara Quill', balance: 3000 },
  ]);
  expect(other.practice.settings.current()).toEqual(
    phone.practice.settings.current(),
  );
  const [{ bytes }] = store.files.values();
  expect(await other.practice.backup.status()).toMatchObject({
    connected: true,
    hasPin: true,
    lastBackupBytes: bytes.length,
  });
  expect(Buffer.from(bytes).includes('Quill')).toBe(false);
});

test('a wrong PIN is refused from the header alone', async () => {
  await backUp();
  const download = jest.spyOn(store.open(), 'download');
  await expect(restore(other, { pin: '000000' })).rejects.toMatchObject({
    code: 'pinIncorrect',
  });
  expect(download.mock.calls.map(([, { length }]) => length)).toEqual([108]);
});

test('the recovery code is asked for only on a phone that does not know it, and outlives a PIN change', async () => {
  const { backup } = phone.practice;
  const recoveryCode = backup.newRecoveryCode();
  await backup.protect({ recoveryCode });
  await backup.protect({ pin: PIN });
  await backUp();
  const stranger = codeInGroups(backup.newRecoveryCode()).join('');
  await restore(phone);
  await expect(restore(other)).rejects.toMatchObject({ code: 'codeNeeded' });
  await expect(restore(other, { code: stranger })).rejects.toMatchObject({
    code: 'codeIncorrect',
  });
  await restore(other, {
    code: codeInGroups(recoveryCode).join(' ').toLowerCase(),
  });
  expect(await other.practice.backup.revealCode()).toBe(recoveryCode);
  other.faults.promptAnswer = 'cancelled';
  expect(await other.practice.backup.revealCode()).toBeNull();
});

test('restoring an older backup does not bring back its PIN', async () => {
  await backUp();
  await phone.practice.backup.protect({ pin: '246802' });
  await restore(phone, { pin: PIN });
  await backUp();
  await expect(restore(other, { pin: PIN })).rejects.toMatchObject({
    code: 'pinIncorrect',
  });
  await restore(other, { pin: '246802' });
  expect(await namesFound(other)).toEqual(['Mara Quill']);
});

test('six backups leave the last five, whatever the clock says', async () => {
  for (let i = 0; i < 6; i++) {
    await backUp();
    phone.skipTime({ wall: -400 * DAY });
  }
  expect(await sequences()).toEqual([6, 5, 4, 3, 2]);
});

test('an empty new phone deletes none of the practice’s backups', async () => {
  await backUp();
  await other.practice.backup.protect({ pin: PIN });
  for (let i = 0; i < 6; i++) {
    await backUp(other);
  }
  expect([await sequences(), store.files.size]).toEqual([[1], 6]);
});

test('a partial upload is never listed, and is cleared later', async () => {
  store.faults.uploadInterrupted = true;
  await expect(backUp()).rejects.toMatchObject({ code: 'driveFailed' });
  expect([await sequences(), store.files.size]).toEqual([[], 1]);
  store.faults.uploadInterrupted = false;
  await backUp();
  expect([await sequences(), store.files.size]).toEqual([[1], 1]);
});

test('a damaged attachment is named, the rest is saved, and older backups are kept', async () => {
  const [path] = phone.filesIn(/attachments/);
  const oya = await addFullRecord(phone, 'Oya Tan');
  for (let i = 0; i < 5; i++) {
    await backUp();
  }
  phone.disk.read(path)[CHUNK_BYTES + 99] ^= 1;
  expect((await backUp()).damaged).toMatchObject([
    { fileName: 'Letter.pdf', fullName: 'Mara Quill' },
  ]);
  expect(await sequences()).toHaveLength(6);
  await restore(other);
  expect((await allRows(other)).attachments).toMatchObject([
    { id: oya.attachmentId },
  ]);
  expect(await namesFound(other)).toEqual(['Mara Quill', 'Oya Tan']);
});

test('a client deleted during a backup is whole in it, and their file goes afterwards', async () => {
  let deleting;
  await backUp(phone, {
    onProgress: () =>
      (deleting ??= phone.practice.clients.remove(mara.client.id)),
  });
  await deleting;
  expect(phone.filesIn(/attachments/)).toEqual([]);
  await restore(other);
  expect(
    sameBytes(await attachmentBytes(other, mara.attachmentId), mara.bytes),
  ).toBe(true);
});

test('the screen stays on for just as long as a backup runs', async () => {
  const awake = new Set();
  await backUp(phone, { onProgress: () => awake.add(phone.awake) });
  expect([...awake, phone.awake]).toEqual([true, false]);
});

test('the reminder comes only for changes over 14 days old', async () => {
  const overdueAfter = async days => {
    phone.skipTime({ wall: days * DAY });
    return (await phone.practice.backup.status()).overdue;
  };
  await backUp();
  expect(await overdueAfter(30)).toBe(false);
  await addClient(phone, 'Oya Tan');
  expect([await overdueAfter(13), await overdueAfter(2)]).toEqual([
    false,
    true,
  ]);
  await backUp();
  expect(await overdueAfter(0)).toBe(false);
});
