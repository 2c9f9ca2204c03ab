import { create } from 'zustand';

/** The gate's latest state. `practice` is there only while the app is open. */
export const useLock = create(() => ({
  status: 'locked',
  problem: null,
  practice: null,
  curtained: false,
}));
