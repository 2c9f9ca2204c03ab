import { createContext, useContext, useSyncExternalStore } from 'react';
import { usePractice } from './practice';

export const FormatsContext = createContext(null);

/** Dates, times and money as this phone and practice write them. */
export const useFormats = () => useContext(FormatsContext);

export function useSettings() {
  const { onChange, settings } = usePractice();
  return useSyncExternalStore(onChange, settings.current);
}
