import { useNavigation } from '@react-navigation/native';
import { useFormats } from '../../hooks/settings';
import { ROUTES } from '../../navigation/routes';
import { Card, Text } from '../ui';
import { MarkedText } from './MarkedText';

export function EntryCard({ entry: { id, clientId, date, body } }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate(ROUTES.entryForm, { clientId, entryId: id })
      }
    >
      <Text variant="label" ink="accent">
        {useFormats().fullDate(date)}
      </Text>
      <MarkedText body={body} />
    </Card>
  );
}
