import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/app';
import { useDialer } from '../../hooks/clients';
import { useFormats } from '../../hooks/settings';
import { inLine } from '../../i18n';
import { ageOn, dayOf } from '../../rules/days';
import { Card, IconButton, Pill, Row, Rule, Stack, Text } from '../ui';
import { Initials } from './Initials';

// The header cuts a name off at two lines, so a long one is repeated in full.
const LONG_NAME = 24;

function Fact({ label, grow, children }) {
  return (
    <Stack gap="hair" grow={grow}>
      <Text variant="caption" ink="secondary">
        {label}
      </Text>
      <Text variant="small" selectable>
        {children}
      </Text>
    </Stack>
  );
}

export function ProfileCard({ client }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = dayOf(useNow());
  const dial = useDialer();
  const {
    fullName,
    preferredName,
    dateOfBirth,
    phone,
    email,
    tags,
    concern,
    emergencyPhone,
  } = client;
  const emergency = inLine(client.emergencyName, emergencyPhone);
  const lines = [
    preferredName && `${t('clients.goesBy')} ${preferredName}`,
    dateOfBirth &&
      inLine(
        formats.fullDate(dateOfBirth),
        t('clients.age', { count: ageOn(today, dateOfBirth) }),
      ),
    email,
  ].filter(Boolean);

  return (
    <Card>
      {fullName.length > LONG_NAME && <Text weight="semibold">{fullName}</Text>}
      <Row>
        <Initials name={fullName} large />
        <Stack gap="none" grow>
          <Text weight="medium" ink={phone ? 'text' : 'secondary'} selectable>
            {phone ?? t('clients.noPhone')}
          </Text>
          {lines.map(line => (
            <Text key={line} variant="small" ink="secondary" selectable>
              {line}
            </Text>
          ))}
        </Stack>
      </Row>
      {(tags.length > 0 || client.archived) && (
        <Row wrap gap="sm">
          {client.archived && (
            <Pill tone="quiet" text={t('clients.archived')} />
          )}
          {tags.map(tag => (
            <Pill key={tag} text={tag} />
          ))}
        </Row>
      )}
      {Boolean(concern || emergency) && <Rule />}
      {concern && <Fact label={t('clientField.concern')}>{concern}</Fact>}
      {emergency !== '' && (
        <Row>
          <Fact label={t('clients.emergency')} grow>
            {emergency}
          </Fact>
          {emergencyPhone && (
            <IconButton
              icon="phone-outline"
              tone="accent"
              label={t('clients.callEmergency')}
              onPress={() => dial(emergencyPhone)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
