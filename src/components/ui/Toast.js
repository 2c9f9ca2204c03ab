import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/accessibility';
import { clearToast, useToast } from '../../store/toast';
import { corner, shadow, size, space, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const SHOWN_MS = { good: 2200, danger: 5000 };
// Astride the header's edge, leaving its title and buttons in view.
const BELOW_BACK = 60;

export function Toast() {
  const styles = useStyles();
  const current = useToast(state => state.current);
  const { top } = useSafeAreaInsets();
  useAnnouncement(current?.text);
  useEffect(() => {
    const timer = current && setTimeout(clearToast, SHOWN_MS[current.tone]);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View role="status" style={[styles.place, { top: top + BELOW_BACK }]}>
      {current && (
        <Row gap="sm" style={styles.toast}>
          <Icon
            name={
              current.tone === 'good'
                ? 'check-circle-outline'
                : 'alert-circle-outline'
            }
            ink="page"
          />
          <Text variant="small" weight="medium" ink="page">
            {current.text}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: size.formColumn,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.card,
    backgroundColor: palette.text,
    boxShadow: shadow.floating,
  },
}));
