import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/settings';
import { ROUTES } from '../../navigation/routes';
import { LinkButton, ListRow, Notice, RowGroup } from '../ui';

/** What is waiting, shown only when there is something. */
export function LooseEnds({ unmarked, owing, backup }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { navigate } = useNavigation();
  return (
    <>
      {unmarked.total + owing.total > 0 && (
        <RowGroup>
          {unmarked.total > 0 && (
            <ListRow
              icon="calendar-check-outline"
              title={t('today.unmarked', { count: unmarked.total })}
              onPress={() => navigate(ROUTES.unmarked)}
            />
          )}
          {owing.total > 0 && (
            <ListRow
              icon="cash-clock"
              title={t('today.owing', { count: owing.total })}
              value={formats.roundMoney(owing.amount)}
              onPress={() => navigate(ROUTES.owing)}
            />
          )}
        </RowGroup>
      )}
      {backup.overdue && (
        <Notice icon="cloud-upload-outline" text={t('today.backupOverdue')}>
          <LinkButton
            title={t('today.backUp')}
            onPress={() => navigate(ROUTES.backup)}
          />
        </Notice>
      )}
    </>
  );
}
