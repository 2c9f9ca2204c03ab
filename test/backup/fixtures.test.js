import { readFileSync, readdirSync, statSync } from 'node:fs';
import { connectedPhone, restore } from '../support/backups';
import { createMemoryBackupStore } from '../support/memoryBackupStore';
import { createPhone } from '../support/phone';
import { attachmentBytes } from '../support/records';

// One folder for each format that has been written. They are never made again:
// every later version must open them as they are.
const FORMATS = 'test/fixtures/formats';

async function expectWhole(phone) {
  const { search, entries, diary, settings } = phone.practice;
  const [client] = (await search.find('lucja')).clients;
  expect(client).toMatchObject({
    fullName: 'Łucja Bem',
    phone: '07700 900418',
    tags: ['grief'],
    balance: 3000,
  });
  expect((await entries.newest(client.id, 9)).entries).toMatchObject([
    { date: '2026-03-10', body: 'About Łucja Bem' },
  ]);
  const session = await diary.session(
    (await diary.ofClient(client.id, 9)).past[0].id,
  );
  expect(session).toMatchObject({
    status: 'completed',
    fee: 8000,
    notes: 'Slept badly',
    payments: [{ amount: 5000 }],
  });
  expect(
    Buffer.from(
      await attachmentBytes(phone, session.attachments[0].id),
    ).toString(),
  ).toBe('Dear doctor');
  expect(settings.current().currency).toBe('PLN');
  await phone.quit();
}

describe.each(readdirSync(FORMATS))('format %s', version => {
  const folder = `${FORMATS}/${version}`;
  const { keystore, pin, code } = JSON.parse(
    readFileSync(`${folder}/secrets.json`),
  );
  const paths = readdirSync(folder, { recursive: true }).filter(path =>
    statSync(`${folder}/${path}`).isFile(),
  );

  test('its database and attachment open', async () => {
    const phone = await createPhone();
    keystore.forEach(entry => phone.stored.set(...entry));
    paths
      .filter(path => path.startsWith('data'))
      .forEach(path =>
        phone.disk.write(
          path.replaceAll('\\', '/'),
          0,
          readFileSync(`${folder}/${path}`),
        ),
      );
    await phone.launch();
    await expectWhole(phone);
  });

  test('its archive restores', async () => {
    const name = paths.find(path => path.endsWith('.backup'));
    const files = new Map([
      [
        'a',
        {
          id: 'a',
          name,
          unfinished: false,
          bytes: new Uint8Array(readFileSync(`${folder}/${name}`)),
        },
      ],
    ]);
    const phone = await connectedPhone(createMemoryBackupStore({ files }));
    await restore(phone, { pin, code });
    await expectWhole(phone);
  });
});
