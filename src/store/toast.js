import { create } from 'zustand';

export const useToast = create(() => ({ current: null }));

/** Shows a passing message. It can outlast a lock, so it never names a client. */
export const toast = (text, tone = 'good') =>
  useToast.setState({ current: { text, tone } });

export const clearToast = () => useToast.setState({ current: null });
