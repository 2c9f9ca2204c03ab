import { openDB } from 'idb';
import { MINUTE } from '../src/rules/session';

const pathsOn = ({ disk }, pattern) =>
  [...disk.files.keys()].filter(path => pattern.test(path));

async function scribbleOn(phone, pattern) {
  pathsOn(phone, pattern).forEach(path =>
    phone.disk.write(path, 20, new Uint8Array(64).fill(7)),
  );
  await phone.persist();
}

const away = minutes => async phone => {
  await phone.setActive(false);
  phone.skipTime({ elapsed: minutes * MINUTE, wall: minutes * MINUTE });
  await phone.setActive(true);
};

const thenRelaunch = play => async phone => {
  await play(phone);
  location.reload();
};

async function newPhone(phone) {
  Object.keys(phone.faults).forEach(fault => delete phone.faults[fault]);
  await phone.wipe();
}

/** What the panel offers, by group: things that happen once, and faults that last. */
export const SCENES = {
  Phone: {
    events: {
      '6 minutes in the background': away(6),
      '15 days later': away(15 * 24 * 60),
      'Fresh install': thenRelaunch(async phone => {
        await (await openDB('alcove-drive')).clear('files');
        await newPhone(phone);
      }),
      'New phone': thenRelaunch(newPhone),
    },
    faults: {
      noScreenLock: 'No screen lock',
      airplaneMode: 'Airplane mode',
      cameraDenied: 'Camera denied',
      largeText: 'Large text',
    },
  },
  Storage: {
    events: {
      'Lose the key': thenRelaunch(() =>
        Object.keys(localStorage)
          .filter(name => name.startsWith('key:'))
          .forEach(name => localStorage.removeItem(name)),
      ),
      'Damage the database': thenRelaunch(phone =>
        scribbleOn(phone, /records\.db$/),
      ),
      'Database from a newer app': thenRelaunch(async phone => {
        const path = pathsOn(phone, /records\.db$/)
          .sort()
          .pop();
        const connection = await phone.device.sql.open(
          path,
          localStorage.getItem(`key:alcove.${path.split('/')[2]}.key`),
        );
        await connection.execute('PRAGMA user_version = 99');
      }),
      'Damage the attachments': phone => scribbleOn(phone, /attachments\/./),
    },
    faults: {
      storageFull: 'Storage full',
      writesFail: 'Writes fail',
      keystoreFails: 'Keystore fails',
    },
  },
  Drive: {
    events: {},
    faults: {
      driveSlow: 'Slow drive',
      tokenExpired: 'Expired token',
      driveFull: 'Quota full',
      uploadInterrupted: 'Interrupted upload',
    },
  },
};
