import throttle from 'lodash.throttle';
import { useEffect, useRef, useState } from 'react';
import { explain } from '../i18n';
import { wasCalledOff } from '../ports/Failure';
import { toast } from '../store/toast';
import { useApp } from './app';

const IDLE = { busy: false, progress: null, error: null };
const PROGRESS_EVERY_MS = 100;

/**
 * Something the user sets going. `run(input)` calls `work(input, { signal,
 * onProgress })`, once however often it is tapped. A failure lands in `error` and,
 * with `toastErrors` (true, or the words to use), in a toast. `ifLocked` is said
 * when a lock stops it.
 */
export function useTask(work, { toastErrors, ifLocked, cancelOnLeave } = {}) {
  const { crashReports } = useApp();
  const [state, setState] = useState(IDLE);
  const running = useRef(null);
  useEffect(
    () => () => cancelOnLeave && running.current?.abort(),
    [cancelOnLeave],
  );

  async function run(input) {
    if (running.current) {
      return;
    }
    running.current = new AbortController();
    const show = progress => setState({ ...IDLE, busy: true, progress });
    const onProgress = throttle(show, PROGRESS_EVERY_MS, { trailing: false });
    show(null);
    try {
      await work(input, { signal: running.current.signal, onProgress });
      setState(IDLE);
    } catch (thrown) {
      crashReports.report(thrown);
      const byLock = wasCalledOff(thrown) && !running.current.signal.aborted;
      if (byLock && ifLocked) {
        toast(ifLocked, 'danger');
      }
      const error = wasCalledOff(thrown) ? null : thrown;
      setState({ ...IDLE, error });
      if (error && toastErrors) {
        toast(toastErrors === true ? explain(error) : toastErrors, 'danger');
      }
    }
    running.current = null;
  }

  return {
    ...state,
    run,
    cancel: () => running.current?.abort(),
    reset: () => setState(IDLE),
  };
}
