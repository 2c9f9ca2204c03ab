import { corner, shadow, size, space, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { useClearance } from './scrolling';
import { Touch } from './Touch';

export function FloatingButton({ label, onPress }) {
  const bottom = useClearance().button;
  return (
    <Touch
      label={label}
      onPress={() => onPress()}
      style={[useStyles().button, { bottom }]}
    >
      <Icon name="plus" ink="onAccent" size={28} />
    </Touch>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    position: 'absolute',
    right: space.xl,
    width: size.floatingButton,
    height: size.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
    boxShadow: shadow.button,
  },
}));
