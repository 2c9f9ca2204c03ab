import nodeCrypto from 'node:crypto';
import { createCrypto } from '../../phone/crypto';
import { createDropbox } from '../../phone/dropbox';
import { createFakeDropbox } from '../phone/fakeDropbox';
import { PIN, connectedPhone, restore } from '../support/backups';
import { createMemoryBackupStore } from '../support/memoryBackupStore';
import {
  addFullRecord,
  attachmentBytes,
  sameBytes,
  someBytes,
} from '../support/records';

const BYTES = someBytes(9_000_000);
let store, faults, fake, drive, pauses;

const STORES = {
  memory() {
    store = createMemoryBackupStore();
    faults = store.faults;
  },
  Dropbox() {
    fake = createFakeDropbox();
    faults = fake.faults;
    pauses = [];
    const schedule = (work, ms) => pauses.push(ms) && setTimeout(work, 1);
    store = createDropbox({
      appKey: 'key',
      appAuth: fake.appAuth,
      fetch: fake.fetch,
      crypto: createCrypto(nodeCrypto),
      schedule,
    });
  },
};

async function openStore(name) {
  STORES[name]();
  drive = store.open(await store.signIn());
}

const upload = (name, { bytes = BYTES, midway, signal } = {}) =>
  drive.upload(
    name,
    {
      size: bytes.length,
      async writeTo(sink) {
        await sink(bytes.subarray(0, 108));
        midway?.();
        await sink(bytes.subarray(108));
      },
    },
    { signal },
  );

const names = async options =>
  (await drive.list(options)).map(({ name }) => name);
const expectFailure = (work, code) =>
  expect(work).rejects.toMatchObject({ code });

describe.each(Object.keys(STORES))('the contract, on %s', name => {
  beforeEach(() => openStore(name));

  test('uploads, lists, downloads a range and deletes', async () => {
    await upload('Zoë');
    const [file] = await drive.list();
    expect(file).toEqual({
      id: expect.any(String),
      name: 'Zoë',
      sizeBytes: BYTES.length,
    });
    expect(
      sameBytes(
        await drive.download(file.id, { offset: 4_194_000, length: 999 }),
        BYTES.subarray(4_194_000, 4_194_999),
      ),
    ).toBe(true);
    await drive.delete(file.id);
    await drive.delete(file.id);
    await expectFailure(
      drive.download(file.id, { offset: 0, length: 1 }),
      'backupGone',
    );
  });

  test('lists past one page', async () => {
    for (const letter of 'abcde') {
      await upload(letter, { bytes: someBytes(200) });
    }
    expect(await names()).toEqual([...'abcde']);
  });

  test('an interrupted upload is only among the unfinished', async () => {
    faults.uploadInterrupted = true;
    await expectFailure(upload('a'), 'driveFailed');
    expect([await names(), await names({ unfinished: true })]).toEqual([
      [],
      [expect.stringMatching(/^a/)],
    ]);
  });

  test('a cancelled upload is not listed', async () => {
    const controller = new AbortController();
    await expectFailure(
      upload('a', {
        signal: controller.signal,
        midway: () => controller.abort(),
      }),
      'cancelled',
    );
    expect(await names()).toEqual([]);
  });

  test.each([
    ['driveFull', 'driveFull'],
    ['tokenExpired', 'driveSignedOut'],
  ])('%s', (fault, code) => {
    faults[fault] = true;
    return expectFailure(upload('a'), code);
  });

  test('carries a practice to a new phone', async () => {
    const [old, fresh] = [
      await connectedPhone(store, { pin: PIN }),
      await connectedPhone(store),
    ];
    const { attachmentId } = await addFullRecord(old, 'Mara Quill', {
      bytes: BYTES,
    });
    await old.practice.backup.backUp();
    await restore(fresh);
    expect(sameBytes(await attachmentBytes(fresh, attachmentId), BYTES)).toBe(
      true,
    );
    await Promise.all([old.quit(), fresh.quit()]);
  });
});

describe('the Dropbox client', () => {
  beforeEach(() => openStore('Dropbox'));

  test.each(
    [
      'files/upload_session/start',
      'files/upload_session/append_v2',
      'files/upload_session/finish',
      'files/move_v2',
    ].flatMap(route =>
      ['lost', 'hang', 'expire', 503].map(trouble => [route, trouble]),
    ),
  )('gets past %s: %s', async (route, trouble) => {
    fake.trouble[route] = [trouble];
    await upload('a');
    expect([...fake.files.keys(), ...fake.trouble[route]]).toEqual(['/a']);
    expect(sameBytes(fake.files.get('/a').bytes, BYTES)).toBe(true);
  });

  test('waits as long as it is told, and fetches a cut download again', async () => {
    await upload('a');
    fake.trouble['files/download'] = [429, 'short'];
    expect(
      await drive.download('id:0', { offset: 0, length: 50 }),
    ).toHaveLength(50);
    expect(pauses).toContain(7000);
  });

  test.each([
    [500, 4],
    [400, 1],
  ])('gives up on status %d after %d tries', async (status, tries) => {
    fake.trouble['files/list_folder'] = Array(9).fill(status);
    await expectFailure(drive.list(), 'driveFailed');
    expect(fake.calls).toHaveLength(tries);
  });

  test.each([
    ['garbles', 'driveFailed'],
    ['fillsUp', 'driveFull'],
  ])('lists nothing when the drive %s', async (fault, code) => {
    faults[fault] = true;
    await expectFailure(upload('a'), code);
    expect(await names()).toEqual([]);
  });

  test('signing out ends the grant', async () => {
    await drive.signOut();
    await expectFailure(drive.list(), 'driveSignedOut');
  });

  test.each([
    { code: 'access_denied' },
    { message: 'User cancelled flow' },
    { message: '(org.openid.appauth.general error -3.)' },
  ])('an abandoned sign-in is no error: %o', async error => {
    faults.signIn = error;
    expect(await store.signIn()).toBeNull();
  });
});
