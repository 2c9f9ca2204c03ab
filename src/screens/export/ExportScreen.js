import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  DayField,
  Form,
  PasswordField,
  SegmentsField,
  ToggleField,
} from '../../components/forms';
import {
  Button,
  Notice,
  Page,
  Progress,
  RowGroup,
  TaskError,
} from '../../components/ui';
import { useCheckedForm } from '../../hooks/forms';
import { usePractice } from '../../hooks/practice';
import { useTask } from '../../hooks/task';
import { EXPORT_KINDS, exportRules } from '../../rules/export';

// It holds a password, so this form alone keeps no draft.
const INITIAL = {
  kind: 'history',
  ranged: false,
  firstDay: '',
  lastDay: '',
  withNotes: false,
  withPayments: false,
  password: '',
  confirmation: '',
};

const MOST_LISTED = 60;

const listed = characters =>
  characters.slice(0, MOST_LISTED).join(' ') +
  (characters.length > MOST_LISTED ? ' …' : '');

export function ExportScreen({ route }) {
  const { t } = useTranslation();
  const { exports } = usePractice();
  const [imperfect, setImperfect] = useState(null);
  const sharing = useTask(() =>
    exports.share(imperfect).then(() => setImperfect(null)),
  );
  const form = useCheckedForm({
    initial: INITIAL,
    rules: exportRules,
    cancelOnLeave: true,
    async submit(options, _, controls) {
      const pdf = await exports.build(route.params.clientId, options, controls);
      await (pdf.missing.length > 0 ? setImperfect(pdf) : exports.share(pdf));
    },
  });
  const [kind, ranged] = form.fields.watch(['kind', 'ranged']);

  useEffect(
    () =>
      form.fields.subscribe({
        formState: { values: true },
        callback: () => setImperfect(null),
      }),
    [form.fields],
  );

  const building = form.task.progress && (
    <Progress task={form.task} label={t('export.building')} />
  );
  const warning = imperfect && (
    <>
      <TaskError error={sharing.error} />
      <Notice
        tone="warning"
        text={t('export.missing', { characters: listed(imperfect.missing) })}
      />
      <Button
        title={t('export.shareAnyway')}
        busy={sharing.busy}
        onPress={sharing.run}
      />
    </>
  );

  return (
    <Page title={t('export.title')}>
      <Form
        form={form}
        action={t('export.action')}
        icon="export-variant"
        footer={building || warning}
      >
        <SegmentsField
          name="kind"
          label={t('export.kind')}
          options={EXPORT_KINDS.map(value => ({
            value,
            title: t(`export.kinds.${value}`),
          }))}
        />
        <ChoiceField
          name="ranged"
          label={t('export.dates')}
          options={[
            { value: false, title: t('pdf.period.all') },
            { value: true, title: t('export.range') },
          ]}
        />
        {ranged && (
          <>
            <DayField
              name="firstDay"
              label={t('export.firstDay')}
              placeholder={t('export.noLimit')}
            />
            <DayField
              name="lastDay"
              label={t('export.lastDay')}
              placeholder={t('export.noLimit')}
            />
          </>
        )}
        {kind === 'history' ? (
          <RowGroup>
            <ToggleField name="withNotes" label={t('export.withNotes')} />
            <ToggleField name="withPayments" label={t('export.withPayments')} />
          </RowGroup>
        ) : (
          <Notice tone="accent" text={t('export.statementText')} />
        )}
        <PasswordField
          name="password"
          label={t('export.password')}
          hint={t('export.passwordHint')}
          next="confirmation"
        />
        <PasswordField name="confirmation" label={t('export.confirmation')} />
        <Notice icon="shield-lock-outline" text={t('export.promise')} />
      </Form>
    </Page>
  );
}
