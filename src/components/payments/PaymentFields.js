import { useTranslation } from 'react-i18next';
import { METHODS } from '../../rules/payment';
import { AmountField, DayField, SegmentsField, TextField } from '../forms';
import { Row } from '../ui';

/** A payment's fields, with `children` under the amount. */
export function PaymentFields({ children }) {
  const { t } = useTranslation();
  const methods = METHODS.map(value => ({
    value,
    title: t(`payments.methods.${value}`),
  }));
  return (
    <>
      <Row top>
        <AmountField
          name="amount"
          label={t('payments.amount')}
          next="reference"
          grow
        />
        <DayField name="paidOn" label={t('form.date')} grow />
      </Row>
      {children}
      <SegmentsField
        name="method"
        label={t('payments.method')}
        options={methods}
      />
      <TextField name="reference" label={t('payments.reference')} next="note" />
      <TextField name="note" label={t('payments.note')} multiline />
    </>
  );
}
