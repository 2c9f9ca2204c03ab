import { View } from 'react-native';
import { corner, size, space, themedStyles } from '../../theme';
import { Text } from './Text';
import { Touch } from './Touch';

/** One of a few `[{ value, title }]`: an answer or, with `tabs`, a part of the screen. */
export function Segments({ label, options, value, onChange, tabs }) {
  const styles = useStyles();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}
    >
      {options.map(option => {
        const chosen = option.value === value;
        const state = tabs
          ? { role: 'tab', 'aria-selected': chosen }
          : { role: 'radio', 'aria-checked': chosen };
        return (
          <Touch
            key={option.value}
            {...state}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant="small"
              weight="semibold"
              ink={chosen ? 'onSelected' : 'text'}
              centred
            >
              {option.title}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: corner.card,
    backgroundColor: palette.hairline,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.control,
  },
  chosen: { backgroundColor: palette.selected },
}));
