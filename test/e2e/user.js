const { backupSteps } = require('./backupSteps');

/** What a person does in the preview, by role and label. */
function userOf(page) {
  const shown = locator => locator.filter({ visible: true });
  const byRole = role => name =>
    shown(page.getByRole(role, { name, exact: true }));
  const [button, tab, radio, toggle, heading] = [
    'button',
    'tab',
    'radio',
    'switch',
    'heading',
  ].map(byRole);
  const field = label =>
    shown(page.getByLabel(label, { exact: true })).and(
      page.locator('input, textarea'),
    );
  const text = words => shown(page.getByText(words, { exact: true }));

  async function tap(...names) {
    for (const name of names) {
      await button(name).last().click();
    }
  }

  async function fill(values) {
    for (const [label, value] of Object.entries(values)) {
      await field(label).fill(value);
    }
  }

  async function pickDate(label, value) {
    await tap(new RegExp(`^${label}: `));
    await fill({ [label]: value });
    await tap('Done');
  }

  async function unlock() {
    await tap('Use fingerprint');
    await heading('Today').waitFor();
  }

  async function chooseFile(buttonName, file) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tap(buttonName),
    ]);
    await chooser.setFiles(file);
  }

  async function home(tabName) {
    while (await button('Back').count()) {
      await tap('Back');
    }
    await tab(tabName).click();
  }

  async function search(typed) {
    await home('Clients');
    await fill({ 'Search clients': typed });
  }

  const user = {
    button,
    tab,
    radio,
    toggle,
    heading,
    field,
    text,
    tap,
    fill,
    pickDate,
    unlock,
    chooseFile,
    home,
    search,
    fault: (name, on = true) =>
      page
        .getByLabel(name)
        .evaluate((box, wanted) => box.checked === wanted || box.click(), on),
    play: name => page.getByText(name, { exact: true }).dispatchEvent('click'),

    async start(practice = 'empty') {
      await page.goto(`/?practice=${practice}`);
      await unlock();
    },

    /** Ends on the new client's detail. */
    async addClient(name, values) {
      await home('Clients');
      await tap('Add client');
      await fill({ 'Full name': name, ...values });
      await tap('Save');
      await heading(name).waitFor();
    },

    async openClient(name) {
      await search(name);
      await tap(new RegExp(`^${name}`));
      await tab('Sessions').waitFor();
    },

    /** From a client's detail; ends on the new session's. */
    async addSession() {
      await tab('Sessions').click();
      await tap('Add session', 'Save', /Scheduled$/);
      await heading('Payments').waitFor();
    },

    async addEntry(body) {
      await tap('Add entry');
      await fill({ Entry: body });
      await tap('Save');
      await button('Add entry').waitFor();
    },

    async attach(file, source = 'Choose a file') {
      await tap('Attach');
      await chooseFile(source, file);
    },

    async deleteClient() {
      await tap('More actions', 'Delete');
      await fill({ 'Type DELETE to confirm': 'DELETE' });
      await tap('Delete client');
      await tab('Today').waitFor();
    },
  };
  return Object.assign(user, backupSteps(page, user));
}

module.exports = { userOf };
