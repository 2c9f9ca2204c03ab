import { Text as NativeText } from 'react-native';
import { faces, themedStyles, type } from '../../theme';

export function Text({
  variant = 'body',
  ink = 'text',
  weight,
  centred,
  figures,
  grow,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <NativeText
      style={[
        styles[variant],
        styles[ink],
        styles[weight],
        centred ? styles.centred : styles.leading,
        figures && styles.figures,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const each = (values, property) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      { [property]: value },
    ]),
  );

const useStyles = themedStyles(palette => ({
  ...type,
  ...each(palette, 'color'),
  ...each(faces, 'fontFamily'),
  // Right-to-left names line up with their neighbours.
  leading: { textAlign: 'left', flexShrink: 1 },
  centred: { textAlign: 'center', flexShrink: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
}));
