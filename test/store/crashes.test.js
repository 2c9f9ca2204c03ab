import { MIGRATIONS } from '../../src/db/migrations';
import { openDatabase } from '../../src/db/open';
import { cutAtEveryWrite } from '../support/cuts';
import { createPhone, unlockedPhone } from '../support/phone';
import {
  addClient,
  addFullRecord,
  allRows,
  clientFields,
  namesFound,
  paymentFields,
} from '../support/records';

let phone;
let mara;
let cuts = 0;

beforeEach(async () => {
  phone = await unlockedPhone();
  mara = await addFullRecord(phone, 'Mara Quill');
  await addFullRecord(phone, 'Oya Tan');
  await namesFound(phone);
});

afterEach(() => phone.quit());

async function outline() {
  const rows = await allRows(phone);
  return {
    clients: rows.clients.map(
      ({ fullName, balance }) => `${fullName} ${balance}`,
    ),
    counts: Object.values(rows).map(table => table.length),
  };
}

async function expectWhollyBeforeOrAfter(act) {
  const rewind = phone.snapshot();
  const before = await outline();
  await act();
  const after = await outline();
  expect(after).not.toEqual(before);
  await phone.quit();
  rewind();

  cuts += await cutAtEveryWrite(phone, {
    act,
    async check(reportedSaved) {
      expect(await phone.query('PRAGMA integrity_check')).toEqual([
        { integrity_check: 'ok' },
      ]);
      expect(await phone.query('PRAGMA foreign_key_check')).toEqual([]);
      expect(reportedSaved ? [after] : [before, after]).toContainEqual(
        await outline(),
      );
      const { clients, attachments } = await allRows(phone);
      expect((await namesFound(phone)).sort()).toEqual(
        clients.map(({ fullName }) => fullName).sort(),
      );
      expect(phone.filesIn(/attachments/)).toHaveLength(attachments.length);
    },
  });
}

test('a new client, cut at every write', () =>
  expectWhollyBeforeOrAfter(() => addClient(phone, 'Ivo Pratt')));

test('a payment, cut at every write', () =>
  expectWhollyBeforeOrAfter(() =>
    phone.practice.payments.add(mara.session.id, paymentFields(3000)),
  ));

test('a cascade delete, cut at every write', () =>
  expectWhollyBeforeOrAfter(() =>
    phone.practice.clients.remove(mara.client.id),
  ));

test('an import, cut at every write', () => {
  const clients = Array.from({ length: 250 }, (_, i) =>
    clientFields({ fullName: `Client ${i}` }),
  );
  return expectWhollyBeforeOrAfter(() => phone.practice.importer.add(clients));
});

test('a later migration, cut at every write', async () => {
  const [path] = phone.filesIn(/records\.db$/);
  const key = [...phone.stored].find(([name]) => name.endsWith('.key'))[1];
  const next = [
    'ALTER TABLE clients ADD COLUMN pronouns TEXT',
    "UPDATE clients SET pronouns = 'they'",
  ];
  cuts += await cutAtEveryWrite(phone, {
    prepare() {},
    relaunch() {},
    act: async () =>
      (
        await openDatabase(phone.device.sql, path, key, [...MIGRATIONS, next])
      ).close(),
    async check(reportedDone) {
      const [{ user_version: version }] = await phone.query(
        'PRAGMA user_version',
      );
      const pronouns = (await allRows(phone)).clients.map(
        client => client.pronouns,
      );
      const after = [MIGRATIONS.length + 1, 'they', 'they'];
      const before = [MIGRATIONS.length, undefined, undefined];
      expect(reportedDone ? [after] : [before, after]).toContainEqual([
        version,
        ...pronouns,
      ]);
    },
  });
});

test('the first launch and its migration, cut at every write', async () => {
  await phone.quit();
  phone = await createPhone();
  phone.quit = () => {};
  cuts += await cutAtEveryWrite(phone, {
    prepare() {},
    act: phone.launch,
    async check() {
      expect(phone.status).toBe('open');
      await addClient(phone, 'Mara Quill');
      expect(await namesFound(phone)).toEqual(['Mara Quill']);
    },
  });
});

test('that makes at least 200 cuts', () => {
  expect(cuts).toBeGreaterThanOrEqual(200);
});
