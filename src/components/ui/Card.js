import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { corner, shadow, space, themedStyles } from '../../theme';
import { Touch } from './Touch';

export function Card({ hero, style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touch : View;
  return (
    <Surface style={[styles.card, hero && styles.hero, style]} {...props} />
  );
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

/** A card of rows, with a hairline between them. */
export function RowGroup({ children }) {
  return (
    <Card style={useStyles().group}>
      {Children.toArray(children).map((row, i) => (
        <Fragment key={row.key}>
          {i > 0 && <Rule />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: shadow.card,
  },
  hero: {
    borderRadius: corner.sheet,
    borderColor: palette.tintEdge,
    backgroundColor: palette.tint,
  },
  group: { gap: 0, paddingVertical: space.hair },
  rule: { height: 1, backgroundColor: palette.hairline },
}));
