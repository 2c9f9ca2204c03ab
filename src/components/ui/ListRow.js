import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon, IconTile } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

/** Icon tile, title and caption, value, and an end icon. `beside` is a second control. */
export function ListRow({
  icon,
  tone,
  title,
  caption,
  value,
  end = 'chevron-right',
  beside,
  onPress,
  ...props
}) {
  const Main = onPress ? Touch : View;
  return (
    <Row gap="xs">
      <Main
        style={styles.main}
        onPress={onPress && (() => onPress())}
        {...props}
      >
        {icon && <IconTile name={icon} tone={tone} />}
        <Row grow wrap spread gap="xs">
          <View style={styles.words}>
            <Text
              weight="medium"
              ink={tone === 'danger' ? 'danger' : 'text'}
              numberOfLines={3}
            >
              {title}
            </Text>
            {Boolean(caption) && (
              <Text variant="caption" ink="secondary">
                {caption}
              </Text>
            )}
          </View>
          {Boolean(value) && (
            <Text variant="small" ink="secondary" figures>
              {value}
            </Text>
          )}
        </Row>
        {onPress && end && !beside && (
          <Icon
            name={end}
            ink={props['aria-checked'] ? 'accent' : 'secondary'}
          />
        )}
      </Main>
      {beside}
    </Row>
  );
}

/** A row that is one of several options. */
export function ChoiceRow({ chosen, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      end={chosen ? 'radiobox-marked' : 'radiobox-blank'}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
  },
  words: { flexShrink: 1 },
});
