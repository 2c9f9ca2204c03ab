import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/accessibility';
import { corner, size, space, tones, usePalette } from '../../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const ICONS = { warning: 'alert-outline', danger: 'alert-circle-outline' };

/** A line that matters, with any actions as children. With no `tone` it has no ground. */
export function Notice({
  text,
  tone,
  icon = ICONS[tone] ?? 'information-outline',
  children,
}) {
  const { ink = 'secondary', ground } = tones[tone] ?? {};
  const urgent = icon === ICONS[tone];
  useAnnouncement(urgent && text);
  return (
    <Row
      role={urgent ? 'alert' : undefined}
      style={[
        styles.notice,
        tone && styles.grounded,
        { backgroundColor: usePalette()[ground] },
      ]}
    >
      <Icon name={icon} ink={ink} />
      <Row grow wrap gap="none" style={styles.content}>
        <Text
          variant="small"
          weight={tone && 'medium'}
          ink={ink}
          style={styles.text}
        >
          {text}
        </Text>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    borderRadius: corner.card,
  },
  grounded: { paddingHorizontal: 14 },
  content: { columnGap: space.sm },
  text: { flexGrow: 1, flexBasis: 140, paddingVertical: space.md },
});
