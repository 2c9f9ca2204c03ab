import { View } from 'react-native';
import { initialsOf } from '../../rules/initials';
import { corner, themedStyles } from '../../theme';
import { Text } from '../ui';

export function Initials({ name, large }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, large && styles.large]}>
      <Text
        variant={large ? 'figure' : 'body'}
        weight="semibold"
        ink="accent"
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.tint,
  },
  large: { width: 60, height: 60 },
}));
