import { useContext, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { RevealContext } from '../../hooks/reveal';
import {
  faces,
  size,
  space,
  themedStyles,
  type,
  usePalette,
} from '../../theme';
import { Field, useFieldBox } from './Field';

/** The outlined text box. Keyboards are asked not to correct, suggest or fill it. */
export function InputBox({
  label,
  error,
  before,
  after,
  tall,
  style,
  ...props
}) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const box = useRef(null);
  const reveal = useContext(RevealContext);

  function follow(hasFocus) {
    setFocused(hasFocus);
    reveal?.(hasFocus ? box : null);
  }

  return (
    <View ref={box} style={[useFieldBox({ focused, error }), style]}>
      {before}
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        placeholderTextColor={usePalette().secondary}
        onFocus={() => follow(true)}
        onBlur={() => follow(false)}
        style={[
          styles.input,
          props.multiline && styles.lines,
          tall && styles.tall,
        ]}
        {...props}
      />
      {after}
    </View>
  );
}

export function Input({ hint, grow, ...props }) {
  return (
    <Field label={props.label} error={props.error} hint={hint} grow={grow}>
      <InputBox {...props} />
    </Field>
  );
}

const useStyles = themedStyles(palette => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    fontFamily: faces.regular,
    fontSize: type.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: {
    minHeight: 100,
    maxHeight: 240,
    lineHeight: type.body.lineHeight,
    textAlignVertical: 'top',
  },
  tall: { minHeight: 240 },
}));
