import * as v from 'valibot';
import { useDraftedForm, useFormStart } from '../../hooks/forms';
import { usePractice } from '../../hooks/practice';
import { Form, FormPage, TextField } from '../forms';

function SettingForm({ start, rule, ...field }) {
  const form = useDraftedForm({
    start,
    rules: v.object({ [field.name]: rule }),
    save: usePractice().settings.save,
  });
  return (
    <Form form={form}>
      <TextField {...field} autoFocus />
    </Form>
  );
}

/** A screen that edits the one typed setting called `name`. */
export function SettingPage(props) {
  const start = useFormStart({}, ({ settings }) => ({
    editing: true,
    initial: { [props.name]: String(settings.current()[props.name] ?? '') },
  }));
  return <FormPage start={start} as={SettingForm} {...props} />;
}
