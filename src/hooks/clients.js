import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ROUTES } from '../navigation/routes';
import { cleanPhone, dialString, isPhone } from '../rules/phone';
import { toast } from '../store/toast';
import { useApp } from './app';
import {
  useChangingRecords,
  useLongList,
  usePractice,
  useRecords,
} from './practice';

export const useClient = id =>
  useRecords(['client', id], ({ clients }) => clients.get(id), {
    enabled: Boolean(id),
  });

export const useClientSearch = (text, includeArchived) =>
  useLongList(
    ['search', text, includeArchived],
    async ({ search }, limit) => ({
      text,
      ...(await search.find(text, { includeArchived, limit })),
    }),
    { structuralSharing: false },
  );

/** `total` active clients, and `archivedTotal`. */
export const useClientCount = () =>
  useRecords(['clientCount'], ({ search }) => search.find('', { limit: 0 }));

export const useOwingClients = () =>
  useLongList(['owing'], ({ clients }, limit) => clients.owing(limit));

export const useRecordCounts = id =>
  useRecords(['recordCounts', id], ({ clients }) => clients.countRecords(id));

export const useKnownTags = () =>
  useRecords(['tags'], ({ clients }) => clients.tags());

export const useLookalike = (field, typed, id) =>
  useChangingRecords(['lookalike', field, typed, id], ({ clients }) =>
    clients.lookalike(field, typed, id),
  );

export const useEntries = clientId =>
  useLongList(['entries', clientId], ({ entries }, limit) =>
    entries.newest(clientId, limit),
  );

export function useOpenClient() {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => navigation.navigate(ROUTES.client, { clientId: id }),
    [navigation],
  );
}

/** Goes back to the session form that is waiting for a client. */
export function useReturnWithClient() {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) =>
      navigation.popTo(
        ROUTES.sessionForm,
        { pickedClientId: id },
        { merge: true },
      ),
    [navigation],
  );
}

/** Opens a new client's form, filled with any text that was searched for. */
export function useStartClient(options) {
  const navigation = useNavigation();
  const { clock } = useApp().device;
  const { drafts } = usePractice();
  return text => {
    // A screen that opens under the keyboard is not told that it is there.
    Keyboard.dismiss();
    const params = text ? { startedAt: clock.now() } : {};
    if (text) {
      // It travels as a draft, because route params never hold a name.
      const field = isPhone(cleanPhone(text)) ? 'phone' : 'fullName';
      drafts.keep({
        form: ROUTES.clientForm,
        params,
        typed: { [field]: text },
      });
    }
    navigation.navigate(ROUTES.clientForm, {
      ...params,
      ...options,
      prefilled: Boolean(text),
    });
  };
}

export function useDialer() {
  const { t } = useTranslation();
  const { device } = useApp();
  return phone =>
    device
      .dial(dialString(phone))
      .catch(() => toast(t('failure.noDialer'), 'danger'));
}
