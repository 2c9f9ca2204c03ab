import { useTranslation } from 'react-i18next';
import { ClientSearch } from '../../components/clients/ClientSearch';
import { FloatingButton, LinkButton, Page } from '../../components/ui';
import {
  useClientCount,
  useOpenClient,
  useStartClient,
} from '../../hooks/clients';
import { ROUTES } from '../../navigation/routes';

export function ClientsScreen({ navigation }) {
  const { t } = useTranslation();
  const counted = useClientCount().data;
  const startClient = useStartClient();
  return (
    <Page
      title={t('clients.title')}
      caption={counted && t('clients.active', { total: counted.total })}
    >
      <ClientSearch
        onChoose={useOpenClient()}
        onAdd={startClient}
        otherStart={
          <LinkButton
            title={t('import.title')}
            onPress={() => navigation.navigate(ROUTES.importClients)}
          />
        }
      />
      <FloatingButton label={t('clients.add')} onPress={startClient} />
    </Page>
  );
}
