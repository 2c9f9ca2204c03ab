import * as SQLite from '@journeyapps/wa-sqlite';
import loadSqlite from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs';
import { FacadeVFS } from '@journeyapps/wa-sqlite/src/FacadeVFS.js';
import { getWeekStartByRegion } from 'weekstart';
import { createFiles } from '../standIns/files';
import { createSqlEngine } from '../standIns/sql';
import { createSystem, playStorageFaults } from '../standIns/system';
import { webCrypto } from './crypto';
import { DatePicker } from './DatePicker';
import { createBrowserDrive } from './drive';
import { readFont } from './fonts';
import { createMedia } from './media';
import { openStoredDisk } from './storedDisk';
import { DevicePrompt, showDialog, showMessage } from './SystemDialogs';

// A browser does not say what money its user counts in.
const CURRENCIES = {
  GB: 'GBP',
  US: 'USD',
  CA: 'CAD',
  AU: 'AUD',
  NZ: 'NZD',
  IN: 'INR',
  CH: 'CHF',
};

function readLocale() {
  const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const { language, region } = new Intl.Locale(locale).maximize();
  return {
    tag: `${language}-${region}`,
    region,
    currency: CURRENCIES[region] ?? 'EUR',
    uses24Hour: !hour12,
    weekStart: getWeekStartByRegion(region),
    timeZone,
  };
}

const tell = async (title, text) => {
  showMessage(title, <p>{text}</p>, ['Close']);
};

/** A phone made of browser parts: its `device`, its drive, and what the panel plays it with. */
export async function createBrowserPhone() {
  const faults = JSON.parse(sessionStorage.getItem('faults') ?? '{}');
  addEventListener('pagehide', () =>
    sessionStorage.setItem('faults', JSON.stringify(faults)),
  );
  const [module, { disk, persist }, backupStore] = await Promise.all([
    loadSqlite(),
    openStoredDisk('alcove-phone', change => playStorageFaults(faults, change)),
    createBrowserDrive(faults),
    ...[...document.fonts].map(font => font.load()),
  ]);
  const { parts, controls } = createSystem({ storage: localStorage, faults });
  const files = createFiles({ disk, faults, persist });
  const locale = readLocale();

  document.addEventListener('visibilitychange', () =>
    controls.setActive(!document.hidden),
  );
  addEventListener('offline', () => controls.setAirplaneMode(true));
  addEventListener('online', () => controls.setAirplaneMode(false));

  const device = {
    ...parts,
    ...createMedia({ ...parts, disk, files, faults }),
    files,
    sql: createSqlEngine({ SQLite, FacadeVFS, module })({ disk, persist }),
    crypto: webCrypto,
    screenLock: {
      isSet: async () => !faults.noScreenLock,
      prompt: async ({ title }) =>
        (await showDialog(title, DevicePrompt)) ?? 'cancelled',
      openSettings: () =>
        tell(
          'System settings',
          'A phone opens its passcode settings. Here, untick “No screen lock” in the panel.',
        ),
    },
    readFont,
    dial: number => tell('Dialer', `tel:${number}`),
    openAppSettings: () =>
      tell(
        'System settings',
        'A phone opens Alcove’s permissions. Here, untick “Camera denied” in the panel.',
      ),
    keepAwake() {},
    async hideSplash() {},
    restart: async () => location.reload(),
    locale: () => locale,
    DatePicker,
  };

  async function wipe() {
    Object.keys(localStorage)
      .filter(name => name !== 'visited')
      .forEach(name => localStorage.removeItem(name));
    [...disk.files.keys()].forEach(disk.remove);
    await persist();
  }

  return { ...controls, device, backupStore, faults, disk, persist, wipe };
}
