import { StyleSheet, View } from 'react-native';
import { corner, space, tones, usePalette } from '../../theme';
import { Text } from './Text';

export function Pill({ text, tone = 'accent', raised }) {
  const { ink, ground } = tones[tone];
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: usePalette()[raised ? 'card' : ground] },
      ]}
    >
      <Text variant="caption" weight="semibold" ink={ink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.card,
  },
});
