import { unlockedPhone } from '../support/phone';
import { readPdf } from '../support/readPdf';
import { addClient, addSession, paymentFields } from '../support/records';

const password = 'correct horse';
let phone, practice, mara;

const write = (date, body) => practice.entries.add(mara.id, { date, body });
const build = (options, controls) =>
  practice.exports.build(
    mara.id,
    { kind: 'history', password, ...options },
    controls,
  );
const textOf = async options =>
  readPdf((await build(options)).bytes, password).pages.join('\n');

beforeEach(async () => {
  phone = await unlockedPhone();
  ({ practice } = phone);
  await practice.settings.save({
    practitionerDetails: 'Dr Imogen Sayle\nYork',
  });
  mara = await addClient(phone, 'Mara Quill', {
    concern: 'Panic on trains',
    tags: 'tagged',
  });
  for (const [day, status, paid] of [
    ['2026-02-28', 'completed', 5000],
    ['2026-03-01', 'noShow', 0],
    ['2026-03-15', 'cancelled', 0],
    ['2026-03-31', 'completed', 10000],
    ['2026-04-01', 'completed', 0],
  ]) {
    const { id } = await addSession(phone, mara.id, {
      day,
      time: '23:30',
      status,
      notes: 'Private note',
    });
    await write(day, `# Review\n- entry of ${day}`);
    if (paid) {
      await practice.payments.add(
        id,
        paymentFields(paid, {
          paidOn: day,
          reference: 'INV-7',
          note: 'Tearful',
        }),
      );
    }
  }
});
afterEach(() => phone.quit());

test('it is AES-256 revision 6, opens only with the password, and shows nothing raw', async () => {
  const { bytes, fileName, missing } = await build({ withNotes: true });
  expect(fileName).toMatch(/^case-history-MQ-\d{8}\.pdf$/);
  expect(readPdf(bytes).refusal).toMatch(/No password/);
  expect(readPdf(bytes, 'wrong horse').refusal).toMatch(/Incorrect Password/);
  const raw = Buffer.from(bytes).toString('latin1');
  expect(raw).toMatch(/\/R 6\b[^]*\/AESV3|\/AESV3[^]*\/R 6\b/);
  expect(raw).not.toMatch(/Quill|Panic|Sayle|005100750069006C006C|NotoSans/i);
  expect([missing, phone.fontsRead]).toEqual([
    [],
    ['NotoSans_400Regular.ttf', 'NotoSans_700Bold.ttf'],
  ]);
});

test('notes and money go in only when asked for', async () => {
  const plain = await textOf();
  expect(plain).toMatch(
    /Dr Imogen Sayle[^]*Mara Quill[^]*Panic on trains[^]*All dates/,
  );
  expect(plain).not.toMatch(/Private note|£|INV-7|tagged/);
  expect(await textOf({ withNotes: true, withPayments: true })).toMatch(
    /£80\.00[^]*Private note[^]*INV-7 +£50\.00/,
  );
});

test('the range includes both of its days, in order', async () => {
  const text = await textOf({ firstDay: '2026-03-01', lastDay: '2026-03-31' });
  expect(text.match(/entry of \S+/g)).toEqual(
    ['01', '15', '31'].map(date => `entry of 2026-03-${date}`),
  );
  expect(text.match(/23:30/g)).toHaveLength(3);
});

test('a statement adds up, with no clinical text', async () => {
  const text = await textOf({
    kind: 'statement',
    withNotes: true,
    firstDay: '2026-03-01',
    lastDay: '2026-03-31',
  });
  expect(text).toMatch(
    /Opening balance +£30\.00[^]*Total for the period +£160\.00 +£100\.00\s+Closing balance +£90\.00 due/,
  );
  expect(text).not.toMatch(/Panic|Private|Review|Tearful|tagged/);
});

test('long words and entries wrap, lose nothing, and every page is named and numbered', async () => {
  await write(
    '2026-05-01',
    `${'W'.repeat(900)} ${Array.from({ length: 3000 }, (_, i) => `n${i}`).join(' ')}`,
  );
  const { pages, rightmost, size } = readPdf((await build()).bytes, password);
  expect(pages.length).toBeGreaterThan(3);
  pages.forEach((page, i) =>
    expect(page).toMatch(
      new RegExp(`Mara Quill +Page ${i + 1} of ${pages.length}$`),
    ),
  );
  expect(
    [/W/g, /\bn\d+/g].map(pattern => pages.join('\n').match(pattern).length),
  ).toEqual([900, 3000]);
  expect(size).toEqual([595, 842]);
  expect(rightmost).toBeLessThan(540);
});

test('the United States gets Letter', async () => {
  phone.faults.locale = { region: 'US' };
  expect(readPdf((await build()).bytes, password).size).toEqual([612, 792]);
});

test('many scripts are set, a dose inside Arabic reads 150, and what no font has is named', async () => {
  await write(
    '2026-05-01',
    'Łucja · Артём · Ελένη · 若溪 · 민준 · → ✓ 🙂\nנעם\nسمر 150 مل\nसुमन\nத',
  );
  const { bytes, missing } = await build();
  const text = readPdf(bytes, password).pages.join('\n');
  expect(text).toContain('Łucja · Артём · Ελένη · 若溪 · 민준 · → ✓ 🙂');
  expect(text).toMatch(/נעם[^]*150[^]*सुमन/);
  expect(missing).toEqual(['த']);
});

test('cancelling stops it', async () => {
  const controller = new AbortController();
  await expect(
    build(
      {},
      { signal: controller.signal, onProgress: () => controller.abort() },
    ),
  ).rejects.toMatchObject({ code: 'cancelled' });
});

describe('the temporary file', () => {
  test('goes when the share sheet closes, and the password is kept nowhere', async () => {
    await practice.exports.share(await build());
    expect(phone.shared).toHaveLength(1);
    expect(phone.filesIn(/^cache/)).toEqual([]);
    expect(
      JSON.stringify([
        [...phone.stored],
        await phone.query('SELECT * FROM settings'),
        await practice.drafts.list(),
      ]),
    ).not.toContain(password);
  });

  test('goes when sharing fails', async () => {
    phone.device.share.open = () => Promise.reject(new Error('No share sheet'));
    await expect(practice.exports.share(await build())).rejects.toMatchObject({
      code: 'exportFailed',
    });
    expect(phone.filesIn(/^cache/)).toEqual([]);
  });

  test.each([
    ['a grace period', () => jest.advanceTimersByTimeAsync(120_000)],
    ['the next launch', () => phone.restart()],
  ])('waits on Android for %s', async (_, later) => {
    const pdf = await build();
    phone.device.share.answersEarly = true;
    jest.useFakeTimers();
    await practice.exports.share(pdf);
    expect(phone.filesIn(/^cache/)).toHaveLength(1);
    await later().finally(jest.useRealTimers);
    expect(phone.filesIn(/^cache/)).toEqual([]);
  });
});
