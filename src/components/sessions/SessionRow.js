import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../hooks/settings';
import { inLine } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { isPaid } from '../../rules/balance';
import { dayOf } from '../../rules/days';
import { endOf } from '../../rules/session';
import { corner, space, themedStyles } from '../../theme';
import { Card, Pill, Row, Text } from '../ui';

const STATUS_TONES = {
  scheduled: 'accent',
  completed: 'good',
  cancelled: 'quiet',
  noShow: 'warning',
};

export function StatusPill({ status, raised }) {
  const { t } = useTranslation();
  return (
    <Pill
      tone={STATUS_TONES[status]}
      text={t(`sessions.status.${status}`)}
      raised={raised}
    />
  );
}

/** Headed by the client's name or, with `byDate`, the day. `dated` adds the day to a name. */
export const SessionRow = memo(function SessionRow({ session, byDate, dated }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const navigation = useNavigation();
  const day = (byDate || dated) && formats.shortDay(dayOf(session.startAt));
  const money =
    session.owed > 0
      ? t('payments.due', { amount: formats.roundMoney(session.owed) })
      : isPaid(session) && t('payments.paid');
  return (
    <Card
      onPress={() => navigation.push(ROUTES.session, { sessionId: session.id })}
      style={styles.row}
    >
      <View style={styles.hours}>
        <Text variant="label" ink="accent" figures>
          {formats.time(session.startAt)}
        </Text>
        <Text variant="caption" ink="secondary" figures>
          {formats.time(endOf(session))}
        </Text>
      </View>
      <Row grow wrap gap="xs">
        <View style={styles.words}>
          <Text weight="medium" numberOfLines={2}>
            {byDate ? day : session.fullName}
          </Text>
          <Text variant="caption" ink="secondary">
            {inLine(dated && day, t(`sessions.modes.${session.mode}`), money)}
          </Text>
        </View>
        <StatusPill status={session.status} />
      </Row>
    </Card>
  );
});

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  hours: {
    minWidth: 62,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 7,
    borderRadius: corner.control,
    backgroundColor: palette.tint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
}));
