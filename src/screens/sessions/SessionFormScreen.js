import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  ChoiceField,
  DayField,
  Form,
  FormPage,
  SegmentsField,
  TextField,
  TimeField,
} from '../../components/forms';
import {
  EditQuestion,
  consequencesOf,
} from '../../components/sessions/EditQuestion';
import { OverlapNotice } from '../../components/sessions/OverlapNotice';
import { Row, Select } from '../../components/ui';
import { useClient } from '../../hooks/clients';
import { useDraftedForm, useField, useFormStart } from '../../hooks/forms';
import { usePractice } from '../../hooks/practice';
import { ROUTES } from '../../navigation/routes';
import { amountAsTyped } from '../../rules/money';
import { MODES, REPEAT_WEEKS, sessionRules } from '../../rules/session';
import { toast } from '../../store/toast';

function ClientField({ onPress }) {
  const { t } = useTranslation();
  const { ref, value, error } = useField('clientId');
  const name = useClient(value).data?.fullName;
  return (
    <Select
      ref={ref}
      label={t('sessions.client')}
      placeholder={t('sessions.chooseClient')}
      icon="magnify"
      value={name}
      error={error}
      onPress={onPress}
    />
  );
}

function RepeatFields() {
  const { t } = useTranslation();
  const repeats = useWatch({ name: 'repeat.weeks' }) > 0;
  const options = REPEAT_WEEKS.map(value => ({
    value,
    title: t('sessions.every', { count: value }),
  }));
  return (
    <Row top>
      <ChoiceField
        name="repeat.weeks"
        label={t('sessions.repeat')}
        options={options}
        grow
      />
      {repeats && (
        <TextField
          name="repeat.times"
          label={t('sessions.times')}
          inputMode="numeric"
          selectTextOnFocus
          grow
        />
      )}
    </Row>
  );
}

function SessionForm({ start, route, navigation }) {
  const { t } = useTranslation();
  const { sessions } = usePractice();
  const { editing } = start;
  const form = useDraftedForm({
    start,
    rules: sessionRules,
    ask: fields => editing && consequencesOf(editing, fields),
    async save(fields, options) {
      if (editing) {
        await sessions.edit(editing.id, fields, options);
      } else {
        toast(
          t('sessions.booked', {
            count: (await sessions.book(fields, options)).length,
          }),
        );
      }
    },
  });

  // The picker comes back with a client, whose usual fee goes with them.
  const { setValue, getValues } = form.fields;
  const picked = useClient(route.params.pickedClientId).data;
  useEffect(() => {
    const { clientId, fee } = getValues();
    if (picked && picked.id !== clientId) {
      setValue('clientId', picked.id, { shouldValidate: true });
      const typedFirst = !clientId && fee !== '';
      if (!editing && !typedFirst) {
        setValue('fee', amountAsTyped(picked.defaultFee ?? 0), {
          shouldValidate: true,
        });
      }
    }
  }, [editing, getValues, picked, setValue]);

  return (
    <Form form={form}>
      <ClientField onPress={() => navigation.navigate(ROUTES.clientPicker)} />
      <Row top>
        <DayField name="day" label={t('form.date')} grow />
        <TimeField name="time" label={t('sessions.start')} grow />
      </Row>
      <OverlapNotice sessionId={editing?.id} />
      <Row top>
        <TextField
          name="durationMin"
          label={t('sessions.duration')}
          inputMode="numeric"
          next="fee"
          grow
        />
        <AmountField
          name="fee"
          label={t('payments.figures.fee')}
          next="notes"
          grow
        />
      </Row>
      <SegmentsField
        name="mode"
        label={t('sessions.mode')}
        options={MODES.map(value => ({
          value,
          title: t(`sessions.modes.${value}`),
        }))}
      />
      {!editing && <RepeatFields />}
      <TextField name="notes" label={t('sessions.notes')} multiline />
      {form.question && <EditQuestion form={form} session={editing} />}
    </Form>
  );
}

export function SessionFormScreen(screen) {
  const { t } = useTranslation();
  const { sessionId, bookNext, clientId, day } = screen.route.params;
  const params = { sessionId, bookNext, clientId, day };
  const start = useFormStart(params, ({ diary }) => diary.formStart(params));
  return (
    <FormPage
      title={t(sessionId && !bookNext ? 'sessions.edit' : 'sessions.new')}
      start={start}
      as={SessionForm}
      {...screen}
    />
  );
}
