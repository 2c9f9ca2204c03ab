const { expect, expectRows, test } = require('./fixtures');

const ROW = /(Next|Last seen|No sessions yet)/;

test('search ranks, counts archived matches, forgives, and offers to add', async ({
  user,
}) => {
  await user.start('sample');
  await user.home('Clients');
  await user.field('Search clients').pressSequentially('quil');
  await expectRows(user.button(ROW), [
    /Mara Quill/,
    /Rosa Quílez/,
    /Inés Aquilino/,
    /Oya Tan.*Tag: tranquilliser/,
  ]);
  await expect(user.text('2 archived clients also match')).toBeVisible();
  await user.tap('Show');
  await expect(user.button(/Archived$/)).toHaveCount(2);
  await user.tap('Clear search');
  await expect(user.text('50 clients')).toBeVisible();

  await user.search('jonh smith');
  await expect(user.text('Close matches')).toBeVisible();
  await expectRows(user.button(ROW), [/John Smith/]);

  await user.search('Zebedee Fox');
  await user.tap('Add “Zebedee Fox”', 'Add tag anxiety', 'Save');
  await expect(user.text('anxiety')).toBeVisible();
  await user.tap('Back');
  await expectRows(user.button(ROW), [/Zebedee Fox/]);
});

test('every match can be scrolled to, and a new search starts from the top', async ({
  page,
  user,
}) => {
  await user.start('sample');
  await user.home('Clients');
  await user.button(/^Ada Voss/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(user.button(/^欧阳若溪/)).toBeInViewport({ timeout: 300 });
  }).toPass();
  await user.search('a');
  await expect(user.button(/^Ada Voss/)).toBeInViewport();
});

test('an archived namesake is pointed out, and keeps their sessions', async ({
  page,
  user,
}) => {
  await user.start('sample');
  await user.openClient('Mara Quill');
  await user.tap('More actions', 'Archive', 'Back');
  await expect(user.text('1 archived client matches')).toBeVisible();
  await user.tap('Add client');
  await user.fill({ 'Full name': 'mara quill', Phone: '07700 900418' });
  await expect(page.getByRole('alert')).toHaveText([
    /called Mara Quill \(archived\)/,
    /has this number too/,
  ]);
  await user.tap('Back', 'Keep editing', 'Back', 'Discard');
  await user.home('Today');
  await expect(user.button(/^11:00.*Mara Quill/)).toBeVisible();
  await expect(user.text(/^Unsaved/)).toHaveCount(0);
});

test('a file is imported through the screen, once', async ({ page, user }) => {
  const file = 'test/fixtures/import/google-contacts.csv';
  await user.start();
  await user.home('Clients');
  await user.tap('Import clients');
  await user.chooseFile('Choose a CSV file', {
    name: 'old.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Name\nInés', 'latin1'),
  });
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await user.chooseFile('Choose a CSV file', file);
  await user.tab('To check').click();
  await expect(user.text(/\+1 202-555-0190/)).toBeVisible();
  await expect(user.text('Row 3 · Column Birthday')).toBeVisible();
  await user.tap('Adjust', 'Column Nickname: Preferred name');
  await user.radio('Tags').click();
  await user.button('Column Nickname: Tags').waitFor();
  await user.tap('Add 2 clients');
  await user.fill({ 'Search clients': 'bix' });
  await expectRows(user.button(ROW), [/Tobias Emil Renwick.*Tag: Bix/]);

  await user.tap('Settings', 'Import clients');
  await user.chooseFile('Choose a CSV file', file);
  await expect(user.text('No one to add')).toBeVisible();
});

test('a refused form shows every error, scrolled to the first', async ({
  page,
  user,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await user.start();
  await user.home('Clients');
  await user.tap('Add client');
  await user.fill({
    'Default fee (£)': '1e3',
    'E-mail': 'mara@',
    'Full name': 'Mara',
  });
  await user.tap('Save');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expect(user.field('E-mail')).toBeFocused();
  await expect(user.text('E-mail')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
});

test('with storage full the form keeps its text, and a retry works', async ({
  user,
}) => {
  await user.start();
  await user.home('Clients');
  await user.tap('Add client');
  await user.fault('Storage full');
  await user.fill({ 'Full name': 'Mara Quill' });
  await user.tap('Save');
  await expect(user.text(/storage is full/)).toBeVisible();
  await user.fault('Storage full', false);
  await user.tap('Save');
  await expect(user.heading('Mara Quill')).toBeVisible();
});

test('a draft survives a lock and a killed app, to be continued or discarded', async ({
  page,
  user,
}) => {
  await user.start();
  await user.addClient('Mara Quill');
  await user.tap('Add entry', 'Heading');
  await page.keyboard.type('Half a thought');
  await user.play('6 minutes in the background');
  await expect(page.locator('body')).not.toContainText('Mara');
  await user.unlock();
  await page.reload();
  await user.unlock();
  await user.tap('Continue');
  await expect(user.field('Entry')).toHaveValue('# Half a thought');
  await page.reload();
  await user.unlock();
  await expect(user.text('Unsaved entry for Mara Quill')).toBeVisible();
  await user.tap('Discard draft', 'Discard');
  await expect(user.text(/^Unsaved/)).toHaveCount(0);
});

for (const [scene, title, freshStarts] of [
  ['Lose the key', 'The key to your records is missing', 1],
  ['Damage the database', 'Your records can’t be read', 1],
  ['Database from a newer app', 'Update Alcove to open your records', 0],
]) {
  test(`trouble at unlock: ${scene}`, async ({ user }) => {
    await user.start();
    await user.play(scene);
    await user.tap('Use fingerprint', 'Try again', 'Use fingerprint');
    await expect(user.heading(title)).toBeVisible();
    await expect(user.button('Start fresh or restore')).toHaveCount(
      freshStarts,
    );
  });
}
