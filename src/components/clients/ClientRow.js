import { memo } from 'react';
import { Text as Span, View } from 'react-native';
import { useApp } from '../../hooks/app';
import { useFormats } from '../../hooks/settings';
import { inLine, t } from '../../i18n';
import { dayOf } from '../../rules/days';
import { highlights } from '../../search';
import { faces, space, themedStyles } from '../../theme';
import { Card, Icon, Pill, Row, Text } from '../ui';
import { Initials } from './Initials';

function Highlighted({ pieces }) {
  const styles = useStyles();
  return pieces.map(({ text, lit }, i) =>
    lit ? (
      <Span key={i} style={styles.lit}>
        {text}
      </Span>
    ) : (
      text
    ),
  );
}

/** What matched besides the name or, failing that, what tells namesakes apart. */
function detailPieces({ preferredName, phone, dateOfBirth }, found) {
  const matched = [
    found.preferredName && [
      { text: `${t('clients.goesBy')} ` },
      ...found.preferredName,
    ],
    ...found.tags.map(pieces => [{ text: `${t('clients.tag')} ` }, ...pieces]),
    found.phone,
  ].filter(Boolean);
  if (matched.length > 0) {
    return matched.flatMap((pieces, i) =>
      i > 0 ? [{ text: ' · ' }, ...pieces] : pieces,
    );
  }
  const text = inLine(
    preferredName ? `${t('clients.goesBy')} ${preferredName}` : phone,
    dateOfBirth && t('clients.born', { year: dateOfBirth.slice(0, 4) }),
  );
  return text ? [{ text }] : null;
}

function sessionLine({ nextAt, lastSeenAt, lastBookedAt }, formats, now) {
  if (nextAt) {
    return dayOf(nextAt) === dayOf(now)
      ? t('clients.nextToday', { time: formats.time(nextAt) })
      : t('clients.next', { when: formats.moment(nextAt) });
  }
  if (lastBookedAt) {
    const date = formats.shortDate(dayOf(lastSeenAt ?? lastBookedAt));
    return t(lastSeenAt ? 'clients.lastSeen' : 'clients.lastBooked', { date });
  }
  return t('clients.noSessions');
}

export const ClientRow = memo(function ClientRow({
  client,
  typed = '',
  onPress,
}) {
  const styles = useStyles();
  const formats = useFormats();
  const { clock } = useApp().device;
  const found = highlights(client, typed);
  const details = detailPieces(client, found);
  const owes = client.balance > 0;
  return (
    <Card onPress={() => onPress(client)} style={styles.row}>
      <Initials name={client.fullName} />
      <Row grow wrap gap="xs">
        <View style={styles.words}>
          <Text weight="medium" numberOfLines={3}>
            {found.fullName ? (
              <Highlighted pieces={found.fullName} />
            ) : (
              client.fullName
            )}
          </Text>
          {details && (
            <Text variant="caption" ink="secondary" numberOfLines={2}>
              <Highlighted pieces={details} />
            </Text>
          )}
          <Text variant="caption" ink="secondary">
            {sessionLine(client, formats, clock.now())}
          </Text>
        </View>
        {client.archived && <Pill tone="quiet" text={t('clients.archived')} />}
        {owes && (
          <Pill
            tone="warning"
            text={t('payments.due', {
              amount: formats.roundMoney(client.balance),
            })}
          />
        )}
      </Row>
      {!owes && !client.archived && <Icon name="chevron-right" />}
    </Card>
  );
});

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  lit: {
    fontFamily: faces.bold,
    color: palette.text,
    backgroundColor: palette.tintEdge,
    borderRadius: 3,
  },
}));
