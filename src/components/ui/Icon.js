import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import { corner, tones, usePalette } from '../../theme';

export function Icon({ name, ink = 'secondary', size = 22 }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[ink]}
    />
  );
}

/** An icon on a tinted tile or, when `large`, in a tinted circle. */
export function IconTile({ name, tone = 'accent', large }) {
  const { ink, ground } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        large && styles.circle,
        { backgroundColor: usePalette()[ground] },
      ]}
    >
      <Icon name={name} ink={ink} size={large ? 28 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { width: 64, height: 64, borderRadius: corner.pill },
});
