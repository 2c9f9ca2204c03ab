import { useTranslation } from 'react-i18next';
import { Lookalike } from '../../components/clients/Lookalike';
import { TagsField } from '../../components/clients/TagsField';
import {
  AmountField,
  DayField,
  Form,
  FormPage,
  Question,
  TextField,
} from '../../components/forms';
import { useNow } from '../../hooks/app';
import { useReturnWithClient } from '../../hooks/clients';
import { useDraftedForm, useFormStart } from '../../hooks/forms';
import { usePractice } from '../../hooks/practice';
import { useFormats } from '../../hooks/settings';
import { ROUTES } from '../../navigation/routes';
import { BLANK_CLIENT, clientAsTyped, clientRules } from '../../rules/client';
import { dayOf } from '../../rules/days';

function ClientForm({ start, route, navigation }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { clients } = usePractice();
  const returnWithClient = useReturnWithClient();
  const { editing } = start;
  const showClient = ({ id }) =>
    navigation.replace(ROUTES.client, { clientId: id });
  const form = useDraftedForm({
    start,
    rules: clientRules(dayOf(useNow())),
    async ask({ defaultFee: fee }) {
      const count =
        editing &&
        fee !== null &&
        fee !== editing.defaultFee &&
        (await clients.countToReprice(editing.id, fee));
      return count && { count, fee: formats.roundMoney(fee) };
    },
    save: (fields, options) =>
      editing
        ? clients.edit(editing.id, fields, options)
        : clients.add(fields, options),
    done: editing
      ? undefined
      : route.params.forSession
        ? returnWithClient
        : showClient,
  });
  const field = name => ({ name, label: t(`clientField.${name}`) });

  return (
    <Form form={form}>
      <TextField
        {...field('fullName')}
        next="preferredName"
        autoCapitalize="words"
        autoFocus={!editing}
      />
      <Lookalike field="fullName" clientId={editing?.id} />
      <TextField
        {...field('preferredName')}
        next="phone"
        autoCapitalize="words"
      />
      <DayField
        {...field('dateOfBirth')}
        placeholder={t('form.notSet')}
        birth
      />
      <TextField {...field('phone')} next="email" inputMode="tel" />
      <Lookalike field="phone" clientId={editing?.id} />
      <TextField
        {...field('email')}
        next="emergencyName"
        inputMode="email"
        autoCapitalize="none"
      />
      <TextField
        {...field('emergencyName')}
        next="emergencyPhone"
        autoCapitalize="words"
      />
      <TextField {...field('emergencyPhone')} next="concern" inputMode="tel" />
      <TextField {...field('concern')} multiline />
      <AmountField {...field('defaultFee')} next="tags" />
      <TagsField />
      {form.question && (
        <Question
          form={form}
          title={t('clients.repriceTitle')}
          text={t('clients.repriceText', form.question)}
          answers={[
            { title: t('clients.reprice', form.question), reprice: true },
            { title: t('clients.keepFees'), reprice: false },
          ]}
        />
      )}
    </Form>
  );
}

export function ClientFormScreen(screen) {
  const { t } = useTranslation();
  const { clientId, startedAt } = screen.route.params;
  const start = useFormStart({ clientId, startedAt }, async ({ clients }) => {
    const editing = clientId && (await clients.get(clientId));
    return {
      editing,
      initial: editing ? clientAsTyped(editing) : BLANK_CLIENT,
      prefilled: screen.route.params.prefilled,
    };
  });
  return (
    <FormPage
      title={t(clientId ? 'clients.edit' : 'clients.new')}
      start={start}
      as={ClientForm}
      {...screen}
    />
  );
}
