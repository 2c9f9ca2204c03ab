import { readFileSync } from 'node:fs';
import { unlockedPhone } from '../support/phone';
import { addClient, clientFields, namesFound } from '../support/records';

let phone, importer;

beforeEach(async () => {
  phone = await unlockedPhone();
  ({ importer } = phone.practice);
});
afterEach(() => phone.quit());

test('those already here are set apart, and the rest are found at once', async () => {
  await addClient(phone, 'mara quill');
  await namesFound(phone);
  phone.picks = [
    { bytes: readFileSync('test/fixtures/import/spreadsheet.csv') },
  ];
  const { fresh, known } = await importer.preview(
    (await importer.pickFile()).text,
  );
  expect(known).toMatchObject([{ fullName: 'Mara Quill' }]);
  await importer.add(fresh);
  expect(await namesFound(phone, 'quil')).toEqual([
    'mara quill',
    'Inés Aquilino',
  ]);
  expect(phone.diskHolds('Aquilino')).toBe(false);
});

test.each([
  ['importNotUtf8', Buffer.from('Name\nInés', 'latin1')],
  ['importNotUtf8', Buffer.from('\ufeffName\nInes', 'utf16le')],
  ['importTooLarge', Buffer.alloc(10 * 2 ** 20 + 1)],
])('a file is refused with %s', async (code, bytes) => {
  phone.picks = [{ bytes }];
  await expect(importer.pickFile()).rejects.toMatchObject({ code });
  expect(phone.filesIn(/^cache/)).toEqual([]);
});

test('cancelling part-way adds no one', async () => {
  const controller = new AbortController();
  const clients = Array.from({ length: 300 }, (_, i) =>
    clientFields({ fullName: `Client ${i}` }),
  );
  const adding = importer.add(clients, {
    signal: controller.signal,
    onProgress: ({ done }) => done > 0 && controller.abort(),
  });
  await expect(adding).rejects.toMatchObject({ code: 'cancelled' });
  expect(await namesFound(phone)).toEqual([]);
});
