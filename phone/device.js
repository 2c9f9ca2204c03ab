import { createCrypto } from './crypto';
import { createDatePicker } from './DatePicker';
import { createFiles, createFontReader } from './files';
import { createShare, createViewer } from './handOver';
import { createKeystore } from './keystore';
import { createPicker } from './picker';
import { createScreenLock } from './screenLock';
import { createSql } from './sql';
import {
  createFlags,
  createLifecycle,
  createLocale,
  createNetwork,
} from './system';

/** The Device of src/ports/Device.js, over the native libraries. */
export function createDevice(libraries) {
  const { Linking, bootSplash, quickCrypto, restarter, wakeLock } = libraries;
  const flags = createFlags(libraries);
  return {
    clock: { now: () => Date.now(), elapsed: () => performance.now() },
    lifecycle: createLifecycle(libraries),
    screenLock: createScreenLock(libraries, flags),
    keystore: createKeystore(libraries),
    flags,
    sql: createSql(libraries),
    files: createFiles(libraries),
    crypto: createCrypto(quickCrypto),
    picker: createPicker(libraries),
    viewer: createViewer(libraries),
    share: createShare(libraries),
    network: createNetwork(libraries),
    readFont: createFontReader(libraries),
    dial: number => Linking.openURL(`tel:${number}`),
    openAppSettings: () => Linking.openSettings(),
    keepAwake: on =>
      on ? wakeLock.activateKeepAwake() : wakeLock.deactivateKeepAwake(),
    hideSplash: () => bootSplash.hide({ fade: true }),
    restart: async () => restarter.restart(),
    locale: createLocale(libraries),
    DatePicker: createDatePicker(libraries),
  };
}
