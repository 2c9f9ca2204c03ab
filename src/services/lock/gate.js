import { t } from '../../i18n';
import { MINUTE } from '../../rules/session';
import { openPractice } from '../practice';
import { createScratch } from '../scratch';
import { addVault, openVault } from './vault';

const LAST_UNLOCK = 'lastUnlockAt';
const BLOCKS_OPENING = [
  'keyMissing',
  'keystoreFailed',
  'databaseDamaged',
  'databaseNewer',
  'notEncrypted',
];

/**
 * Unlocking opens the database and locking closes it. `show` is given each new
 * `{ status, problem, practice, curtained }`, where status is locked, unlocking,
 * noScreenLock, trouble or open.
 */
export function createGate({ device, backupStore, show, report }) {
  const { clock, lifecycle, screenLock } = device;
  const scratch = createScratch(device);
  const { timeZone } = device.locale();
  let state = { status: 'locked' };
  let closing = Promise.resolve();
  let opening = null;
  let promptOnReturn = true;
  let away = null;

  function enter(status, { problem = null, practice = null } = {}) {
    state = { status, problem, practice, curtained: Boolean(practice && away) };
    show(state);
  }

  async function open(freshStart) {
    await closing;
    if (freshStart) {
      await addVault(device);
    }
    const vault = await openVault(device);
    enter('open', {
      practice: await openPractice({ device, backupStore, scratch, ...vault }),
    });
    device.flags.write(LAST_UNLOCK, String(clock.now())).catch(report);
  }

  async function unlock({ freshStart = false } = {}) {
    if (state.status === 'unlocking' || state.status === 'open') {
      return;
    }
    promptOnReturn = false;
    enter('unlocking');
    try {
      if (!(await screenLock.isSet())) {
        promptOnReturn = true;
        enter('noScreenLock');
        return;
      }
      const answer = await screenLock.prompt({
        title: t('lock.prompt'),
        cancel: t('action.cancel'),
      });
      if (answer !== 'passed') {
        enter('locked', {
          problem: answer === 'failed' ? 'promptFailed' : null,
        });
        return;
      }
      opening = open(freshStart);
      await opening;
    } catch (error) {
      report(error);
      // A phone that has been locked meanwhile withholds the key, and that is no trouble.
      promptOnReturn = away !== null;
      const problem =
        error.code === 'cancelled' || away
          ? null
          : (error.code ?? 'unexpected');
      enter(BLOCKS_OPENING.includes(problem) ? 'trouble' : 'locked', {
        problem,
      });
    }
  }

  function close(status, problem) {
    const { practice } = state;
    if (practice) {
      enter(status, { problem });
      closing = practice.close().catch(report).then(scratch.sweep);
    }
    return closing;
  }

  function lockUntilReturn() {
    promptOnReturn = true;
    close('locked');
  }

  const timeout = () =>
    state.practice.settings.current().lockTimeoutMin * MINUTE;

  function leave() {
    state.practice?.drafts.flush();
    // The system may freeze this timer; coming back checks the clocks as well.
    away = away ?? {
      wall: clock.now(),
      elapsed: clock.elapsed(),
      timer: state.practice && setTimeout(lockUntilReturn, timeout()),
    };
    enter(state.status, state);
  }

  async function comeBack() {
    // Hermes keeps the time zone that it started in.
    if (device.locale().timeZone !== timeZone) {
      await close('locked');
      await device.restart();
      return;
    }
    const left = away;
    await Promise.allSettled([opening]);
    if (left && state.practice) {
      // One clock stops in sleep and the other can be set back, so ask both.
      const wall = clock.now() - left.wall;
      if (
        wall < 0 ||
        Math.max(wall, clock.elapsed() - left.elapsed) >= timeout()
      ) {
        lockUntilReturn();
      }
    }
    if (!lifecycle.isActive()) {
      return;
    }
    clearTimeout(away?.timer);
    away = null;
    enter(state.status, state);
    if (state.practice && !(await screenLock.isSet())) {
      lockUntilReturn();
    }
    if (promptOnReturn) {
      await unlock();
    }
  }

  return {
    unlock,
    lock: () => close('locked'),
    /** For damage found after opening: leads to the screen that offers a fresh start. */
    closeAsDamaged: () => close('trouble', 'databaseDamaged'),
    wasUnlockedBefore: async () =>
      (await device.flags.read(LAST_UNLOCK)) !== null,

    /** Begins following the app's lifecycle; returns the function that ends it. */
    start() {
      closing = closing.then(scratch.sweepAtLaunch);
      const stop = lifecycle.onChange(phase =>
        phase === 'active' ? comeBack().catch(report) : leave(),
      );
      if (lifecycle.isActive()) {
        unlock();
      }
      return () => {
        stop();
        clearTimeout(away?.timer);
        lockUntilReturn();
      };
    },
  };
}
