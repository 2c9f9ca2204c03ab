import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/settings';
import { ROUTES } from '../../navigation/routes';
import { Button, Card, Headline, Row } from '../ui';

export function BalanceCard({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card hero>
      <Row wrap spread>
        <Headline
          label={t('payments.balance')}
          figure={useFormats().balance(client.balance)}
        />
        <Button
          title={t('payments.record')}
          small
          onPress={() =>
            navigation.navigate(ROUTES.lumpSum, { clientId: client.id })
          }
        />
      </Row>
    </Card>
  );
}
