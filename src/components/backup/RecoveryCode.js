import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { codeInGroups } from '../../rules/backup';
import { Card, Input, Row, Text } from '../ui';

export function RecoveryCode({ code }) {
  const { t } = useTranslation();
  return (
    <Card hero role="group" aria-label={t('backup.code')}>
      <Row wrap gap="lg" style={styles.groups}>
        {codeInGroups(code).map((group, place) => (
          <Text key={place} variant="figure" figures style={styles.group}>
            {group}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

export function CodeInput(props) {
  const { t } = useTranslation();
  return (
    <Input
      label={t('backup.code')}
      hint={t('backup.codeHint')}
      autoCapitalize="characters"
      autoFocus
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  groups: { justifyContent: 'center' },
  group: { letterSpacing: 1.5 },
});
