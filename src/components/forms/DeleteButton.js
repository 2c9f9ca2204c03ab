import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '../../hooks/task';
import { Button, Confirmation, Sheet } from '../ui';

/** Deletes the record that a drafted form is editing, after asking. */
export function DeleteButton({ form, remove, title, question, text }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const task = useTask(async () => form.finish(await remove()));
  return (
    <>
      <Button
        title={title}
        icon="trash-can-outline"
        tone="danger"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet onClose={() => setAsking(false)}>
          <Confirmation
            title={question}
            text={text}
            confirm={t('action.delete')}
            task={task}
          />
        </Sheet>
      )}
    </>
  );
}
