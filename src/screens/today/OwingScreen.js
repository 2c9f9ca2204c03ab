import { useTranslation } from 'react-i18next';
import { ClientRow } from '../../components/clients/ClientRow';
import {
  Card,
  Headline,
  List,
  ListHead,
  Loaded,
  Page,
  Placard,
} from '../../components/ui';
import { useOpenClient, useOwingClients } from '../../hooks/clients';
import { useFormats } from '../../hooks/settings';

export function OwingScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const openClient = useOpenClient();
  const { query, more } = useOwingClients();
  return (
    <Page title={t('today.owingTitle')}>
      <Loaded query={query}>
        {({ clients, total, amount }) =>
          total === 0 ? (
            <Placard
              icon="check"
              tone="good"
              title={t('today.allPaidTitle')}
              text={t('today.allPaidText')}
            />
          ) : (
            <List
              data={clients}
              onEndReached={more}
              renderItem={({ item }) => (
                <ClientRow client={item} onPress={openClient} />
              )}
              ListHeaderComponent={
                <ListHead>
                  <Card hero>
                    <Headline
                      label={t('search.clients', { count: total })}
                      figure={formats.balance(amount)}
                    />
                  </Card>
                </ListHead>
              }
            />
          )
        }
      </Loaded>
    </Page>
  );
}
