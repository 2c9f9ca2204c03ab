import { Failure } from '../../src/ports/Failure';
import { CHUNK_BYTES } from '../../src/services/sealing';
import { PIN, connectedPhone } from '../support/backups';
import { cutAtEveryWrite } from '../support/cuts';
import { createMemoryBackupStore } from '../support/memoryBackupStore';
import { openArchive } from '../support/archive';
import {
  addFullRecord,
  allRows,
  attachmentBytes,
  sameBytes,
  someBytes,
} from '../support/records';

let store, phone, unlocked, backedUp, current;

beforeEach(async () => {
  store = createMemoryBackupStore();
  phone = await connectedPhone(store, { pin: PIN });
  const { backup, clients } = phone.practice;
  backedUp = await addFullRecord(phone, 'Mara Quill', {
    bytes: someBytes(5 * CHUNK_BYTES),
  });
  backedUp.rows = await allRows(phone);
  await backup.backUp();
  await clients.remove(backedUp.client.id);
  current = await addFullRecord(phone, 'Oya Tan', {
    bytes: someBytes(CHUNK_BYTES + 1),
  });
  current.rows = await allRows(phone);
  unlocked = await backup.unlock((await backup.list())[0], { pin: PIN });
});
afterEach(() => phone.quit());

async function expectWholly({ rows, attachmentId, bytes }) {
  await phone.restart();
  expect(await allRows(phone)).toEqual(rows);
  expect(sameBytes(await attachmentBytes(phone, attachmentId), bytes)).toBe(
    true,
  );
  expect(phone.filesIn(/attachments/)).toHaveLength(1);
}

const INTERRUPTIONS = {
  failure() {
    throw new Failure('driveFailed');
  },
  cancel: controller => controller.abort(),
  lock() {
    phone.gate.lock();
  },
};

/** Interrupts `act` at its first call to the drive, then its second… until it gets through. */
async function atEveryCall(kind, act, check) {
  for (let step = 0; ; step++) {
    const controller = new AbortController();
    let calls = 0;
    store.faults.beforeCall = () =>
      calls++ === step && INTERRUPTIONS[kind](controller);
    const [{ status }] = await Promise.allSettled([
      act({ signal: controller.signal }),
    ]);
    store.faults.beforeCall = null;
    await check(status === 'fulfilled');
    if (status === 'fulfilled') {
      return step;
    }
  }
}

describe.each(Object.keys(INTERRUPTIONS))('a %s at every step', kind => {
  test('of a backup changes nothing here, and lists only whole archives', async () => {
    const steps = await atEveryCall(
      kind,
      controls => phone.practice.backup.backUp(controls),
      async done => {
        await expectWholly(current);
        const listed = await phone.practice.backup.list();
        expect(listed).toHaveLength(done ? 2 : 1);
        expect(
          openArchive(store.files.get(listed[0].remoteId).bytes, PIN).verifies,
        ).toBe(true);
      },
    );
    expect(steps).toBeGreaterThan(5);
  });

  test('of a restore leaves wholly old or wholly new data', async () => {
    const steps = await atEveryCall(
      kind,
      controls => phone.practice.backup.restore(unlocked, controls),
      done => expectWholly(done ? backedUp : current),
    );
    expect(steps).toBeGreaterThan(1);
  });
});

test.each([
  [
    'restore',
    () => phone.practice.backup.restore(unlocked),
    done => expectWholly(done ? backedUp : current),
  ],
  ['backup', () => phone.practice.backup.backUp(), () => expectWholly(current)],
])('a crash at every write of a %s', async (_, act, check) => {
  expect(await cutAtEveryWrite(phone, { act, check })).toBeGreaterThan(8);
});

test('a phone with no room refuses before downloading', async () => {
  phone.faults.storageFull = true;
  store.faults.beforeCall = INTERRUPTIONS.failure;
  await expect(phone.practice.backup.restore(unlocked)).rejects.toMatchObject({
    code: 'storageFull',
  });
});
