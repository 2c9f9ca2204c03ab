import { useState } from 'react';
import { Button, Sheet, SheetPage } from '../../src/components/ui';
import { t } from '../../src/i18n';
import { dayOf, instantOf, isDay, timeOf } from '../../src/rules/days';

/** The Device's `DatePicker`, on the browser's own date and time inputs. */
export function DatePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onPick,
  onCancel,
}) {
  const isDate = mode === 'date';
  const [text, setText] = useState((isDate ? dayOf : timeOf)(value));
  const limits = isDate && {
    min: dayOf(minimumDate),
    max: maximumDate ? dayOf(maximumDate) : '2999-12-31',
  };
  const pick = () =>
    onPick(new Date(isDate ? instantOf(text) : instantOf(dayOf(value), text)));
  return (
    <Sheet onClose={onCancel}>
      <SheetPage title={title}>
        <input
          className="picker"
          type={mode}
          aria-label={title}
          value={text}
          onChange={event => setText(event.target.value)}
          {...limits}
        />
        <Button
          title={t('action.done')}
          disabled={isDate ? !isDay(text) : !text}
          onPress={pick}
        />
      </SheetPage>
    </Sheet>
  );
}
