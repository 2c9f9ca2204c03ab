import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordCounts } from '../../hooks/clients';
import { usePractice } from '../../hooks/practice';
import { useTask } from '../../hooks/task';
import { countsInWords } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { toast } from '../../store/toast';
import { Confirmation, MoreMenu } from '../ui';

function DeleteClient({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clients } = usePractice();
  const things = countsInWords(useRecordCounts(client.id).data ?? {});
  const task = useTask(async () => {
    await clients.remove(client.id);
    navigation.popToTop();
    toast(t('clients.deleted'));
  });
  return (
    <Confirmation
      title={t('clients.deleteTitle', { name: client.fullName })}
      text={t(things ? 'clients.deleteWith' : 'clients.deleteAlone', {
        things,
      })}
      word={t('clients.deleteWord')}
      confirm={t('clients.delete')}
      task={task}
    />
  );
}

export function ClientMenu({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clients } = usePractice();
  const { id: clientId, archived } = client;
  const archiving = useTask(
    async () => {
      await clients.setArchived(clientId, !archived);
      toast(t(archived ? 'clients.unarchivedDone' : 'clients.archivedDone'));
    },
    { toastErrors: true },
  );
  const items = [
    {
      icon: 'pencil-outline',
      title: t('action.edit'),
      run: () => navigation.navigate(ROUTES.clientForm, { clientId }),
    },
    {
      icon: 'file-lock-outline',
      title: t('export.title'),
      run: () => navigation.navigate(ROUTES.exportPdf, { clientId }),
    },
    {
      icon: 'archive-outline',
      title: t(archived ? 'clients.unarchive' : 'clients.archive'),
      run: archiving.run,
    },
  ];
  return (
    <MoreMenu
      title={client.fullName}
      items={items}
      deletion={<DeleteClient client={client} />}
    />
  );
}
