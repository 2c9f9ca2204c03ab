import { useState } from 'react';
import { View } from 'react-native';
import { useField } from '../../hooks/forms';
import {
  ChoiceRow,
  Field,
  Segments,
  Select,
  Sheet,
  SheetPage,
  Toggle,
} from '../ui';

export function SegmentsField({ name, label, options }) {
  const { value, onChange } = useField(name);
  return (
    <Field label={label}>
      <Segments
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

export function ToggleField({ name, label }) {
  const { value, onChange } = useField(name);
  return <Toggle label={label} value={value} onChange={onChange} />;
}

/** A sheet of `[{ value, title }]` that closes on a choice. */
export function ChoiceSheet({
  title,
  text,
  options,
  value,
  onChange,
  onClose,
}) {
  function choose(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet onClose={onClose}>
      <SheetPage title={title} text={text}>
        <View role="radiogroup" aria-label={title}>
          {options.map(option => (
            <ChoiceRow
              key={option.value}
              title={option.title}
              chosen={option.value === value}
              onPress={() => choose(option)}
            />
          ))}
        </View>
      </SheetPage>
    </Sheet>
  );
}

export function Chooser({ options, value, onChange, ...props }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Select
        value={options.find(option => option.value === value)?.title}
        onPress={() => setOpen(true)}
        {...props}
      />
      {open && (
        <ChoiceSheet
          title={props.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function ChoiceField({ name, ...props }) {
  return <Chooser {...useField(name)} {...props} />;
}
