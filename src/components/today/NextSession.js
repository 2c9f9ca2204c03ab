import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDialer } from '../../hooks/clients';
import { useFormats } from '../../hooks/settings';
import { inLine } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { MINUTE } from '../../rules/session';
import { Card, Headline, IconButton, Row, Touch } from '../ui';

export function NextSession({ session, now }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const dial = useDialer();
  const { id, fullName, phone, mode } = session;
  const minutes = Math.ceil((session.startAt - now) / MINUTE);
  const label =
    minutes <= 0 ? 'today.now' : minutes <= 90 ? 'today.nextIn' : 'today.next';
  return (
    <Card hero>
      <Row>
        <Touch
          onPress={() => navigation.navigate(ROUTES.session, { sessionId: id })}
          style={styles.session}
        >
          <Headline
            label={t(label, { minutes })}
            figure={fullName}
            caption={inLine(
              formats.hours(session),
              t(`sessions.modes.${mode}`),
            )}
          />
        </Touch>
        {phone && (
          <IconButton
            icon="phone"
            tone="solid"
            label={t('clients.call', { name: fullName })}
            onPress={() => dial(phone)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  session: { flex: 1 },
});
