import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { ChoiceSheet } from '../../components/forms';
import { ListRow, Page, RowGroup, Scroll, Text } from '../../components/ui';
import { useNow } from '../../hooks/app';
import { useBackupStatus } from '../../hooks/backup';
import { usePractice } from '../../hooks/practice';
import { useSettings } from '../../hooks/settings';
import { useTask } from '../../hooks/task';
import { ROUTES } from '../../navigation/routes';
import { dayOf, daysBetween } from '../../rules/days';

const LOCK_TIMEOUTS_MIN = [1, 2, 5, 10, 15, 30];

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings } = usePractice();
  const { currency, defaultDurationMin, lockTimeoutMin } = useSettings();
  const today = dayOf(useNow());
  const lastBackupAt = useBackupStatus().data?.lastBackupAt;
  const [choosing, setChoosing] = useState(false);
  const timeout = useTask(
    minutes => settings.save({ lockTimeoutMin: minutes }),
    { toastErrors: true },
  );
  const to = route => () => navigation.navigate(route);
  const inMinutes = minutes => t('settings.minutes', { minutes });

  return (
    <Page title={t('settings.title')}>
      <Scroll>
        <Text variant="label" ink="secondary" role="heading">
          {t('settings.practice')}
        </Text>
        <RowGroup>
          <ListRow
            icon="cash"
            title={t('settings.currency')}
            value={currency}
            onPress={to(ROUTES.currency)}
          />
          <ListRow
            icon="timer-outline"
            title={t('settings.sessionLength')}
            value={inMinutes(defaultDurationMin)}
            onPress={to(ROUTES.sessionLength)}
          />
          <ListRow
            icon="card-account-details-outline"
            title={t('settings.practitioner')}
            onPress={to(ROUTES.practitioner)}
          />
        </RowGroup>
        <Text variant="label" ink="secondary" role="heading">
          {t('settings.privacy')}
        </Text>
        <RowGroup>
          <ListRow
            icon="lock-outline"
            title={t('settings.lockTimeout')}
            value={inMinutes(lockTimeoutMin)}
            onPress={() => setChoosing(true)}
          />
          <ListRow
            icon="cloud-lock-outline"
            title={t('backup.title')}
            value={
              lastBackupAt &&
              t('settings.daysAgo', {
                count: Math.max(daysBetween(dayOf(lastBackupAt), today), 0),
              })
            }
            onPress={to(ROUTES.backup)}
          />
          <ListRow
            icon="import"
            title={t('import.title')}
            onPress={to(ROUTES.importClients)}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="information-outline"
            title={t('about.title')}
            value={version}
            onPress={to(ROUTES.about)}
          />
        </RowGroup>
      </Scroll>
      {choosing && (
        <ChoiceSheet
          title={t('settings.lockTimeout')}
          text={t('settings.lockTimeoutText')}
          options={LOCK_TIMEOUTS_MIN.map(value => ({
            value,
            title: inMinutes(value),
          }))}
          value={lockTimeoutMin}
          onChange={timeout.run}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  );
}
