import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../hooks/settings';
import { inLine } from '../../i18n';
import { ROUTES } from '../../navigation/routes';
import { accountOf } from '../../rules/balance';
import { space } from '../../theme';
import { ListRow, Row, RowGroup, SectionTitle, Stack, Text } from '../ui';

const METHOD_ICONS = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  other: 'receipt-text-outline',
};

export function SessionPayments({ session }) {
  const { t } = useTranslation();
  const { money, shortDate } = useFormats();
  const navigation = useNavigation();
  const open = paymentId =>
    navigation.navigate(ROUTES.paymentForm, {
      sessionId: session.id,
      paymentId,
    });
  const { left, covered, spare } = accountOf(session);
  const figures = { fee: session.fee, paid: session.paid, left };
  const remarks = [
    session.status === 'cancelled' && t('payments.cancelled'),
    covered > 0 && t('payments.covered', { amount: money(covered) }),
    spare > 0 && t('payments.spare', { amount: money(spare) }),
  ].filter(Boolean);

  return (
    <>
      <SectionTitle
        title={t('payments.title')}
        action={t('payments.add')}
        onAction={open}
      />
      <RowGroup>
        <Stack gap="sm" style={styles.summary}>
          <Row wrap>
            {Object.entries(figures).map(([name, amount]) => (
              <Stack key={name} gap="none" style={styles.figure}>
                <Text variant="caption" ink="secondary">
                  {t(`payments.figures.${name}`)}
                </Text>
                <Text weight="bold" figures>
                  {money(amount)}
                </Text>
              </Stack>
            ))}
          </Row>
          {remarks.length > 0 && (
            <Text variant="caption" ink="secondary">
              {remarks.join(' ')}
            </Text>
          )}
        </Stack>
        {session.payments.map(
          ({ id, method, paidOn, reference, note, amount }) => (
            <ListRow
              key={id}
              icon={METHOD_ICONS[method]}
              title={inLine(t(`payments.methods.${method}`), shortDate(paidOn))}
              caption={inLine(reference, note)}
              value={money(amount)}
              onPress={() => open(id)}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: space.md },
  figure: { flexGrow: 1 },
});
