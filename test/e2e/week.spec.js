const { PHOTO, expect, test } = require('./fixtures');

test.beforeEach(({ user }) => user.start('sample'));

test('a term is booked in 6 taps, then moved and cut short as a series', async ({
  user,
}) => {
  await user.tap('New session', /^Client:/);
  await user.fill({ 'Search clients': 'oya' });
  await user.tap(/^Oya Tan/, /^Repeat:/);
  await user.radio('Every week').click();
  await user.tap('Save');
  await expect(user.text('10 sessions booked')).toBeVisible();

  await user.openClient('Oya Tan');
  await user.tab('Sessions').click();
  await user.tap(/Tue 26 Jan/, 'More actions', 'Edit');
  await user.pickDate('Start', '15:00');
  await user.fill({ Notes: 'Bring the diary' });
  await user.tap('Save', 'This and later');
  await user.heading('Payments').waitFor();
  await user.tap('Back');
  await expect(user.button(/^15:00.*Tue 2 Feb/)).toBeVisible();

  await user.tap(/^12:00.*Tue 19 Jan/, 'More actions', 'Delete');
  await user.radio('This and later').click();
  await expect(user.text('Kept: Tue 26 Jan, which has a note.')).toBeVisible();
  await user.tap('Delete 8 sessions');
  await expect(user.heading('2 sessions')).toBeVisible();
});

test('a session is completed and paid in 4 taps', async ({ user }) => {
  await user.tap(/^14:00/, 'Completed', 'Add payment', 'Save');
  await expect(user.button('Transfer · 12 Jan £65.00')).toBeVisible();
  await user.tap('Back');
  await expect(user.button(/^14:00/)).toHaveText(
    /Tobias Hale.*Paid.*Completed/,
  );
});

test('one transfer is split as shown, and every screen agrees', async ({
  user,
}) => {
  await user.tap('3 balances due £420', /^Rosa Quílez/, 'Record payment');
  await user.fill({ 'Amount (£)': '100' });
  await expect(user.text(/^(Paid in full|£80.00 still due)$/)).toHaveCount(2);
  await user.tap('Save');
  await expect(user.text('£80.00 due')).toBeVisible();
  await user.tap('Back');
  await expect(user.button(/^Rosa Quílez.*£80 due/)).toBeVisible();
  await user.tap('Back');
  await expect(user.button('3 balances due £320')).toBeVisible();
  await user.home('Calendar');
  await user.radio(/^Tuesday 5 January/).click();
  await expect(user.button(/Rosa Quílez.*£80 due/)).toBeVisible();
});

test('a client is added from the picker without losing the form', async ({
  user,
}) => {
  await user.tap('New session');
  await user.fill({ Notes: 'Rang this morning' });
  await user.tap(/^Client:/, 'Add client');
  await user.fill({ 'Full name': 'Pia Marsh', 'Default fee (£)': '70' });
  await user.tap('Save');
  await expect(user.button('Client: Pia Marsh')).toBeVisible();
  await expect(user.field('Fee (£)')).toHaveValue('70');
  await expect(user.field('Notes')).toHaveValue('Rang this morning');
});

test('a note is written in place, and the next session booked at a new fee', async ({
  user,
}) => {
  await user.tap(/^11:00/, 'Add note');
  await user.fill({ 'Session note': 'Took the train alone.' });
  await user.tap('Save note', 'Mara Quill', 'More actions', 'Edit');
  await user.fill({ 'Default fee (£)': '85' });
  await user.tap('Save', 'Update 6 sessions');
  await user.tab('Sessions').click();
  await user.tap(/Tue 19 Jan/);
  await expect(user.text('Took the train alone.')).toBeVisible();
  await expect(user.text('£85.00')).toHaveCount(2);
  await user.tap('Book next');
  await expect(user.button('Date: Tue 23 Feb')).toBeVisible();
});

test('payments and entries are edited and deleted, after asking', async ({
  user,
}) => {
  await user.tap(/^08:30/, /^Cash/);
  await user.fill({ 'Amount (£)': '82,5' });
  await user.tap('Save', /^Cash.*£82.50/, 'Delete payment');
  await expect(user.text(/£82.50 on 12 January 2027/)).toBeVisible();
  await user.tap('Delete', 'Sam Reid');
  await expect(user.text('£80.00 due')).toBeVisible();
  await user.tap(/Review at session twelve/, 'Delete entry', 'Delete');
  await expect(user.heading('3 entries')).toBeVisible();
});

test('settings relabel money, and set the session length and the timeout', async ({
  user,
}) => {
  await user.tap('Settings', /^Currency/);
  await user.fill({ 'Search currencies': 'eur' });
  await user.radio('Euro EUR').click();
  await expect(user.text(/relabelled, not converted/)).toBeVisible();
  await user.tap('Change currency', /^Session length/);
  await user.fill({ 'Default length (min)': '60' });
  await user.tap('Save', /^Lock timeout/);
  await user.radio('10 min').click();
  await user.button('Lock timeout 10 min').waitFor();
  await user.play('6 minutes in the background');
  await user.tap('Back');
  await expect(user.button('3 balances due €420')).toBeVisible();
  await user.tap('New session');
  await expect(user.field('Duration (min)')).toHaveValue('60');
});

test('Today rolls over at midnight', async ({ page, user }) => {
  await page.clock.fastForward('13:26:00');
  await expect(user.text('Wednesday 13 January')).toBeVisible();
  await expect(user.button('6 sessions to mark')).toBeVisible();
});

test('a denied camera leaves the other choices, and a pick outlasts a lock', async ({
  page,
  user,
}) => {
  await user.fault('Camera denied');
  await user.tap(/^08:30/, 'Attach', 'Take a photo');
  await expect(
    page.getByRole('link', { name: 'Allow access in Settings' }),
  ).toBeVisible();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    user.tap('Attach', 'Choose a file'),
  ]);
  await user.play('6 minutes in the background');
  await chooser.setFiles(PHOTO);
  await user.unlock();
  await user.tap(/^08:30/);
  await user.button(/^Thought record/).waitFor();
  await user.play('Damage the attachments');
  await user.tap(/^Thought record/);
  await expect(user.text(/attachment is damaged/)).toBeVisible();
  await user.tap(/^Remove Thought/, 'Remove');
  await expect(user.text('No photos or files yet.')).toBeVisible();
});

test('an export names characters that it cannot print, and says when it fails', async ({
  user,
}) => {
  await user.openClient('Mara Quill');
  await user.addEntry('த');
  await user.tap('More actions', 'Export PDF');
  await user.fill({
    Password: 'correct horse',
    'Confirm password': 'correct horse',
  });
  await user.tap('Export');
  await expect(user.text(/no font for these characters.*த/)).toBeVisible();
  await user.fault('Storage full');
  await user.tap('Share anyway');
  await expect(user.text('Export failed, nothing was saved')).toBeVisible();
});
