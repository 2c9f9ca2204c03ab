import { Animated, View } from 'react-native';
import { useSpring } from '../../hooks/accessibility';
import { corner, size, space, themedStyles } from '../../theme';
import { Text } from './Text';
import { Touch } from './Touch';

/** A switch whose label is part of its touch target. */
export function Toggle({ label, value, onChange, compact }) {
  const styles = useStyles();
  const translateX = useSpring(value ? 16 : 0);
  return (
    <Touch
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, !compact && styles.roomy]}
    >
      <Text
        variant={compact ? 'small' : 'body'}
        ink={compact ? 'secondary' : 'text'}
      >
        {label}
      </Text>
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    maxWidth: '100%',
    minHeight: size.touch,
  },
  roomy: { minHeight: size.control, paddingVertical: space.sm },
  track: {
    width: 40,
    padding: 3,
    borderRadius: corner.pill,
    backgroundColor: palette.edge,
  },
  on: { backgroundColor: palette.accent },
  knob: {
    width: 18,
    height: 18,
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
}));
