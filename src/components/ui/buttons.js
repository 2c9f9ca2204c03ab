import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, size, space, tones, usePalette } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

export function Button({
  title,
  icon,
  tone = 'solid',
  small,
  grow,
  busy,
  onPress,
  ...props
}) {
  const palette = usePalette();
  const { ink, ground } = tones[tone];
  return (
    <Touch
      label={title}
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        { backgroundColor: palette[ground] },
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        <>
          {icon && <Icon name={icon} ink={ink} size={20} />}
          <Text
            variant={small ? 'small' : 'body'}
            weight="semibold"
            ink={ink}
            centred
          >
            {title}
          </Text>
        </>
      )}
    </Touch>
  );
}

export function LinkButton({ title, ink = 'accent', onPress, ...props }) {
  return (
    <Touch style={styles.link} onPress={() => onPress()} {...props}>
      <Text variant="small" weight="semibold" ink={ink}>
        {title}
      </Text>
    </Touch>
  );
}

/** With no `tone` it is a bare icon, for use inside a row or a field. */
export function IconButton({ icon, tone, square, onPress, ...props }) {
  const { ink, ground } = tones[tone] ?? {};
  return (
    <Touch
      style={[
        styles.round,
        square && styles.square,
        { backgroundColor: usePalette()[ground] },
      ]}
      onPress={() => onPress()}
      {...props}
    >
      <Icon name={icon} ink={ink} />
    </Touch>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.control,
    paddingHorizontal: space.xxl,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.lg },
  grow: { flexGrow: 1, paddingHorizontal: space.xs },
  link: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  round: {
    ...centred,
    width: size.touch,
    height: size.touch,
    borderRadius: corner.pill,
  },
  square: { borderRadius: corner.control },
});
