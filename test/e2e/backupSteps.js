/** What a person does on the backup screens. */
exports.backupSteps = (page, user) => ({
  recoveryCode: () =>
    page.getByRole('group', { name: 'Recovery code' }).textContent(),

  async openBackup() {
    await user.home('Today');
    await user.tap('Settings', /^Backup & Restore/);
  },

  async enterPin(pin, label = 'Backup PIN') {
    await user.fill({ [label]: pin });
    await user.tap('Continue');
  },

  async enterNewPin(pin) {
    await user.enterPin(pin, 'New PIN');
    await user.enterPin(pin, 'Repeat PIN');
  },

  /** Gives the recovery code, if that protection has one. */
  async setUpBackup(pin, protection) {
    await user.openBackup();
    await user.tap('Connect Dropbox', 'Allow', 'Set a PIN');
    await user.enterNewPin(pin);
    await user.radio(new RegExp(`^${protection}`)).click();
    await user.tap('Continue');
    const code = protection !== 'PIN only' && (await user.recoveryCode());
    if (code) {
      await user.tap('Continue');
      await user.enterPin(code, 'Recovery code');
    }
    await user.button('Back up now').waitFor();
    return code;
  },

  async backUp(listed = 1) {
    await user.tap('Back up now');
    await user
      .button('Restore')
      .nth(listed - 1)
      .waitFor();
  },

  async startRestore(pin) {
    await user.openBackup();
    await user.button('Restore').first().click();
    await user.enterPin(pin);
  },
});
