import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import {
  ListRow,
  Mark,
  Page,
  RowGroup,
  Scroll,
  Stack,
  Text,
} from '../../components/ui';
import { space } from '../../theme';

const PROMISE_ICONS = {
  device: 'cellphone-lock',
  network: 'wifi-off',
  loss: 'cloud-lock-outline',
};

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('about.title')}>
      <Scroll tabIndex={0}>
        <Stack gap="sm" style={styles.identity}>
          <Mark />
          <Text variant="title">{t('about.name')}</Text>
          <Text variant="small" ink="secondary">
            {t('about.version', { version })}
          </Text>
        </Stack>
        <RowGroup>
          {Object.entries(PROMISE_ICONS).map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`about.promises.${name}.title`)}
              caption={t(`about.promises.${name}.text`)}
            />
          ))}
        </RowGroup>
        <Text variant="caption" ink="secondary" centred>
          {t('about.credits')}
        </Text>
      </Scroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: space.lg },
});
