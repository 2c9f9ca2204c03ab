import { useTranslation } from 'react-i18next';
import { DeleteButton, Form, FormPage } from '../../components/forms';
import { PaymentFields } from '../../components/payments/PaymentFields';
import { Card, Headline } from '../../components/ui';
import { useDraftedForm, useFormStart } from '../../hooks/forms';
import { usePractice } from '../../hooks/practice';
import { useFormats } from '../../hooks/settings';
import { accountOf } from '../../rules/balance';
import { paymentAsTyped, paymentRules } from '../../rules/payment';

function PaymentForm({ start }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { payments } = usePractice();
  const { editing, session } = start;
  const form = useDraftedForm({
    start,
    rules: paymentRules,
    save: (fields, options) =>
      editing
        ? payments.edit(editing.id, fields, options)
        : payments.add(session.id, fields, options),
  });
  return (
    <Form form={form}>
      <Card hero>
        <Headline
          label={formats.moment(session.startAt)}
          figure={session.client.fullName}
        />
      </Card>
      <PaymentFields />
      {editing && (
        <DeleteButton
          form={form}
          remove={() => payments.remove(editing.id)}
          title={t('payments.delete')}
          question={t('payments.deleteTitle')}
          text={t('payments.deleteText', {
            amount: formats.money(editing.amount),
            date: formats.fullDate(editing.paidOn),
          })}
        />
      )}
    </Form>
  );
}

export function PaymentScreen({ route }) {
  const { t } = useTranslation();
  const { sessionId, paymentId } = route.params;
  const start = useFormStart(
    { sessionId, paymentId },
    async ({ diary, payments }) => {
      const session = await diary.session(sessionId);
      const editing = paymentId && (await payments.get(paymentId));
      const payment =
        editing ??
        (await payments.likely(session.clientId, accountOf(session).left));
      return { session, editing, initial: paymentAsTyped(payment) };
    },
  );
  return (
    <FormPage
      title={t(paymentId ? 'payments.edit' : 'payments.add')}
      start={start}
      as={PaymentForm}
    />
  );
}
