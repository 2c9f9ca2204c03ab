import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/settings';
import { dayOf } from '../../rules/days';
import { LinkButton, Stack, Text } from '../ui';

const LINES_SHOWN = 6;
const LONG_NOTE = 360;

/** Last time's note, folded when long so that it does not bury today's. */
export function PreviousNote({ previous: { notes, startAt } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [unfolded, setUnfolded] = useState(false);
  const folded =
    !unfolded &&
    (notes.length > LONG_NOTE || notes.split('\n').length > LINES_SHOWN);
  return (
    <Stack gap="hair">
      <Text variant="caption" ink="secondary">
        {t('sessions.lastTime', { date: formats.shortDate(dayOf(startAt)) })}
      </Text>
      <Text
        variant="small"
        ink="secondary"
        numberOfLines={folded ? LINES_SHOWN : undefined}
        selectable={!folded}
      >
        {notes}
      </Text>
      {folded && (
        <LinkButton
          title={t('sessions.showAll')}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Stack>
  );
}
