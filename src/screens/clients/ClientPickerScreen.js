import { useTranslation } from 'react-i18next';
import { ClientSearch } from '../../components/clients/ClientSearch';
import { IconButton, Page } from '../../components/ui';
import { useReturnWithClient, useStartClient } from '../../hooks/clients';

export function ClientPickerScreen() {
  const { t } = useTranslation();
  const startClient = useStartClient({ forSession: true });
  return (
    <Page
      title={t('sessions.chooseClient')}
      actions={
        <IconButton
          icon="account-plus-outline"
          tone="solid"
          label={t('clients.add')}
          onPress={startClient}
        />
      }
    >
      <ClientSearch
        onChoose={useReturnWithClient()}
        onAdd={startClient}
        autoFocus
      />
    </Page>
  );
}
