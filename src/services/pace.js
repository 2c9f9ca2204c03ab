import { Failure } from '../ports/Failure';

const SLICE_MS = 30;

/**
 * For long work: await the returned function often. Every few frames it lets
 * the screen draw, and once `signal` is aborted it rejects with 'cancelled'.
 */
export function createPace({ clock }, signal) {
  let sliceStart = clock.elapsed();
  return async function pace() {
    if (clock.elapsed() - sliceStart > SLICE_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceStart = clock.elapsed();
    }
    if (signal?.aborted) {
      throw new Failure('cancelled');
    }
  };
}
