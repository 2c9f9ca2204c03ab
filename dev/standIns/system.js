import { Failure } from '../../src/ports/Failure';

function createSignal() {
  const listeners = new Set();
  return {
    emit: value => Promise.all([...listeners].map(listener => listener(value))),
    on(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Throws what the phone's storage would, for a change to a disk from disk.js. */
export function playStorageFaults(faults, { kind, length }) {
  if (
    kind === 'write' &&
    length > 0 &&
    (faults.storageFull || faults.writesFail)
  ) {
    throw new Failure(faults.storageFull ? 'storageFull' : 'storageFailed');
  }
}

/**
 * The parts of a Device that need no screen, and the `controls` that play the
 * phone around them. `storage` is like localStorage; `faults` is read as it changes.
 */
export function createSystem({ storage, faults }) {
  const lifecycle = createSignal();
  const network = createSignal();
  const skipped = { wall: 0, elapsed: 0 };
  let active = true;

  const controls = {
    setActive(value) {
      active = value;
      return lifecycle.emit(value ? 'active' : 'background');
    },
    skipTime({ wall = 0, elapsed = 0 }) {
      skipped.wall += wall;
      skipped.elapsed += elapsed;
    },
    setAirplaneMode(on) {
      faults.airplaneMode = on;
      return network.emit(!on);
    },
  };

  const parts = {
    clock: {
      now: () => Date.now() + skipped.wall,
      elapsed: () => performance.now() + skipped.elapsed,
    },
    lifecycle: { isActive: () => active, onChange: lifecycle.on },
    network: {
      isOnline: async () => !faults.airplaneMode,
      onChange: network.on,
    },
    flags: {
      read: async name => storage.getItem(`flag:${name}`),
      write: async (name, text) => storage.setItem(`flag:${name}`, text),
    },
    keystore: {
      async read(name) {
        if (faults.keystoreFails || faults.keystoreCancels) {
          throw new Failure(
            faults.keystoreFails ? 'keystoreFailed' : 'cancelled',
          );
        }
        return storage.getItem(`key:${name}`);
      },
      write: async (name, text) => storage.setItem(`key:${name}`, text),
    },
  };

  return { parts, controls };
}
