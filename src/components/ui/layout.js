import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

export function Stack({ gap = 'md', grow, style, ...props }) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...props} />;
}

/** With `wrap`, what does not fit moves to a line below instead of being squeezed. */
export function Row({ wrap, spread, top, style, ...props }) {
  return (
    <Stack
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
      {...props}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(space).map(([name, gap]) => [name, { gap }]),
  ),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', alignContent: 'center' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
