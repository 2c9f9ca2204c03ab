import * as v from 'valibot';
import { dayOf } from '../rules/days';
import { MINUTE, timingRules } from '../rules/session';
import { useChangingRecords, useLongList, useRecords } from './practice';

/** All that Today shows, read again each minute. */
export const useToday = now =>
  useChangingRecords(
    ['today', Math.floor(now / MINUTE)],
    async ({ diary, clients, drafts, backup }) => ({
      sessions: await diary.onDay(dayOf(now)),
      unmarked: await diary.unmarked(0),
      owing: await clients.owing(0),
      drafts: await drafts.list(),
      backup: await backup.status(),
    }),
  );

export const useSession = id =>
  useRecords(['session', id], ({ diary }) => diary.session(id));

export const useDay = day =>
  useChangingRecords(['day', day], ({ diary }) => diary.onDay(day));

export const useMonth = month =>
  useChangingRecords(['month', month], ({ diary }) => diary.inMonth(month));

export const useClientSessions = clientId =>
  useLongList(['clientSessions', clientId], ({ diary }, limit) =>
    diary.ofClient(clientId, limit),
  );

export const useLedger = clientId =>
  useRecords(['ledger', clientId], ({ payments }) => payments.ledger(clientId));

export const useUnmarked = () =>
  useLongList(['unmarked'], ({ diary }, limit) => diary.unmarked(limit));

/** What the times typed in a session form would overlap; nothing while they are invalid. */
export function useOverlaps(typed, edit) {
  const { success, output } = v.safeParse(timingRules, typed);
  const { data } = useChangingRecords(
    ['overlaps', output, edit],
    ({ sessions }) => (success ? sessions.overlaps(output, edit) : []),
  );
  return data ?? [];
}
