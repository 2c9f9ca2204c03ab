import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { IconTile } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';

/** What stands in place of content: why there is none, and what to do next. */
export function Placard({ icon, tone, title, text, children }) {
  return (
    <Stack gap="sm" style={styles.placard}>
      <IconTile name={icon} tone={tone} large />
      <Text variant="heading" role="heading" centred style={styles.line}>
        {title}
      </Text>
      <Text variant="small" ink="secondary" centred style={styles.line}>
        {text}
      </Text>
      <Stack gap="xs" style={styles.actions}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  placard: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  line: { maxWidth: '100%' },
  actions: { alignItems: 'center', maxWidth: '100%', marginTop: space.sm },
});
