import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLedger } from '../../hooks/sessions';
import { useFormats } from '../../hooks/settings';
import { ROUTES } from '../../navigation/routes';
import { isCharged, splitPayment } from '../../rules/balance';
import { readAmount } from '../../rules/money';
import { ChoiceField } from '../forms';
import { Field, LinkButton, ListRow, Notice, RowGroup } from '../ui';

const MOST_SHOWN = 50;

function Shares({ shares }) {
  const { t } = useTranslation();
  const { money, moment } = useFormats();

  function effectOf({ session, amount, credit }) {
    if (credit > 0) {
      return t('payments.asCredit', { amount: money(credit) });
    }
    return amount < session.owed
      ? t('payments.stillDue', { amount: money(session.owed - amount) })
      : t('payments.inFull');
  }

  return (
    <Field label={t('payments.split')}>
      <RowGroup>
        {shares.length > MOST_SHOWN && (
          <ListRow
            title={t('payments.earlier', { count: shares.length - MOST_SHOWN })}
            caption={t('payments.inFull')}
          />
        )}
        {shares.slice(-MOST_SHOWN).map(share => (
          <ListRow
            key={share.session.id}
            title={moment(share.session.startAt)}
            caption={effectOf(share)}
            value={money(share.amount)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

function SessionChoice({ clientId, ledger }) {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const navigation = useNavigation();
  const options = ledger.map(({ id, startAt }) => ({
    value: id,
    title: moment(startAt),
  }));
  return (
    <>
      <Notice tone="accent" text={t('payments.needsSession')}>
        <LinkButton
          title={t('sessions.book')}
          onPress={() => navigation.navigate(ROUTES.sessionForm, { clientId })}
        />
      </Notice>
      {options.length > 0 && (
        <ChoiceField
          name="chosenSessionId"
          label={t('sessions.one')}
          placeholder={t('payments.chooseSession')}
          options={options}
        />
      )}
    </>
  );
}

/** Where the typed sum will go; with no session held yet, the choice of one. */
export function Split({ clientId }) {
  const [typed, chosenId] = useWatch({ name: ['amount', 'chosenSessionId'] });
  const ledger = useLedger(clientId).data;
  const { amount } = readAmount(typed);
  const shares = ledger && amount > 0 && splitPayment(ledger, amount, chosenId);
  return (
    <>
      {ledger && !ledger.some(isCharged) && (
        <SessionChoice clientId={clientId} ledger={ledger} />
      )}
      {shares && <Shares shares={shares} />}
    </>
  );
}
