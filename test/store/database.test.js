import { openDatabase } from '../../src/db/open';
import { createPhone, unlockedPhone } from '../support/phone';
import {
  addClient,
  addFullRecord,
  addSession,
  allRows,
  clientFields,
  namesFound,
  paymentFields,
} from '../support/records';

let phone;
beforeEach(async () => {
  phone = await unlockedPhone();
});
afterEach(() => phone.quit());

test('records survive a restart, and no stored byte gives them away', async () => {
  await addFullRecord(phone, 'Mara Quill', {
    bytes: Buffer.from('Dear doctor'),
  });
  await phone.restart();
  expect(await namesFound(phone, 'quil')).toEqual(['Mara Quill']);
  const secrets = [
    'Quill',
    'quill',
    '900418',
    'Slept badly',
    'Dear doctor',
    'Letter',
    'SQLite format',
  ];
  expect(secrets.filter(phone.diskHolds)).toEqual([]);
  expect(
    [...phone.stored.keys()].filter(name => name.startsWith('flag:')),
  ).toEqual(['flag:lastUnlockAt']);
});

test('it refuses to open without a full key', async () => {
  const { device, disk } = await createPhone();
  await expect(
    openDatabase(device.sql, 'data/plain.db', ''),
  ).rejects.toMatchObject({ code: 'keyMissing' });
  expect(disk.files.size).toBe(0);
});

test('text stays text', async () => {
  const fullName = `Robert'); DROP TABLE clients;-- "%_\\ {{count}} 🙂`;
  const { id } = await addClient(phone, fullName, { concern: 'a\u0000b' });
  await phone.restart();
  expect(await phone.practice.clients.get(id)).toMatchObject({
    fullName,
    concern: 'a\u0000b',
  });
  expect(await namesFound(phone, 'drop "%_\\')).toEqual([fullName]);
});

test('constraints refuse what the rules would', async () => {
  const { id } = await addClient(phone, 'Mara Quill');
  await expect(addSession(phone, 'nobody')).rejects.toMatchObject({ code: 19 });
  await expect(addSession(phone, id, { fee: -1 })).rejects.toMatchObject({
    code: 19,
  });
  await expect(addSession(phone, id, { fee: 80.5 })).rejects.toMatchObject({
    code: 19,
  });
  await expect(
    phone.practice.payments.add('none', paymentFields(1)),
  ).rejects.toMatchObject({ code: 19 });
  expect((await allRows(phone)).sessions).toEqual([]);
});

test('deleting a client takes everything of theirs and nothing else', async () => {
  await addFullRecord(phone, 'Oya Tan');
  const others = await allRows(phone);
  const { client } = await addFullRecord(phone, 'Mara Quill');
  phone.practice.drafts.keep({
    form: 'EntryForm',
    params: { clientId: client.id },
    typed: { body: 'x' },
  });
  expect(await phone.practice.clients.countRecords(client.id)).toEqual({
    entries: 1,
    sessions: 1,
    payments: 1,
    attachments: 1,
  });
  await phone.practice.clients.remove(client.id);
  expect(await allRows(phone)).toEqual(others);
  expect(await phone.practice.drafts.list()).toEqual([]);
  expect(await namesFound(phone)).toEqual(['Oya Tan']);
  expect(phone.filesIn(/attachments/)).toHaveLength(1);
});

test.each([
  ['storageFull', 'storageFull'],
  ['writesFail', 'storageFailed'],
])(
  'with %s a save says so, changes nothing and can be retried',
  async (fault, code) => {
    expect(await namesFound(phone)).toEqual([]);
    phone.faults[fault] = true;
    await expect(addClient(phone, 'Mara Quill')).rejects.toMatchObject({
      code,
    });
    expect(await namesFound(phone)).toEqual([]);
    phone.faults[fault] = false;
    await addClient(phone, 'Mara Quill');
    expect(await namesFound(phone)).toEqual(['Mara Quill']);
  },
);

test('a full phone still unlocks and searches', async () => {
  await addClient(phone, 'Mara Quill');
  phone.faults.storageFull = true;
  await phone.restart();
  expect(await namesFound(phone, 'mara')).toEqual(['Mara Quill']);
});

test('a failed transaction does not take its neighbours in the queue with it', async () => {
  const results = await Promise.allSettled([
    addClient(phone, 'Ada'),
    addSession(phone, 'nobody'),
    addClient(phone, 'Bo'),
  ]);
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(await namesFound(phone)).toEqual(['Ada', 'Bo']);
});

test('search follows edits and archiving at once', async () => {
  const { id } = await addClient(phone, 'Mara Quill');
  expect(await namesFound(phone, 'quill')).toEqual(['Mara Quill']);
  await phone.practice.clients.edit(
    id,
    clientFields({ fullName: 'Mara Lind' }),
  );
  expect(await namesFound(phone, 'quill')).toEqual([]);
  expect(await namesFound(phone, 'lind')).toEqual(['Mara Lind']);
  await phone.practice.clients.setArchived(id, true);
  expect(await phone.practice.search.find('lind')).toEqual({
    clients: [],
    total: 0,
    archivedTotal: 1,
    close: false,
  });
});

test('keys made by another version of the fold are rebuilt', async () => {
  await addClient(phone, 'Łucja Bem');
  await phone.quit();
  await phone.query("UPDATE clients SET searchKey = 'stale'");
  await phone.query('UPDATE settings SET foldVersion = 0');
  await phone.launch();
  expect(await namesFound(phone, 'lucja')).toEqual(['Łucja Bem']);
});

test('lookalikes are found in any spelling, archived ones too', async () => {
  const { id } = await addClient(phone, 'Inés O’Neil', {
    phone: '+44 7700 900733',
  });
  await phone.practice.clients.setArchived(id, true);
  const { lookalike } = phone.practice.clients;
  expect(await lookalike('fullName', 'oneil, ines')).toMatchObject({ id });
  expect(await lookalike('phone', '07700-900733')).toMatchObject({ id });
  expect(await lookalike('fullName', 'Inés O’Neil', id)).toBeNull();
  expect(await lookalike('fullName', 'Inés')).toBeNull();
  expect(await lookalike('phone', '07700')).toBeNull();
});
