import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../hooks/app';
import { explain } from '../../i18n';
import { corner, space, themedStyles } from '../../theme';
import { Button } from './buttons';
import { Stack } from './layout';
import { Placard } from './Placard';

// A placeholder that is gone sooner than this would only flicker.
const PATIENCE_MS = 150;

function Placeholder() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [late, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    late && (
      <Stack
        accessible
        role="progressbar"
        aria-label={t('state.loading')}
        style={styles.blocks}
      >
        <View style={styles.block} />
        <View style={styles.block} />
        <View style={styles.block} />
      </Stack>
    )
  );
}

function Unreadable({ query }) {
  const { t } = useTranslation();
  const { gate } = useApp();
  const { code } = query.error;
  return (
    <Placard
      icon="alert-circle-outline"
      tone="warning"
      title={t('state.unreadable')}
      text={explain(query.error)}
    >
      {code === 'databaseDamaged' ? (
        <Button title={t('state.seeOptions')} onPress={gate.closeAsDamaged} />
      ) : (
        code !== 'recordGone' && (
          <Button title={t('action.tryAgain')} onPress={query.refetch} />
        )
      )}
    </Placard>
  );
}

/** Draws a query's data with `children`, or its loading or error state. */
export function Loaded({ query, children }) {
  if (query.error) {
    return <Unreadable query={query} />;
  }
  return query.data === undefined ? <Placeholder /> : children(query.data);
}

const useStyles = themedStyles(palette => ({
  blocks: { padding: space.lg },
  block: {
    height: 76,
    borderRadius: corner.card,
    backgroundColor: palette.hairline,
  },
}));
