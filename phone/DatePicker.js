import { useEffect, useState } from 'react';
import { Button, Sheet, SheetPage } from '../src/components/ui';
import { t } from '../src/i18n';

export function createDatePicker({
  DateTimePicker,
  DateTimePickerAndroid,
  isAndroid,
}) {
  function AndroidDialog(props) {
    // Opened once, with the first props: opening it again would undo the user's choice.
    const [first] = useState(props);
    useEffect(() => {
      const {
        mode,
        value,
        minimumDate,
        maximumDate,
        uses24Hour,
        onPick,
        onCancel,
      } = first;
      DateTimePickerAndroid.open({
        mode,
        value,
        minimumDate,
        maximumDate,
        is24Hour: uses24Hour,
        startOnYearSelection: Boolean(maximumDate),
        onValueChange: (_, date) => onPick(date),
        onDismiss: onCancel,
        onError: onCancel,
      });
      return () => {
        DateTimePickerAndroid.dismiss(mode).catch(onCancel);
      };
    }, [first]);
    return null;
  }

  function IosSheet({
    mode,
    title,
    value,
    minimumDate,
    maximumDate,
    onPick,
    onCancel,
  }) {
    const [date, setDate] = useState(value);
    return (
      <Sheet onClose={onCancel}>
        <SheetPage title={title}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' && !maximumDate ? 'inline' : 'spinner'}
            value={date}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onValueChange={(_, chosen) => setDate(chosen)}
          />
          <Button title={t('action.done')} onPress={() => onPick(date)} />
        </SheetPage>
      </Sheet>
    );
  }

  return isAndroid ? AndroidDialog : IosSheet;
}
