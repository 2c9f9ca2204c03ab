import { useIsFocused } from '@react-navigation/native';
import {
  QueryCache,
  QueryClient,
  keepPreviousData,
  notifyManager,
  useQuery,
} from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

// The default waits for a timer, which costs a search result a frame.
notifyManager.setScheduler(queueMicrotask);

export const PracticeContext = createContext(null);

export const usePractice = () => useContext(PracticeContext);

/**
 * Reads are local: they never wait for a network, are not retried, and are kept
 * only while a screen shows them.
 */
export const createQueryClient = report =>
  new QueryClient({
    queryCache: new QueryCache({ onError: report }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
    },
  });

/** Reads from the practice, and again after a change: at once on the screen in front, on return for those behind. */
export function useRecords(key, read, { enabled = true, ...options } = {}) {
  const practice = usePractice();
  const inFront = useIsFocused();
  return useQuery({
    queryKey: ['records', ...key],
    queryFn: () => read(practice),
    enabled: enabled && inFront,
    ...options,
  });
}

/** The same, for a key that changes while the last answer should stay on show. */
export const useChangingRecords = (key, read, options) =>
  useRecords(key, read, { placeholderData: keepPreviousData, ...options });

export const refreshRecords = queryClient =>
  queryClient.invalidateQueries({ queryKey: ['records'] });

const FIRST_PAGE = 20;

/** A list that `read(practice, limit)` gives with its `total`, and `more` lengthens. */
export function useLongList(key, read, options) {
  const list = JSON.stringify(key);
  const [grown, setGrown] = useState({});
  const limit = grown.list === list ? grown.limit : FIRST_PAGE;
  const query = useChangingRecords(
    [...key, limit],
    practice => read(practice, limit),
    options,
  );

  // `more` never changes, so a list need not be drawn again until its rows do.
  const longer = useRef(null);
  useLayoutEffect(() => {
    // Doubling keeps the whole scroll linear, though each page is read from the top.
    longer.current = !query.isPlaceholderData &&
      query.data?.total > limit && { list, limit: limit * 2 };
  });
  const more = useCallback(
    () => longer.current && setGrown(longer.current),
    [],
  );

  return { query, more };
}
