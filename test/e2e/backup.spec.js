const { createHash } = require('node:crypto');
const { PHOTO, expect, test } = require('./fixtures');

async function moveToNewPhone(user) {
  await user.play('New phone');
  await user.unlock();
  await expect(user.text('No sessions today')).toBeVisible();
  await user.openBackup();
  await user.tap('Connect Dropbox', 'Allow', 'Restore this backup');
}

/** The words on every screen that holds a part of Mara's record. */
async function readRecords(page, user) {
  const screens = [];
  const read = async landmark => {
    await user.text(landmark).first().waitFor();
    await expect(page.getByRole('status')).toBeEmpty();
    screens.push((await page.locator('#phone').innerText()).split('\n').sort());
  };
  await user.search('');
  await read('2 clients');
  await user.openClient('Mara Quill');
  await read('1 entry');
  await user.tab('Sessions').click();
  await user.tap(/Completed$/);
  await read(PHOTO.name);
  return screens;
}

for (const protection of ['PIN only', 'PIN and recovery code']) {
  test(`new phone: every record and byte returns, with ${protection}`, async ({
    page,
    user,
  }) => {
    await user.start();
    await user.addClient('Oya Tan');
    await user.addClient('Mara Quill', {
      'Default fee (£)': '82,50',
      Tags: 'grief',
      Phone: '07700 900418',
    });
    await user.addEntry('# Plan\n- Rest');
    await user.addSession();
    await user.tap('Completed', 'Add payment', 'Save');
    await user.attach(PHOTO);
    await user.button(/^Thought record/).waitFor();
    const code = await user.setUpBackup('135790', protection);
    await user.backUp();
    const before = await readRecords(page, user);

    await moveToNewPhone(user);
    await user.enterPin('135790');
    if (code) {
      await user.fill({ 'Recovery code': code.toLowerCase() });
      await user.tap('Continue');
    }
    await user.tap('Replace and restore', 'Unlock');
    await user.unlock();
    expect(await readRecords(page, user)).toEqual(before);

    await user.tap(/^Thought record/);
    const digest = await page
      .getByRole('img', { name: PHOTO.name })
      .evaluate(async ({ src }) => [
        ...new Uint8Array(
          await crypto.subtle.digest(
            'SHA-256',
            await (await fetch(src)).arrayBuffer(),
          ),
        ),
      ]);
    expect(digest).toEqual([
      ...createHash('sha256').update(PHOTO.buffer).digest(),
    ]);
  });
}

test('new phone: after a PIN change and an older restore, the newest backup takes the new PIN', async ({
  user,
}) => {
  await user.start('sample');
  await user.setUpBackup('135790', 'PIN only');
  await user.backUp();
  await user.tap(/^Backup PIN/);
  await user.enterNewPin('246802');
  await user.button('Back up now').waitFor();
  await user.startRestore('135790');
  await user.tap('Replace and restore', 'Unlock');
  await user.unlock();
  await user.openBackup();
  await user.backUp(2);

  await moveToNewPhone(user);
  await user.enterPin('135790');
  await expect(user.text('PIN incorrect')).toBeVisible();
  await user.enterPin('246802');
  await user.tap('Replace and restore', 'Unlock');
  await user.unlock();
  await expect(user.text('6 today')).toBeVisible();
});

test('each of the drive’s faults is explained, and leaves no backup listed', async ({
  page,
  user,
}) => {
  await user.start('sample');
  await user.setUpBackup('135790', 'PIN only');
  await user.fault('Slow drive');
  await user.tap('Back up now', 'Cancel');
  await user.fault('Slow drive', false);
  for (const [fault, words] of [
    ['Quota full', 'drive is full'],
    ['Interrupted upload', 'didn’t answer'],
    ['Expired token', 'has expired'],
  ]) {
    await user.fault(fault);
    await user.tap('Back up now');
    await expect(page.getByRole('alert')).toContainText(words);
    await user.fault(fault, false);
  }
  await user.tap('Connect again', 'Allow');
  await expect(user.text('There are none on this drive yet.')).toBeVisible();
  await user.backUp();
  await user.tap(/^Dropbox/, 'Disconnect');
  await expect(user.button('Connect Dropbox')).toBeVisible();
});

test('the code can be seen again, and Today mentions old changes', async ({
  user,
}) => {
  await user.start();
  await user.addClient('Mara Quill');
  const code = await user.setUpBackup('135790', 'PIN and recovery code');
  await user.play('15 days later');
  await user.unlock();
  await user.tap('Back up', /^Recovery code/, 'Use fingerprint');
  expect(await user.recoveryCode()).toBe(code);
});
