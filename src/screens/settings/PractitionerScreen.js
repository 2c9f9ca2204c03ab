import { useTranslation } from 'react-i18next';
import { SettingPage } from '../../components/settings/SettingPage';
import { longText, optional } from '../../rules/fields';

export function PractitionerScreen() {
  const { t } = useTranslation();
  return (
    <SettingPage
      title={t('settings.practitioner')}
      name="practitionerDetails"
      rule={optional(longText)}
      label={t('settings.practitionerLabel')}
      hint={t('settings.practitionerHint')}
      multiline
      tall
    />
  );
}
