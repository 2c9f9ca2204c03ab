import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useApp } from '../../hooks/app';
import { useField } from '../../hooks/forms';
import { useFormats } from '../../hooks/settings';
import { EARLIEST_DAY, dayOf, instantOf, timeOf } from '../../rules/days';
import { IconButton, Select } from '../ui';

// Where the picker opens for a birth date, to save scrolling back from today.
const LIKELY_BIRTH = '1985-06-15';
// A day on which no clocks change, so that every time of day exists.
const STEADY_DAY = '2001-01-15';

function PickerField({ mode, instant, maximumDate, onPick, ...props }) {
  const { DatePicker, locale } = useApp().device;
  const [open, setOpen] = useState(false);

  function show() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function pick(date) {
    setOpen(false);
    onPick(date);
  }

  return (
    <>
      <Select onPress={show} {...props} />
      {open && (
        <DatePicker
          mode={mode}
          title={props.label}
          value={new Date(instant)}
          minimumDate={new Date(instantOf(EARLIEST_DAY))}
          maximumDate={maximumDate}
          uses24Hour={locale().uses24Hour}
          onPick={pick}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** With a `placeholder` the day is optional, and can be cleared. */
export function DayField({ name, birth, ...props }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useApp().device.clock.now();
  const { value, onChange, ...field } = useField(name);
  const clearable = Boolean(props.placeholder && value);
  return (
    <PickerField
      mode="date"
      icon="calendar-outline"
      value={
        value && (birth ? formats.fullDate(value) : formats.shortDay(value))
      }
      instant={instantOf(value || (birth ? LIKELY_BIRTH : dayOf(now)))}
      maximumDate={birth ? new Date(now) : undefined}
      onPick={date => onChange(dayOf(date))}
      after={
        clearable && (
          <IconButton
            icon="close-circle"
            label={t('form.clearDate')}
            onPress={() => onChange('')}
          />
        )
      }
      {...field}
      {...props}
    />
  );
}

export function TimeField({ name, ...props }) {
  const formats = useFormats();
  const { value, onChange, ...field } = useField(name);
  const instant = instantOf(STEADY_DAY, value);
  return (
    <PickerField
      mode="time"
      icon="clock-outline"
      value={formats.time(instant)}
      instant={instant}
      onPick={date => onChange(timeOf(date))}
      {...field}
      {...props}
    />
  );
}
