import { StyleSheet } from 'react-native';
import { size, space } from '../../theme';
import { LinkButton } from './buttons';
import { Row } from './layout';
import { Text } from './Text';

/** A heading, with a `note` or an `action` opposite. */
export function SectionTitle({ title, note, action, onAction }) {
  return (
    <Row wrap spread gap="none" style={styles.row}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {Boolean(note) && (
        <Text variant="small" ink="secondary">
          {note}
        </Text>
      )}
      {Boolean(action) && <LinkButton title={action} onPress={onAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, columnGap: space.md, marginBottom: -space.sm },
});
