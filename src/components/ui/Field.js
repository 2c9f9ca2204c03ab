import { createContext, useContext, useEffect, useRef } from 'react';
import { useAnnouncement } from '../../hooks/accessibility';
import { corner, size, space, themedStyles } from '../../theme';
import { Stack } from './layout';
import { Text } from './Text';

/** The views of a form's invalid fields, so that it can scroll to the first. */
export const InvalidFieldsContext = createContext(null);

/** A label over a control, and its error or hint beneath. */
export function Field({ label, error, hint, grow, children }) {
  const view = useRef(null);
  const invalid = useContext(InvalidFieldsContext);
  useAnnouncement(error);
  useEffect(() => {
    if (error) {
      invalid?.add(view);
    }
    return () => invalid?.delete(view);
  }, [error, invalid]);

  return (
    <Stack ref={view} collapsable={false} gap="xs" grow={grow}>
      <Text variant="label" ink="secondary" aria-hidden>
        {label}
      </Text>
      {children}
      {Boolean(error || hint) && (
        <Text
          variant="label"
          weight="regular"
          ink={error ? 'danger' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </Text>
      )}
    </Stack>
  );
}

/** The outline of a text or choice field. */
export function useFieldBox({ focused, error }) {
  const styles = useStyles();
  return [styles.box, focused && styles.focused, error && styles.invalid];
}

const edge = colour => ({
  borderColor: colour,
  boxShadow: `inset 0px 0px 0px 1px ${colour}`,
});

const useStyles = themedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    paddingRight: space.hair,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  focused: edge(palette.accent),
  invalid: edge(palette.danger),
}));
