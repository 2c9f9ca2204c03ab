import { version } from '../../package.json';
import { Failure } from '../ports/Failure';

const MAX_FRAMES = 30;
// Only the file and position at the very end of a line of a stack.
const POSITION =
  /^\s+at .*?([\w.-]+\.(?:[cm]?js|bundle|jsbundle))[^\s:]*(:\d+:\d+)\)?$/;

function framesOf({ stack, message }) {
  return String(stack)
    .replace(message, '')
    .split('\n')
    .map(line => POSITION.exec(line))
    .filter(Boolean)
    .slice(0, MAX_FRAMES)
    .map(([, file, position]) => file + position);
}

/** Reports unexpected errors without their text, which could quote a record. */
export function createCrashReports(crashSink) {
  let route = null;
  return {
    setRoute(name) {
      route = name;
    },

    async report(error) {
      if (!crashSink || error instanceof Failure) {
        return;
      }
      const isError = error instanceof Error;
      try {
        await crashSink.send({
          errorClass: isError ? error.constructor.name : typeof error,
          frames: isError ? framesOf(error) : [],
          route,
          version,
        });
      } catch {
        // A report that cannot be sent is dropped.
      }
    },
  };
}
