import { useTranslation } from 'react-i18next';
import { Form, FormPage } from '../../components/forms';
import { PaymentFields } from '../../components/payments/PaymentFields';
import { Split } from '../../components/payments/Split';
import { Card, Headline } from '../../components/ui';
import { useDraftedForm, useFormStart } from '../../hooks/forms';
import { usePractice } from '../../hooks/practice';
import { useFormats } from '../../hooks/settings';
import { lumpSumRules, paymentAsTyped } from '../../rules/payment';

function LumpSumForm({ start }) {
  const { payments } = usePractice();
  const { id, fullName, balance } = start.client;
  const form = useDraftedForm({
    start,
    rules: lumpSumRules,
    save: (fields, options) => payments.addLumpSum(id, fields, options),
  });
  return (
    <Form form={form}>
      <Card hero>
        <Headline label={fullName} figure={useFormats().balance(balance)} />
      </Card>
      <PaymentFields>
        <Split clientId={id} />
      </PaymentFields>
    </Form>
  );
}

export function LumpSumScreen({ route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const start = useFormStart({ clientId }, async ({ clients, payments }) => {
    const client = await clients.get(clientId);
    return {
      client,
      initial: {
        ...paymentAsTyped(await payments.likely(clientId, client.balance)),
        chosenSessionId: null,
      },
    };
  });
  return (
    <FormPage title={t('payments.record')} start={start} as={LumpSumForm} />
  );
}
