import { MAX_ATTACHMENT_BYTES } from '../../src/rules/attachment';
import { CHUNK_BYTES } from '../../src/services/sealing';
import { cutAtEveryWrite } from '../support/cuts';
import { unlockedPhone } from '../support/phone';
import {
  addClient,
  addSession,
  attach,
  attachmentBytes,
  sameBytes,
  someBytes,
} from '../support/records';

let phone, sessionId;

beforeEach(async () => {
  phone = await unlockedPhone();
  sessionId = (
    await addSession(phone, (await addClient(phone, 'Mara Quill')).id)
  ).id;
});
afterEach(() => phone.quit());

const listed = async () =>
  (await phone.practice.diary.session(sessionId)).attachments;
const leftBehind = () => phone.filesIn(/attachments|^cache/);

test.each([1, CHUNK_BYTES, CHUNK_BYTES + 1, MAX_ATTACHMENT_BYTES])(
  '%d bytes come back the same, a chunk at a time',
  async size => {
    const bytes = someBytes(size);
    const reads = jest.spyOn(phone.device.files, 'read');
    const id = await attach(phone, sessionId, { bytes });
    expect(phone.filesIn(/^cache/)).toEqual([]);
    await phone.restart();
    expect(sameBytes(await attachmentBytes(phone, id), bytes)).toBe(true);
    expect(
      Math.max(...reads.mock.calls.map(([, , length]) => length)),
    ).toBeLessThanOrEqual(CHUNK_BYTES + 16);
  },
);

test.each([
  ['tooLarge', MAX_ATTACHMENT_BYTES + 1],
  ['fileEmpty', 0],
])('%s is refused and leaves nothing', async (code, size) => {
  await expect(
    attach(phone, sessionId, { bytes: new Uint8Array(size) }),
  ).rejects.toMatchObject({ code });
  expect(leftBehind()).toEqual([]);
});

test('the twenty-first is refused before the picker opens', async () => {
  for (let i = 0; i < 20; i++) {
    await attach(phone, sessionId, { bytes: someBytes(4) });
  }
  await expect(
    attach(phone, sessionId, { bytes: someBytes(4) }),
  ).rejects.toMatchObject({ code: 'tooManyAttachments' });
  expect(phone.picks).toHaveLength(1);
  await phone.practice.attachments.remove((await listed())[0].id);
  expect(leftBehind()).toHaveLength(19);
});

test.each([
  ['../../records.db', '../../records.db', 'db'],
  ['🙂 scan.PDF', '🙂 scan.PDF', 'pdf'],
  ['letter.docx', 'letter.docx', 'docx'],
  ['x'.repeat(255), 'x'.repeat(255), 'bin'],
  [null, 'Unnamed file', 'bin'],
])('the name %s stays text', async (name, fileName, extension) => {
  await phone.practice.attachments.open(
    await attach(phone, sessionId, { name, bytes: Buffer.from('plain words') }),
  );
  expect(await listed()).toMatchObject([{ fileName, kind: 'file' }]);
  expect(phone.viewed[0].path).toMatch(
    new RegExp(`^cache/views/\\w+/attachment\\.${extension}$`),
  );
});

test('a converted photo is known by its bytes', async () => {
  await attach(phone, sessionId, {
    name: 'IMG_1.heic',
    mimeType: 'image/heic',
    bytes: Buffer.from('ffd8ffe000104a464946', 'hex'),
  });
  expect(await listed()).toMatchObject([
    { kind: 'image', mimeType: 'image/jpeg' },
  ]);
});

test.each([
  ['closing the viewer', () => phone.viewed[0].onClose()],
  ['a lock', () => phone.gate.lock()],
  ['the launch after a kill', () => phone.kill().then(phone.launch)],
])('the viewer’s copy goes at %s', async (_, end) => {
  await phone.practice.attachments.open(
    await attach(phone, sessionId, { bytes: Buffer.from('Dear doctor') }),
  );
  expect(phone.diskHolds('Dear doctor')).toBe(true);
  await end();
  expect(phone.diskHolds('Dear doctor')).toBe(false);
});

test.each([
  ['a flipped bit', path => (phone.disk.read(path)[CHUNK_BYTES + 40] ^= 1)],
  ['a lost end', path => phone.disk.truncate(path, CHUNK_BYTES + 16)],
  ['a missing file', path => phone.disk.remove(path)],
])('%s is called damage, and nothing is shown', async (_, damage) => {
  const id = await attach(phone, sessionId, {
    bytes: someBytes(2 * CHUNK_BYTES),
  });
  damage(leftBehind()[0]);
  await expect(phone.practice.attachments.open(id)).rejects.toMatchObject({
    code: 'fileDamaged',
  });
  expect([...phone.viewed, ...phone.filesIn(/^cache/)]).toEqual([]);
});

test.each(['storageFull', 'cancelled'])(
  '%s in mid-attach leaves nothing',
  async code => {
    const controller = new AbortController();
    const interrupt = () =>
      code === 'cancelled'
        ? controller.abort()
        : (phone.faults.storageFull = true);
    const options = {
      signal: controller.signal,
      onProgress: ({ done }) => done > 0 && interrupt(),
    };
    await expect(
      attach(phone, sessionId, { bytes: someBytes(3 * CHUNK_BYTES) }, options),
    ).rejects.toMatchObject({ code });
    expect([...(await listed()), ...leftBehind()]).toEqual([]);
  },
);

test('a crash at any write leaves a row and its file, or neither', async () => {
  const bytes = someBytes(2 * CHUNK_BYTES + 5);
  const cuts = await cutAtEveryWrite(phone, {
    act: () => attach(phone, sessionId, { bytes }),
    async check(reportedSaved) {
      await phone.restart();
      const rows = await listed();
      expect([rows.length, leftBehind().length]).toEqual(
        reportedSaved ? [1, 1] : [0, 0],
      );
    },
  });
  expect(cuts).toBeGreaterThan(15);
});

test('a viewer that never answers holds up no lock', async () => {
  const id = await attach(phone, sessionId, {
    bytes: Buffer.from('Dear doctor'),
  });
  await new Promise(resolve => {
    phone.device.viewer.open = () => new Promise(resolve);
    phone.practice.attachments.open(id);
  });
  await phone.gate.lock();
  expect(phone.diskHolds('Dear doctor')).toBe(false);
});

test('a pick lost with a killed app is owned up to, once', async () => {
  attach(phone, sessionId, new Promise(() => {}));
  await listed();
  await phone.kill();
  const { attachments } = await phone.launch();
  await expect(Promise.all(attachments.resume())).rejects.toMatchObject({
    code: 'pickLost',
  });
  expect(attachments.resume()).toEqual([]);
});

describe('a lock', () => {
  const bytes = someBytes(3 * CHUNK_BYTES);

  async function expectAttachedAfterUnlock(attaching, beforeResume) {
    const ended = expect(attaching).rejects.toThrow(/locked|cancelled/);
    await phone.gate.unlock();
    await beforeResume?.();
    const [id] = await Promise.all(phone.practice.attachments.resume());
    await ended;
    expect(leftBehind()).toHaveLength(1);
    expect(sameBytes(await attachmentBytes(phone, id), bytes)).toBe(true);
  }

  test.each(['before', 'after'])(
    'with the picker open, which returns %s the unlock',
    async when => {
      let comeBack;
      const attaching = attach(
        phone,
        sessionId,
        new Promise(resolve => (comeBack = () => resolve({ bytes }))),
      );
      await listed();
      await phone.gate.lock();
      if (when === 'before') {
        comeBack();
      }
      await expectAttachedAfterUnlock(attaching, comeBack);
    },
  );

  test('in mid-attach', async () => {
    const attaching = attach(
      phone,
      sessionId,
      { bytes },
      { onProgress: ({ done }) => done > CHUNK_BYTES && phone.gate.lock() },
    );
    await Promise.allSettled([attaching]);
    await expectAttachedAfterUnlock(attaching);
  });
});
