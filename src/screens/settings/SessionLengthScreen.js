import { useTranslation } from 'react-i18next';
import { SettingPage } from '../../components/settings/SettingPage';
import { minutes } from '../../rules/fields';

export function SessionLengthScreen() {
  const { t } = useTranslation();
  return (
    <SettingPage
      title={t('settings.sessionLength')}
      name="defaultDurationMin"
      rule={minutes}
      label={t('settings.sessionLengthLabel')}
      hint={t('settings.sessionLengthHint')}
      inputMode="numeric"
    />
  );
}
