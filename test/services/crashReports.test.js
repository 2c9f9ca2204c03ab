import { version } from '../../package.json';
import { createCrashReports } from '../../src/services/crashReports';

test('a report has the class, positions, route and version, and none of the message', async () => {
  const send = jest.fn();
  const reports = createCrashReports({ send });
  reports.setRoute('ClientDetail');
  await reports.report(
    new RangeError('Mara Quill\n    at Quill (quill.js:1:2)'),
  );
  await reports.report('Mara Quill');
  const [[first], [second]] = send.mock.calls;
  expect(first).toEqual({
    errorClass: 'RangeError',
    frames: expect.any(Array),
    route: 'ClientDetail',
    version,
  });
  expect(first.frames[0]).toMatch(/^crashReports\.test\.js:\d+:\d+$/);
  expect(JSON.stringify([first, second])).not.toMatch(/quill/i);
});

test('a report that cannot be sent is dropped', async () => {
  for (const sink of [
    undefined,
    { send: () => Promise.reject(new Error('offline')) },
  ]) {
    await expect(
      createCrashReports(sink).report(new Error()),
    ).resolves.toBeUndefined();
  }
});
