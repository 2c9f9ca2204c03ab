import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './buttons';
import { Input } from './Input';
import { Notice } from './Notice';
import { SheetPage, useCloseSheet } from './Sheet';
import { explain } from '../../i18n';

export function TaskError({ error }) {
  return Boolean(error) && <Notice tone="danger" text={explain(error)} />;
}

/** A sheet's page that asks before `task` runs; with `word`, that must be typed first. */
export function Confirmation({
  title,
  text,
  word,
  confirm,
  task,
  tone = 'danger',
  children,
}) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <SheetPage title={title} text={text}>
      {children}
      {word && (
        <Input
          label={t('form.typeToConfirm', { word })}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
        />
      )}
      <TaskError error={task.error} />
      <Button
        title={confirm}
        tone={tone}
        busy={task.busy}
        disabled={Boolean(word) && typed.trim() !== word}
        onPress={task.run}
      />
      <Button
        title={t('action.cancel')}
        tone="plain"
        onPress={useCloseSheet()}
      />
    </SheetPage>
  );
}
