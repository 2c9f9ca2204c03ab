import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePractice } from '../../hooks/practice';
import { useFormats } from '../../hooks/settings';
import { useTask } from '../../hooks/task';
import { inLine } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { dayOf } from '../../rules/days';
import { OUTCOMES } from '../../rules/session';
import { size, space } from '../../theme';
import { Button, Card, Icon, Row, Stack, TapGuard, Text, Touch } from '../ui';
import { StatusPill } from './SessionRow';

export function SessionHero({ session }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { sessions } = usePractice();
  const marking = useTask(status => sessions.mark(session.id, status), {
    toastErrors: true,
  });
  // The present outcome's button becomes its undo, so the others keep their places.
  const choices = OUTCOMES.map(status =>
    status === session.status ? 'scheduled' : status,
  );
  const when = `${formats.shortDay(dayOf(session.startAt))}, ${formats.hours(session)}`;

  return (
    <Card hero style={styles.card}>
      <Stack gap="none">
        <Row wrap gap="none">
          <Touch
            onPress={() =>
              navigation.push(ROUTES.client, { clientId: session.clientId })
            }
            style={styles.client}
          >
            <Text variant="figure" numberOfLines={3}>
              {session.client.fullName}
            </Text>
            <Icon name="chevron-right" />
          </Touch>
          <StatusPill status={session.status} raised />
        </Row>
        <Text variant="small" ink="secondary">
          {inLine(when, t(`sessions.modes.${session.mode}`))}
        </Text>
      </Stack>
      <Stack gap="sm">
        <Text variant="label" ink="secondary">
          {t('sessions.markAs')}
        </Text>
        <Row wrap gap="sm">
          {choices.map((status, place) => (
            <Button
              key={place}
              title={t(`sessions.status.${status}`)}
              tone="raised"
              small
              grow
              onPress={() => marking.run(status)}
            />
          ))}
          <TapGuard key={session.status} />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, paddingBottom: space.lg },
  client: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
  },
});
