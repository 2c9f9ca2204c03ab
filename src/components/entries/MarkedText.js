import { StyleSheet } from 'react-native';
import { readMarkedText } from '../../rules/markers';
import { space } from '../../theme';
import { Row, Stack, Text } from '../ui';

export function MarkedText({ body }) {
  return (
    <Stack gap="xs">
      {readMarkedText(body).map(({ kind, marker, text, spaced }, i) => (
        <Row key={i} top gap="xs" style={spaced && styles.spaced}>
          {(kind === 'bullet' || kind === 'numbered') && (
            <Text variant="small" figures style={styles.marker}>
              {kind === 'bullet' ? '•' : marker}
            </Text>
          )}
          <Text
            variant={kind === 'heading' ? 'body' : 'small'}
            weight={kind === 'heading' ? 'semibold' : 'regular'}
            grow
            style={styles.line}
          >
            {text}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: space.sm },
  marker: { minWidth: space.lg, flexShrink: 0 },
  line: { textAlign: 'auto' },
});
