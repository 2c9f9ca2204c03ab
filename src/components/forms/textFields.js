import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useField } from '../../hooks/forms';
import { useFormats } from '../../hooks/settings';
import { IconButton, Input } from '../ui';

/** Return moves on to the field named `next`. */
export function TextField({ name, next, ...props }) {
  const { setFocus } = useFormContext();
  const { ref, value, onChange, error } = useField(name);
  const onward = next && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(next),
  };
  return (
    <Input
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={error}
      {...onward}
      {...props}
    />
  );
}

export function AmountField({ label, ...props }) {
  const { t } = useTranslation();
  const { currencySign } = useFormats();
  return (
    <TextField
      label={t('form.inCurrency', { label, currencySign })}
      inputMode="decimal"
      {...props}
    />
  );
}

export function PasswordField(props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      after={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'form.hideText' : 'form.showText')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
