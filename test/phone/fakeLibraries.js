import nodeCrypto from 'node:crypto';
import { EventEmitter } from 'node:events';
import { View } from 'react-native';
import { createDisk } from '../../dev/standIns/disk';
import { createFiles } from '../../dev/standIns/files';
import { fontBytes, sqlEngine } from '../support/phone';
import { createFakeKeychain } from './fakeKeychain';

const toBase64 = bytes => Buffer.from(bytes).toString('base64');

/** react-native-fs 2.20: absolute paths, base64, and a rejection for anything missing. */
function createFakeFs(disk, isAndroid) {
  const files = createFiles({ disk, faults: {}, persist() {} });
  const exists = async path =>
    [...disk.files.keys()].some(
      other => other === path || other.startsWith(`${path}/`),
    );
  const existing =
    work =>
    async (path, ...rest) =>
      (await exists(path))
        ? work(path, ...rest)
        : Promise.reject(new Error('File does not exist'));
  const font = folder => async path =>
    toBase64(fontBytes(path.slice(folder.length)));
  ['/cache', '/tmp'].forEach(files.makeFolder);
  return {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/cache',
    TemporaryDirectoryPath: isAndroid ? '/cache' : '/tmp',
    ...(isAndroid
      ? { readFileAssets: font('fonts/') }
      : { MainBundlePath: '/app', readFile: font('/app/') }),
    exists,
    mkdir: jest.fn(files.makeFolder),
    stat: existing(async path => ({ size: disk.size(path) })),
    unlink: existing(files.remove),
    readdir: existing(files.list),
    readDir: existing(async folder =>
      (await files.list(folder)).map(name => ({
        name,
        path: `${folder}/${name}`,
      })),
    ),
    read: existing(async (path, length, position) =>
      toBase64(disk.read(path, position, length)),
    ),
    appendFile: (path, text) => files.append(path, Buffer.from(text, 'base64')),
    moveFile: existing((from, to) =>
      files.append(to, disk.read(from)).then(() => disk.remove(from)),
    ),
    getFSInfo: async () => ({ freeSpace: 2 ** 33 }),
  };
}

/** op-sqlite 19: a synchronous open, which takes a raw key only as x'…'. */
function createFakeSqlite(driver) {
  const sqlite = {
    cipherStatus: '1',
    isSQLCipher: () => true,
    open({ location, name, encryptionKey }) {
      const opening = driver.open(
        `${location}/${name}`,
        /^x'(.*)'$/.exec(encryptionKey)[1],
      );
      return {
        execute: async (text, params) => ({
          rows:
            text === 'PRAGMA cipher_status'
              ? [{ cipher_status: sqlite.cipherStatus }]
              : await (await opening).execute(text, params),
        }),
        close: () => opening.then(connection => connection.close()),
      };
    },
  };
  return sqlite;
}

/** Stand-ins for everything in phone/libraries.js, behaving as each library's source does. */
export async function createFakeLibraries(platform) {
  const isAndroid = platform === 'android';
  const disk = createDisk({ beforeChange() {} });
  const appState = new EventEmitter().setMaxListeners(0);
  const flags = new Map();
  const resolving = value => jest.fn(async () => value);
  return {
    disk,
    flags,
    isAndroid,
    AppState: {
      currentState: 'active',
      become: state => appState.emit('change', state),
      addEventListener: (event, listener) =>
        appState.on(event, listener) && {
          remove: () => appState.off(event, listener),
        },
    },
    DateTimePicker: props => <View testID="wheel" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: resolving() },
    Linking: {
      openURL: resolving(),
      openSettings: resolving(),
      sendIntent: resolving(),
    },
    base64: {
      fromByteArray: toBase64,
      toByteArray: text => new Uint8Array(Buffer.from(text, 'base64')),
    },
    bootSplash: { hide: resolving() },
    asyncStorage: {
      getItem: async name => flags.get(name) ?? null,
      setItem: async (name, text) => flags.set(name, text),
    },
    wakeLock: { activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn() },
    documentPicker: {
      errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
      pick: jest.fn(),
      keepLocalCopy: jest.fn(),
    },
    fileViewer: { open: resolving() },
    fs: createFakeFs(disk, isAndroid),
    imagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
    keychain: createFakeKeychain(isAndroid),
    localize: {
      getCountry: () => 'US',
      getLocales: () => [{ languageCode: 'en', languageTag: 'en-US' }],
      getCurrencies: () => ['USD'],
      uses24HourClock: () => false,
      getTimeZone: () => 'America/Chicago',
    },
    netInfo: {
      configure: jest.fn(),
      fetch: resolving({ isConnected: null, isInternetReachable: false }),
      addEventListener: jest.fn(),
    },
    permissions: {
      PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
      request: resolving('granted'),
    },
    quickCrypto: nodeCrypto,
    restarter: { restart: jest.fn() },
    shareSheet: {
      open: async ({ failOnCancel = true }) =>
        failOnCancel
          ? Promise.reject(new Error('User did not share'))
          : { dismissedAction: true },
    },
    sqlite: createFakeSqlite((await sqlEngine())({ disk, persist() {} })),
  };
}
