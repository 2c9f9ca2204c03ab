import { createContext, useContext, useEffect, useState } from 'react';
import { MINUTE } from '../rules/session';

export const AppContext = createContext(null);

/** `{ device, gate, crashReports }`: what is there whether locked or not. */
export const useApp = () => useContext(AppContext);

/** The time, renewed each minute and on return to the foreground. */
export function useNow() {
  const { clock, lifecycle } = useApp().device;
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const renew = () => setNow(clock.now());
    const timer = setTimeout(renew, MINUTE - (now % MINUTE));
    const stop = lifecycle.onChange(renew);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [clock, lifecycle, now]);
  return now;
}

export function useOnline() {
  const { network } = useApp().device;
  const [online, setOnline] = useState(null);
  useEffect(() => {
    network.isOnline().then(setOnline);
    return network.onChange(setOnline);
  }, [network]);
  return online;
}
