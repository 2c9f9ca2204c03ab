import nodeCrypto from 'node:crypto';
import { runInNewContext } from 'node:vm';
import { buildSync } from 'esbuild';
import { fontBytes } from '../support/phone';
import { readPdf } from '../support/readPdf';

const NOT_IN_HERMES = `
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry']) delete globalThis[name];
  for (const name of ['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter', 'Locale']) delete Intl[name];
  delete Intl.NumberFormat.prototype.formatToParts;
  delete Array.prototype.toSorted;
  globalThis.global = globalThis.window = globalThis.self = globalThis;
`;

const EXPORT = `
  import './phone/globals';
  import { PdfVault } from './src/services/pdf/PdfVault';
  import { line } from './src/services/pdf/parts';
  import { t } from './src/i18n';

  const rows = [line('Łucja Ελένη 若溪 🙂'), line('أنور सुमन'), ...[0, 1, 2].map(count => line(t('calendar.inMonth', { count })))];
  const device = { crypto: { randomBytes: length => crypto.getRandomValues(new Uint8Array(length)) }, readFont: async name => new Uint8Array(fontBytes(name)) };
  globalThis.sealed = PdfVault.seal({ rows, footer: 'Mara', paper: 'A4', password: 'correct horse' }, { device, pace() {} });
`;

test('an export runs with only the globals that the phone has', async () => {
  const { outputFiles } = buildSync({
    stdin: { contents: EXPORT, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    platform: 'neutral',
    mainFields: ['react-native', 'module', 'main'],
    format: 'iife',
    conditions: ['react-native'],
    external: ['react-native-quick-crypto'],
  });
  const createHash = jest.fn(nodeCrypto.createHash);
  const quickCrypto = {
    createHash,
    createCipheriv: nodeCrypto.createCipheriv,
    getRandomValues: nodeCrypto.randomFillSync,
  };
  const phone = {
    TextEncoder,
    atob,
    btoa,
    setTimeout,
    clearTimeout,
    queueMicrotask,
    process: { env: {} },
    require: () => quickCrypto,
    fontBytes,
  };
  runInNewContext(NOT_IN_HERMES + outputFiles[0].text, phone);

  const [page] = readPdf((await phone.sealed).bytes, 'correct horse').pages;
  expect(page).toMatch(
    /^Łucja Ελένη 若溪 🙂[^]*No sessions this month\n1 session this month\n2 sessions/,
  );
  expect(createHash.mock.calls.length).toBeGreaterThan(4 * 64);
});
