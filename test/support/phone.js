import nodeCrypto from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createDisk } from '../../dev/standIns/disk';
import { createFiles } from '../../dev/standIns/files';
import { createSqlEngine } from '../../dev/standIns/sql';
import { createSystem, playStorageFaults } from '../../dev/standIns/system';
import { createCrypto } from '../../phone/crypto';
import pdfFonts from '../../src/assets/pdfFonts.json';
import { createGate } from '../../src/services/lock/gate';

// Babel breaks wa-sqlite, so Node loads it rather than Jest.
const load = process
  .getBuiltinModule('module')
  .createRequire(`${process.cwd()}/`);
const WA_SQLITE = '@journeyapps/wa-sqlite';
let engine;

export function sqlEngine() {
  engine ??= load(`${WA_SQLITE}/dist/mc-wa-sqlite.mjs`)
    .default({
      wasmBinary: readFileSync(
        load.resolve(`${WA_SQLITE}/dist/mc-wa-sqlite.wasm`),
      ),
    })
    .then(module =>
      createSqlEngine({
        module,
        SQLite: load(WA_SQLITE),
        FacadeVFS: load(`${WA_SQLITE}/src/FacadeVFS.js`).FacadeVFS,
      }),
    );
  return engine;
}

export function fontBytes(fileName) {
  const path = Object.values(pdfFonts).find(font =>
    font.endsWith(`/${fileName}`),
  );
  return new Uint8Array(
    readFileSync(`node_modules/@expo-google-fonts/${path}`),
  );
}

/** A phone for tests: its `device`, its faults and controls, and what it was asked to show. */
export async function createPhone({ backupStore } = {}) {
  const faults = {};
  const stored = new Map();
  const storage = {
    getItem: name => stored.get(name) ?? null,
    setItem: (name, text) => stored.set(name, text),
  };
  const { parts, controls } = createSystem({ storage, faults });
  const disk = createDisk({
    beforeChange(change) {
      faults.beforeChange?.(change);
      playStorageFaults(faults, change);
    },
  });
  const persist = () => {};
  const files = createFiles({ disk, faults, persist });
  const phone = {
    ...controls,
    faults,
    disk,
    stored,
    prompts: 0,
    picks: [],
    viewed: [],
    shared: [],
    dialled: [],
    fontsRead: [],
    reported: [],
  };

  phone.device = {
    ...parts,
    files,
    sql: (await sqlEngine())({ disk, persist }),
    crypto: createCrypto(nodeCrypto),
    screenLock: {
      isSet: async () => !faults.noScreenLock,
      async prompt() {
        phone.prompts += 1;
        return faults.promptAnswer ?? 'passed';
      },
      async openSettings() {},
    },
    picker: {
      async pick(source, { path }) {
        const {
          bytes,
          name = null,
          mimeType = null,
        } = (await phone.picks.shift()) ?? {};
        return bytes
          ? files.append(path, bytes).then(() => ({ name, mimeType }))
          : null;
      },
      async sweep() {},
    },
    viewer: {
      open: async (path, shown) =>
        phone.viewed.push({ ...shown, path, bytes: disk.read(path).slice() }),
    },
    share: {
      open: async path =>
        phone.shared.push({ path, bytes: disk.read(path).slice() }),
    },
    async readFont(fileName) {
      phone.fontsRead.push(fileName);
      return fontBytes(fileName);
    },
    dial: async number => phone.dialled.push(number),
    keepAwake: on => (phone.awake = on),
    async hideSplash() {},
    locale: () => ({
      tag: 'en-GB',
      region: 'GB',
      currency: 'GBP',
      uses24Hour: true,
      weekStart: 1,
      timeZone: 'Europe/London',
      ...faults.locale,
    }),
  };

  /** Starts the app, as after a kill if it was running, and waits for the prompt's outcome. */
  phone.launch = () =>
    new Promise(resolve => {
      phone.gate = createGate({
        device: phone.device,
        backupStore,
        report: error => phone.reported.push(error),
        show(state) {
          Object.assign(phone, state);
          if (state.status !== 'unlocking') {
            resolve(state.practice);
          }
        },
      });
      const stop = phone.gate.start();
      phone.quit = () => {
        stop();
        return phone.gate.lock();
      };
    });

  phone.restart = () => phone.quit().then(phone.launch);

  /** Ends the app with nothing more reaching the disk. */
  phone.kill = async () => {
    faults.beforeChange = () => {
      throw new Error('The app is gone');
    };
    await phone.quit();
    faults.beforeChange = null;
  };

  phone.filesIn = pattern =>
    [...disk.files.keys()].filter(
      path => !path.endsWith('/') && pattern.test(path),
    );

  phone.diskHolds = text =>
    [...disk.files.keys()].some(path =>
      Buffer.from(disk.read(path)).includes(text),
    );

  /** A function that puts the disk and the keystore back as they are now. */
  phone.snapshot = () => {
    const copy = entries =>
      [...entries].map(([path, { bytes, size }]) => [
        path,
        { bytes: bytes.slice(0, size), size },
      ]);
    const before = [copy(disk.files), [...stored]];
    return () => {
      disk.files.clear();
      stored.clear();
      copy(before[0]).forEach(entry => disk.files.set(...entry));
      before[1].forEach(entry => stored.set(...entry));
    };
  };

  /** Runs SQL on the newest database through a connection of its own. */
  phone.query = async (text, params) => {
    const path = phone
      .filesIn(/records\.db$/)
      .sort()
      .pop();
    const connection = await phone.device.sql.open(
      path,
      stored.get(`key:alcove.${path.split('/')[2]}.key`),
    );
    return connection.execute(text, params).finally(connection.close);
  };

  return phone;
}

export async function unlockedPhone(options) {
  const phone = await createPhone(options);
  await phone.launch();
  return phone;
}
