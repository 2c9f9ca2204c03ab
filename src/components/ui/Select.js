import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { Field, useFieldBox } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

/** A field that is filled by choosing. `after` is a control in place of the icon. */
export function Select({
  ref,
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  after,
  onPress,
  ...field
}) {
  const shown = value || placeholder;
  return (
    <Field label={label} {...field}>
      <View style={useFieldBox(field)}>
        <Touch
          ref={ref}
          label={`${label}: ${shown}`}
          onPress={() => onPress()}
          style={styles.choice}
        >
          <Text ink={value ? 'text' : 'secondary'} grow>
            {shown}
          </Text>
          {!after && <Icon name={icon} />}
        </Touch>
        {after}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control - 2,
    paddingLeft: 14,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
});
