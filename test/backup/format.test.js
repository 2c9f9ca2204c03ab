import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { CHUNK_BYTES } from '../../src/services/sealing';
import { openArchive } from '../support/archive';
import { PIN, connectedPhone, restore } from '../support/backups';
import { createMemoryBackupStore } from '../support/memoryBackupStore';
import {
  addFullRecord,
  allRows,
  sameBytes,
  someBytes,
} from '../support/records';

const recoveryCode = '00112233445566778899aabbccddeeff';
let phone, mara, file, original, archive, sibling, before;

beforeAll(async () => {
  const store = createMemoryBackupStore();
  phone = await connectedPhone(store, { pin: PIN, recoveryCode });
  mara = await addFullRecord(phone, 'Mara Quill', {
    bytes: someBytes(3 * CHUNK_BYTES),
  });
  await phone.practice.backup.backUp();
  await phone.practice.backup.backUp();
  [sibling, archive] = [...store.files.values()].map(({ bytes }) =>
    openArchive(bytes, PIN, recoveryCode),
  );
  file = [...store.files.values()].pop();
  original = Buffer.from(file.bytes);
  await addFullRecord(phone, 'Oya Tan');
  before = [await allRows(phone), phone.filesIn(/attachments/)];
});
afterAll(() => phone.quit());

async function expectRefused(bytes, code) {
  file.bytes = new Uint8Array(bytes);
  await expect(restore(phone)).rejects.toMatchObject({ code });
  expect([await allRows(phone), phone.filesIn(/attachments/)]).toEqual(before);
}

test('an independent decryptor reads it', () => {
  expect(archive.verifies).toBe(true);
  expect(archive.records.map(({ type }) => type).join('')).toBe('12222344456');
  expect(JSON.parse(archive.records[1].body)).toMatchObject({
    table: 'clients',
    rows: [{ fullName: 'Mara Quill' }],
  });
  expect(
    sameBytes(
      Buffer.concat(
        archive.records
          .filter(({ type }) => type === 4)
          .map(({ body }) => body),
      ),
      mara.bytes,
    ),
  ).toBe(true);
  expect(archive.plain.toString('latin1')).not.toMatch(
    /fileKey|driveGrant|backupPin|recoveryCode/,
  );
});

test('a newer schema asks for an update', () => {
  const bytes = Buffer.from(original);
  bytes[11] += 1;
  createHash('sha256')
    .update(bytes.subarray(0, 104))
    .digest()
    .copy(bytes, 104, 0, 4);
  return expectRefused(bytes, 'backupNewer');
});

const flipped = (at, bit) =>
  Buffer.from(original).fill(original[at] ^ (1 << (bit % 8)), at, at + 1);
const joined = segments => Buffer.concat([archive.header, ...segments]);

const TAMPERINGS = {
  truncated: n => original.subarray(0, n % original.length),
  'cut at a segment': n => joined(archive.segments.slice(0, n % 4)),
  reordered: n =>
    joined(
      archive.segments.toSpliced(
        n % 2,
        2,
        archive.segments[(n % 2) + 1],
        archive.segments[n % 2],
      ),
    ),
  spliced: n => joined(archive.segments.with(n % 4, sibling.segments[n % 4])),
  extended: n =>
    joined([
      ...archive.segments,
      archive.segments[n % 4].subarray(0, 1 + (n % 3000)),
    ]),
  'flipped in the header': n => flipped(n % 108, n),
  'flipped anywhere': n => flipped(n % original.length, n),
  'given a false record length'(n) {
    const { at, body } = archive.records[n % archive.records.length];
    const plain = Buffer.from(archive.plain);
    plain.writeUInt32BE(
      [body.length + 1 + (n % 9), (body.length - 1) >>> 0, 2 ** 31 + n][n % 3],
      at + 1,
    );
    return archive.reseal(plain);
  },
  'missing a record'(n) {
    const { at, body } = archive.records[n % archive.records.length];
    return archive.reseal(
      Buffer.concat([
        archive.plain.subarray(0, at),
        archive.plain.subarray(at + 5 + body.length),
      ]),
    );
  },
};

test.each(Object.keys(TAMPERINGS))(
  'an archive that is %s is refused, with the data unchanged',
  kind =>
    fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat()), n =>
        expectRefused(TAMPERINGS[kind](n), 'backupDamaged'),
      ),
      { seed: 6, numRuns: 14 },
    ),
);
