const { readFileSync } = require('node:fs');
const { readPdf } = require('../support/readPdf');
const { PHOTO, expect, expectRows, storedBlocks, test } = require('./fixtures');

const holding = async (page, pattern) =>
  (await storedBlocks(page))
    .filter(({ path, text }) => pattern.test(path + text))
    .map(({ path }) => path);

test('check 1: the app locks on launch', async ({ page, user }) => {
  await page.goto('/?practice=empty');
  await expect(
    page.getByRole('dialog', { name: 'Unlock Alcove' }),
  ).toBeVisible();
  await user.tap('Cancel', 'Unlock', 'Fail a try', 'Fail a try', 'Fail a try');
  await expect(user.heading('Today')).toHaveCount(0);
  await user.fill({ 'Device passcode': '2468' });
  await user.tap('Confirm');
  await expect(user.text('No sessions today')).toBeVisible();
});

test('check 2: a new client is found, offline and after a reload', async ({
  page,
  context,
  user,
}) => {
  async function expectHerAlone() {
    await user.search('quil');
    await expect(user.text('1 match')).toBeVisible();
    await expectRows(user.button(/No sessions yet$/), [/Mara Quill/]);
  }
  await user.start();
  await context.setOffline(true);
  await user.addClient('Oya Tan');
  await user.addClient('Mara Quill');
  await expectHerAlone();
  await context.setOffline(false);
  await page.reload();
  await user.unlock();
  await expectHerAlone();
  expect(await holding(page, /records\.db/)).not.toEqual([]);
  expect(await holding(page, /mara ?quill/i)).toEqual([]);
});

test('check 3: a name is required', async ({ page, user }) => {
  await user.start();
  await user.home('Clients');
  await user.tap('Add client', 'Save');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter the client’s full name.',
  );
  await expect(user.field('Full name')).toBeFocused();
  await user.tap('Back');
  await expect(user.text('Add your first client')).toBeVisible();
});

test('check 4: the fee is filled in, and an overlap warns but saves', async ({
  page,
  user,
}) => {
  await user.start();
  await user.addClient('Mara Quill', { 'Default fee (£)': '80' });
  await user.home('Today');
  for (const [start, warnings] of [
    ['14:00', []],
    ['14:30', [/Overlaps Mara Quill, 14:00–14:50/]],
  ]) {
    await user.tap('New session', /^Client:/, /^Mara Quill/);
    await expect(user.field('Fee (£)')).toHaveValue('80');
    await user.pickDate('Start', start);
    await expect(page.getByRole('alert')).toHaveText(warnings);
    await user.tap('Save');
  }
  await expect(user.button(/Scheduled$/)).toHaveText([/^14:00/, /^14:30/]);
});

test('check 5: the balance follows payments and outcomes', async ({ user }) => {
  await user.start();
  await user.addClient('Mara Quill', { 'Default fee (£)': '80' });
  await user.addSession();
  await user.tap('Completed', 'Add payment');
  await user.fill({ 'Amount (£)': '50' });
  await user.tap('Save', 'Mara Quill');
  await expect(user.text('£30.00 due')).toBeVisible();
  await user.tap('Back', 'Cancelled', 'Mara Quill');
  await expect(user.text('£50.00 credit')).toBeVisible();
});

test('check 6: a 30 MB file is refused, and a 2 MB photo attaches and opens', async ({
  page,
  user,
}) => {
  await user.start();
  await user.addClient('Mara Quill');
  await user.addSession();
  await user.attach({
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(30 * 2 ** 20),
  });
  await expect(page.getByRole('alert')).toContainText(
    'An attachment can be at most 25 MB.',
  );
  await user.attach(PHOTO, 'Choose from gallery');
  await user.tap('Thought record.png 2 MB');
  await expect(page.getByRole('img', { name: PHOTO.name })).toHaveJSProperty(
    'naturalWidth',
    1,
  );
  await user.tap('Close');
  await expect.poll(() => holding(page, /plain canary|^cache/)).toEqual([]);
});

test('check 7: one tap dials, and no number disables the button', async ({
  page,
  user,
}) => {
  await user.start();
  await user.addClient('Oya Tan');
  await expect(user.button('Call Oya Tan')).toBeDisabled();
  await user.addClient('Mara Quill', {
    Phone: '+44 7700 900418',
    'Emergency contact phone': '07700 900512',
  });
  await user.tap('Call Mara Quill');
  await expect(page.getByRole('dialog', { name: 'Dialer' })).toContainText(
    'tel:+447700900418',
  );
  await user.tap('Close', 'Call emergency contact');
  await expect(page.getByRole('dialog', { name: 'Dialer' })).toContainText(
    'tel:07700900512',
  );
});

test('check 8: the export opens only with its password', async ({
  page,
  user,
}, testInfo) => {
  const entries = ['First assessment', 'Exposure plan', 'Closing review'];
  await user.start();
  await user.addClient('Mara Quill');
  for (const entry of entries) {
    await user.addEntry(entry);
  }
  await user.tap('More actions', 'Export PDF');
  await expect(user.toggle('Include session notes')).not.toBeChecked();
  await expect(user.toggle('Include payments')).not.toBeChecked();
  await user.fill({
    Password: 'correct horse',
    'Confirm password': 'correct horse',
  });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    user.tap('Export'),
  ]);
  expect(download.suggestedFilename()).toBe('case-history-MQ-20270112.pdf');
  const path = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(path);

  const bytes = readFileSync(path);
  expect(readPdf(bytes).refusal).toMatch(/No password/);
  expect(readPdf(bytes, 'wrong horse').refusal).toMatch(/Incorrect Password/);
  expect(readPdf(bytes, 'correct horse').pages[0]).toMatch(
    new RegExp(entries.join('[^]*')),
  );
});

test('check 9: sessions work in airplane mode, and backup needs a connection', async ({
  context,
  user,
}) => {
  await user.start();
  await context.setOffline(true);
  await user.addClient('Mara Quill');
  await user.addSession();
  await user.tap('More actions', 'Edit');
  await user.fill({ 'Duration (min)': '90' });
  await user.tap('Save');
  await expect(user.text('Tue 12 Jan, 11:00–12:30 · In person')).toBeVisible();
  await user.tap('More actions', 'Delete', 'Delete session');
  await expect(user.text('Nothing booked yet')).toBeVisible();
  await user.openBackup();
  await expect(user.text('Needs a connection')).toBeVisible();
  await expect(user.button('Connect Dropbox')).toBeDisabled();
});

test('check 10: a wrong PIN changes nothing, and the right one restores', async ({
  user,
}) => {
  await user.start();
  await user.addClient('Oya Tan');
  await user.addClient('Mara Quill');
  await user.setUpBackup('135790', 'PIN and recovery code');
  await user.backUp();
  await user.openClient('Oya Tan');
  await user.deleteClient();

  await user.startRestore('000000');
  await expect(user.text('PIN incorrect')).toBeVisible();
  await user.search('');
  await expectRows(user.button(/No sessions yet$/), [/Mara Quill/]);

  await user.startRestore('135790');
  await user.tap('Replace and restore', 'Unlock');
  await user.unlock();
  await user.home('Clients');
  await expectRows(user.button(/No sessions yet$/), [/Mara Quill/, /Oya Tan/]);
});

test('check 11: deleting a client takes their sessions and files', async ({
  page,
  user,
}) => {
  await user.start();
  await user.addClient('Mara Quill', { 'Default fee (£)': '80' });
  await user.addSession();
  await user.tap('Add payment', 'Save');
  await user.attach(PHOTO);
  await user.button(/^Thought record/).waitFor();
  await user.home('Calendar');
  await expect(user.radio(/^Today, .*, 1 session$/)).toBeVisible();
  expect(await holding(page, /^data.*attachments/)).not.toEqual([]);

  await user.openClient('Mara Quill');
  await user.tap('More actions', 'Delete');
  await expect(
    user.text(/with 1 session, 1 payment and 1 attachment/),
  ).toBeVisible();
  await expect(user.button('Delete client')).toBeDisabled();
  await user.tap('Cancel');
  await user.deleteClient();
  await user.home('Calendar');
  await expect(user.text('No sessions this month')).toBeVisible();
  expect(await holding(page, /^data.*attachments/)).toEqual([]);
});
