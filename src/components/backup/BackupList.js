import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/settings';
import { inLine } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { Button, ListRow, Notice, RowGroup } from '../ui';

export function BackupList({ backups, reachable }) {
  const { t } = useTranslation();
  const { moment, size } = useFormats();
  const { navigate } = useNavigation();
  if (backups.length === 0) {
    return <Notice icon="cloud-outline" text={t('backup.none')} />;
  }
  return (
    <RowGroup>
      {backups.map(backup => (
        <ListRow
          key={backup.remoteId}
          title={moment(backup.createdAt)}
          caption={inLine(
            size(backup.sizeBytes),
            !backup.own && t('backup.foreign'),
          )}
          beside={
            <Button
              title={t('backup.restore')}
              tone="accent"
              small
              disabled={!reachable}
              onPress={() => navigate(ROUTES.restore, backup)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
