import { StyleSheet, View } from 'react-native';
import { light } from '../../theme';

/** Alcove's mark: two arches, the same in light and dark. */
export function Mark() {
  return (
    <View aria-hidden style={styles.wall}>
      <View style={styles.opening} />
      <View style={styles.recess} />
    </View>
  );
}

const arch = (width, height, backgroundColor) => ({
  position: 'absolute',
  right: 26,
  bottom: 22,
  width,
  height,
  borderTopLeftRadius: width / 2,
  borderTopRightRadius: width / 2,
  backgroundColor,
});

const styles = StyleSheet.create({
  wall: {
    width: 96,
    height: 96,
    borderRadius: 24,
    backgroundColor: light.accent,
  },
  opening: arch(44, 52, light.tint),
  recess: arch(32, 42, light.selected),
});
