import { Failure } from '../ports/Failure';
import { createPace } from './pace';

/**
 * Work that spans several transactions or files. Locking asks each job to stop
 * through its signal, and waits for it before the database closes. The screen
 * stays on meanwhile, because a sleeping phone would stop the work.
 */
export function createJobs(device) {
  const running = new Map();
  let stopped = false;

  return {
    /** Runs `work({ signal, pace, onProgress })`; its signal also follows the user's. */
    async run(work, { signal: cancel, onProgress } = {}) {
      if (stopped) {
        throw new Failure('locked');
      }
      const controller = new AbortController();
      cancel?.addEventListener('abort', () => controller.abort());
      if (cancel?.aborted) {
        controller.abort();
      }
      const { signal } = controller;
      const result = work({
        signal,
        pace: createPace(device, signal),
        onProgress,
      });
      running.set(controller, result);
      device.keepAwake(true);
      try {
        return await result;
      } finally {
        running.delete(controller);
        device.keepAwake(running.size > 0);
      }
    },
    async stop() {
      stopped = true;
      running.forEach((_, controller) => controller.abort());
      await Promise.allSettled([...running.values()]);
    },
  };
}
