import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { corner, themedStyles } from '../../theme';
import { Button } from './buttons';
import { Card } from './Card';
import { Stack } from './layout';
import { Text } from './Text';

/** A hero card's words: what it is about, the figure, and a line under it. */
export function Headline({ label, figure, caption, grow }) {
  return (
    <Stack gap="none" grow={grow} style={useStyles().headline}>
      <Text variant="label" ink="accent">
        {label}
      </Text>
      <Text variant="figure" numberOfLines={3}>
        {figure}
      </Text>
      {Boolean(caption) && (
        <Text variant="small" ink="secondary">
          {caption}
        </Text>
      )}
    </Stack>
  );
}

/** How far a task has come, with its Cancel. */
export function Progress({ task, label, figure, caption }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = task.progress
    ? Math.floor((100 * task.progress.done) / task.progress.total)
    : 0;
  return (
    <Card hero>
      <Headline
        label={label}
        figure={figure ?? t('state.percent', { percent })}
        caption={caption}
      />
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.filled, { width: `${percent}%` }]} />
      </View>
      <Button
        title={t('action.cancel')}
        tone="raised"
        small
        onPress={task.cancel}
      />
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  headline: { flexShrink: 1 },
  track: {
    overflow: 'hidden',
    borderRadius: corner.pill,
    backgroundColor: palette.tintEdge,
  },
  filled: { height: 8, backgroundColor: palette.accent },
}));
