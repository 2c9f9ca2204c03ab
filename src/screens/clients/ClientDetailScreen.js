import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientMenu } from '../../components/clients/ClientMenu';
import { ProfileCard } from '../../components/clients/ProfileCard';
import { EntryCard } from '../../components/entries/EntryCard';
import { BalanceCard } from '../../components/payments/BalanceCard';
import { SessionRow } from '../../components/sessions/SessionRow';
import {
  IconButton,
  List,
  ListHead,
  Loaded,
  Page,
  Placard,
  SectionTitle,
  Segments,
  Text,
} from '../../components/ui';
import { useClient, useDialer, useEntries } from '../../hooks/clients';
import { useClientSessions } from '../../hooks/sessions';
import { ROUTES } from '../../navigation/routes';

const under = (heading, sessions) =>
  sessions.length > 0 ? [{ heading }, ...sessions] : [];

const PARTS = {
  entries: {
    icon: 'notebook-outline',
    form: ROUTES.entryForm,
    itemsOf: ({ entries }) => entries,
  },
  sessions: {
    icon: 'calendar-blank-outline',
    form: ROUTES.sessionForm,
    itemsOf: ({ upcoming, past }) => [
      ...under('sessions.upcoming', upcoming),
      ...under('sessions.past', past),
    ],
  },
};

const kindOf = item =>
  item.heading ? 'heading' : item.date ? 'entry' : 'session';

function Item({ item }) {
  const { t } = useTranslation();
  if (item.heading) {
    return (
      <Text variant="label" ink="secondary">
        {t(item.heading)}
      </Text>
    );
  }
  return item.date ? (
    <EntryCard entry={item} />
  ) : (
    <SessionRow session={item} byDate />
  );
}

const drawItem = ({ item }) => <Item item={item} />;

export function ClientDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const dial = useDialer();
  const [part, setPart] = useState('entries');
  const profile = useClient(clientId);
  const { query, more } = {
    entries: useEntries(clientId),
    sessions: useClientSessions(clientId),
  }[part];
  const { icon, form, itemsOf } = PARTS[part];
  const items = useMemo(
    () => (query.data ? itemsOf(query.data) : []),
    [itemsOf, query.data],
  );
  const client = profile.data;
  const words = name =>
    t(`clients.parts.${part}.${name}`, { count: query.data?.total ?? 0 });

  return (
    <Page
      title={client?.fullName ?? ''}
      actions={
        client && (
          <>
            <IconButton
              icon="phone"
              tone="solid"
              label={t('clients.call', { name: client.fullName })}
              disabled={!client.phone}
              onPress={() => dial(client.phone)}
            />
            <ClientMenu client={client} />
          </>
        )
      }
    >
      <Loaded query={profile}>
        {() => (
          <List
            data={items}
            getItemType={kindOf}
            renderItem={drawItem}
            onEndReached={more}
            ListEmptyComponent={
              <Loaded query={query}>
                {() => (
                  <Placard
                    icon={icon}
                    title={words('emptyTitle')}
                    text={words('emptyText')}
                  />
                )}
              </Loaded>
            }
            ListHeaderComponent={
              <ListHead>
                <ProfileCard client={client} />
                <BalanceCard client={client} />
                <Segments
                  tabs
                  options={Object.keys(PARTS).map(value => ({
                    value,
                    title: t(`clients.parts.${value}.title`),
                  }))}
                  value={part}
                  onChange={setPart}
                />
                <SectionTitle
                  title={words('count')}
                  action={words('add')}
                  onAction={() => navigation.navigate(form, { clientId })}
                />
              </ListHead>
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
