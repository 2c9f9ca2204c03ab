import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { PIN_LENGTH } from '../../rules/backup';
import { westernDigits } from '../../rules/digits';
import { Field, Row, Text, useFieldBox } from '../ui';

const PLACES = Array.from({ length: PIN_LENGTH }, (_, place) => place);

function Box({ filled, ...state }) {
  return (
    <View style={[useFieldBox(state), styles.box]}>
      <Text variant="title">{filled ? '•' : ''}</Text>
    </View>
  );
}

/** Six masked boxes over one real input. */
export function PinBoxes({ label, value, onChange, error, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error}>
      <View>
        <Row gap="sm" aria-hidden>
          {PLACES.map(place => (
            <Box
              key={place}
              filled={place < value.length}
              focused={
                focused && place === Math.min(value.length, PIN_LENGTH - 1)
              }
              error={error}
            />
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={text =>
            onChange(
              westernDigits(text).replace(/\D/g, '').slice(0, PIN_LENGTH),
            )
          }
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="off"
          importantForAutofill="no"
          secureTextEntry
          caretHidden
          style={[StyleSheet.absoluteFill, styles.unseen]}
          {...props}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center', minHeight: 56, paddingRight: 0 },
  // iOS ignores touches on anything fainter.
  unseen: { opacity: 0.02 },
});
