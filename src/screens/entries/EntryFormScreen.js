import { useTranslation } from 'react-i18next';
import { BodyField } from '../../components/entries/BodyField';
import { DayField, DeleteButton, Form, FormPage } from '../../components/forms';
import { Text } from '../../components/ui';
import { useApp } from '../../hooks/app';
import { useDraftedForm, useFormStart } from '../../hooks/forms';
import { usePractice } from '../../hooks/practice';
import { useFormats } from '../../hooks/settings';
import { dayOf } from '../../rules/days';
import { entryRules } from '../../rules/entry';

function EntryForm({ start }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { entries } = usePractice();
  const { editing, client } = start;
  const form = useDraftedForm({
    start,
    rules: entryRules,
    save: (fields, options) =>
      editing
        ? entries.edit(editing.id, fields, options)
        : entries.add(client.id, fields, options),
  });
  return (
    <Form form={form}>
      <Text weight="semibold">{client.fullName}</Text>
      <DayField name="date" label={t('form.date')} />
      <BodyField autoFocus={!editing} />
      {editing && (
        <DeleteButton
          form={form}
          remove={() => entries.remove(editing.id)}
          title={t('entries.delete')}
          question={t('entries.deleteTitle')}
          text={t('entries.deleteText', {
            date: formats.fullDate(editing.date),
            name: client.fullName,
          })}
        />
      )}
    </Form>
  );
}

export function EntryFormScreen({ route }) {
  const { t } = useTranslation();
  const { clock } = useApp().device;
  const { clientId, entryId } = route.params;
  const start = useFormStart(
    { clientId, entryId },
    async ({ clients, entries }) => {
      const editing = entryId && (await entries.get(entryId));
      const initial = {
        date: editing?.date ?? dayOf(clock.now()),
        body: editing?.body ?? '',
      };
      return { editing, initial, client: await clients.get(clientId) };
    },
  );
  return (
    <FormPage
      title={t(entryId ? 'entries.edit' : 'entries.new')}
      start={start}
      as={EntryForm}
    />
  );
}
