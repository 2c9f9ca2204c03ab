import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Doorway } from '../../components/lock/Doorway';
import { Button, Mark, Notice, Text } from '../../components/ui';
import { useApp } from '../../hooks/app';
import { explain } from '../../i18n';
import { space } from '../../theme';

export function LockScreen({ status, problem }) {
  const { t } = useTranslation();
  const { gate, crashReports } = useApp();
  const [returning, setReturning] = useState(true);
  useEffect(() => {
    gate.wasUnlockedBefore().then(setReturning, crashReports.report);
  }, [gate, crashReports]);

  return (
    <Doorway
      actions={
        <>
          {problem && (
            <Notice tone="warning" text={explain({ code: problem })} />
          )}
          <Button
            title={t('lock.unlock')}
            icon="fingerprint"
            busy={status === 'unlocking'}
            onPress={gate.unlock}
          />
        </>
      }
    >
      <Mark />
      <Text variant="display" role="heading" style={styles.name}>
        {t('about.name')}
      </Text>
      <Text variant="small" ink="secondary" centred>
        {t(returning ? 'lock.locked' : 'lock.welcome')}
      </Text>
    </Doorway>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: space.md },
});
