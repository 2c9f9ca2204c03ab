const { expect, test } = require('./fixtures');

test.beforeEach(({ user }) => user.start('sample'));

test('the second of two taps neither undoes an outcome nor answers a sheet', async ({
  page,
  user,
}) => {
  async function tapTwice(name) {
    await user.button(name).hover();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await user.button(name).dblclick({ delay: 200 });
    await page.clock.resume();
  }
  await user.tap(/^11:00/);
  await tapTwice('Completed');
  await expect(user.button('Scheduled')).toBeVisible();
  await user.tap('More actions', 'Edit');
  await user.pickDate('Start', '12:00');
  await tapTwice('Save');
  await user.tap('This one');
  await expect(user.text(/12:00–12:50/)).toBeVisible();
});

test('a note written in two places keeps both texts', async ({ user }) => {
  await user.tap(/^11:00/, 'Add note');
  await user.fill({ 'Session note': 'Typed in place.' });
  await user.tap('More actions', 'Edit');
  await user.fill({ Notes: 'Typed in the form.' });
  await user.tap('Save');
  await expect(user.field('Session note')).toHaveValue(
    'Typed in the form.\n\nTyped in place.',
  );
});

test('a client can be deleted from above their unsaved note', async ({
  user,
}) => {
  await user.tap(/^11:00/, 'Add note');
  await user.fill({ 'Session note': 'Half a thought' });
  await user.tap('Mara Quill');
  await user.deleteClient();
  await expect(user.text('5 today')).toBeVisible();
  await expect(user.text(/^Unsaved/)).toHaveCount(0);
});

test('giving a paid session to another client asks first', async ({ user }) => {
  await user.tap(
    /^08:30/,
    'More actions',
    'Edit',
    /^Client:/,
    /^Ada Voss/,
    'Save',
  );
  await expect(
    user.text('It leaves the record of Sam Reid, with its note and 1 payment.'),
  ).toBeVisible();
});
