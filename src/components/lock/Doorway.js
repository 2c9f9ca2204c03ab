import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, size, space, themedStyles } from '../../theme';
import { Stack } from '../ui';

/** A screen that stands before the records: a message, with its actions at the foot. */
export function Doorway({ actions, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.page}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingTop: top + space.xxl, paddingBottom: bottom + space.wide },
      ]}
    >
      <Stack gap="sm" style={styles.message}>
        {children}
      </Stack>
      <Stack>{actions}</Stack>
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { backgroundColor: palette.page },
  content: {
    ...column(size.formColumn),
    flexGrow: 1,
    gap: space.xl,
    paddingHorizontal: space.xxl,
  },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
