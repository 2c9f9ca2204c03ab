const LONG_NAME = 'Maria del Carmen';

/** Walks every screen and state of the sample practice in parts, awaiting `see(name)` at each. */
const TOUR = {
  async clients(user, see) {
    await see('today');
    await user.home('Clients');
    await see('clients');
    for (const typed of [
      'quil',
      'qiull',
      'Zebedee Fox',
      '900 41',
      'ان',
      'fernandez',
    ]) {
      await user.search(typed);
      await see(`search ${typed}`);
    }
    await user.openClient('Mara Quill');
    await see('client');
    await user.tab('Sessions').click();
    await see('client sessions');
    await user.tap('More actions');
    await see('client menu');
    await user.tap('Delete');
    await see('client delete');
    await user.tap('Cancel');
    await user.openClient(LONG_NAME);
    await see('client long name');
    await user.home('Clients');
    await user.tap('Add client');
    await see('client form');
    await user.fill({
      'Full name': 'mara quill',
      Phone: 'ask',
      'E-mail': 'mara@',
      'Default fee (£)': '80.123',
    });
    await user.tap('Save');
    await see('client form errors');
    await user.tap('Back');
    await see('discard');
    await user.play('6 minutes in the background');
    await see('prompt');
    await user.tap('Use fingerprint');
    await see('today draft');
  },

  async sessions(user, see) {
    await user.tap('New session');
    await see('session form');
    await user.tap(/^Client:/);
    await see('picker');
    await user.tap(/^Ada Voss/, /^Repeat:/);
    await see('repeat');
    await user.radio('Every week').click();
    await user.pickDate('Start', '14:30');
    await see('session overlap');
    await user.tap('Save', /^08:30/);
    await see('session');
    await user.tap('Attach');
    await see('attach');
    await user.fault('Camera denied');
    await user.tap('Take a photo');
    await see('attach denied');
    await user.attach({
      name: 'GP letter about the referral and medication.txt',
      mimeType: 'text/plain',
      buffer: Buffer.alloc(188_000, 'Dear '),
    });
    await user.tap(/^(Edit|Add) note/);
    await see('session note');
    await user.tap('Cancel', 'Add payment');
    await see('payment');
    await user.tap('Back', 'More actions', 'Delete');
    await user.radio('This and later').click();
    await see('session delete');
    await user.tap('Cancel');
    await user.button('Book next').scrollIntoViewIfNeeded();
    await see('session foot');
    await user.tap('Back', /sessions? to mark/);
    await see('unmarked');
    await user.tap('Back');
    await see('today foot');
    await user.tap(/balances due/);
    await see('owing');
    await user.tap(/^Rosa/, 'Record payment');
    await user.fill({ 'Amount (£)': '200' });
    await see('record payment');
    await user.tap('Save', /Exposure plan/);
    await see('entry');
    await user.home('Calendar');
    await see('calendar');
  },

  async settings(user, see) {
    await user.openClient('Mara Quill');
    await user.tap('More actions', 'Export PDF');
    await user.fill({
      Password: 'correct horse',
      'Confirm password': 'correct',
    });
    await user.tap('Export');
    await see('export');
    await user.home('Today');
    await user.tap('Settings');
    await see('settings');
    for (const row of [
      'Currency',
      'Session length',
      'Details on PDFs',
      'About',
    ]) {
      await user.tap(new RegExp(`^${row}`));
      await see(row);
      await user.tap('Back');
    }
    await user.tap(/^Lock timeout/);
    await see('lock timeout');
    await user.tap('Close', 'Import clients');
    await see('import');
    const csv =
      'Name,DOB,Phone,City\nPia Marsh,03/04/1988,07700 900001,York\nOya Tan,,,\nAbel Ward,,ask,\n';
    await user.chooseFile('Choose a CSV file', {
      name: 'clients.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(csv),
    });
    await see('import question');
    await user.tap('3 April 1988');
    await user.tab('To check').click();
    await see('import problems');
    await user.tap('Adjust');
    await see('import columns');
  },

  async backup(user, see) {
    await user.tap('Settings', 'Backup & Restore');
    await see('backup');
    await user.tap('Connect Dropbox', 'Allow', 'Set a PIN');
    await user.fill({ 'New PIN': '135' });
    await see('pin');
    await user.enterNewPin('135790');
    await see('pin choice');
    await user.radio(/^PIN and recovery code/).click();
    await user.tap('Continue');
    await see('code');
    const code = await user.recoveryCode();
    await user.tap('Continue', 'Continue');
    await see('code check');
    await user.fill({ 'Recovery code': code });
    await user.tap('Continue');
    await user.fault('Slow drive');
    await user.tap('Back up now');
    await see('backing up');
    await user.fault('Slow drive', false);
    await user.button('Restore').waitFor();
    await see('backed up');
    await user.fault('Airplane mode');
    await see('backup offline');
    await user.fault('Airplane mode', false);
    await user.tap('Restore');
    await user.fill({ 'Backup PIN': '000000' });
    await user.tap('Continue');
    await user.text('PIN incorrect').waitFor();
    await see('restore');
    await user.fill({ 'Backup PIN': '135790' });
    await user.tap('Continue');
    await user.button('Replace and restore').waitFor();
    await see('restore warning');
  },

  async lock(user, see) {
    await user.fault('No screen lock');
    await see('no screen lock');
    await user.fault('No screen lock', false);
    await user.tap('Cancel');
    await see('locked');
    await user.play('Lose the key');
    await user.tap('Use fingerprint');
    await see('key missing');
    await user.tap('Start fresh or restore');
    await user.fill({ 'Type FRESH to confirm': 'FRESH' });
    await see('start fresh');
    await user.tap('Start fresh', 'Use fingerprint');
    for (const tab of ['Today', 'Calendar', 'Clients']) {
      await user.tab(tab).click();
      await see(`empty ${tab}`);
    }
    await user.addClient('أنور الكيلاني');
    await see('empty client');
    await user.tap('Record payment');
    await see('payment without session');
    await user.tap('Back');
    await user.addSession();
    await see('empty session');
  },
};

module.exports = { TOUR };
