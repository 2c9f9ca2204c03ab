const { test: base, expect } = require('@playwright/test');
const { userOf } = require('./user');

/** Adds a `user`, and fails a test on any console error or request to another origin. */
const test = base.extend({
  async user({ page, baseURL }, run) {
    const faults = [];
    page.on(
      'console',
      message => message.type() === 'error' && faults.push(message.text()),
    );
    page.on('pageerror', error => faults.push(error.message));
    page.on(
      'request',
      request =>
        !/^(data|blob):/.test(request.url()) &&
        !request.url().startsWith(baseURL) &&
        faults.push(request.url()),
    );
    await page.clock.install({ time: new Date('2027-01-12T10:35:00Z') });
    await run(userOf(page));
    expect(faults).toEqual([]);
  },
});

/** Rows from top to bottom, which in a recycling list is not the document's order. */
const expectRows = (rows, patterns) =>
  expect
    .poll(() =>
      rows.evaluateAll(all =>
        all
          .sort(
            (a, b) =>
              a.getBoundingClientRect().top - b.getBoundingClientRect().top,
          )
          .map(row => row.textContent),
      ),
    )
    .toEqual(patterns.map(pattern => expect.stringMatching(pattern)));

/** The phone's stored files, as `{ path, text }` for each block. */
const storedBlocks = page =>
  page.evaluate(async () => {
    const result = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const db = await result(indexedDB.open('alcove-phone'));
    const blocks = await result(
      db.transaction('blocks').objectStore('blocks').getAll(),
    );
    return blocks.map(({ path, bytes }) => ({
      path,
      text: new TextDecoder('latin1').decode(bytes),
    }));
  });

const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** A real picture, padded to 2 MB with words that must never be stored as they are. */
const PHOTO = {
  name: 'Thought record.png',
  mimeType: 'image/png',
  buffer: Buffer.concat([
    Buffer.from(PIXEL, 'base64'),
    Buffer.alloc(2 * 2 ** 20, 'plain canary '),
  ]),
};

module.exports = { test, expect, expectRows, storedBlocks, PHOTO };
