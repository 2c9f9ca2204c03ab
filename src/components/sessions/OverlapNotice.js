import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlaps } from '../../hooks/sessions';
import { useFormats } from '../../hooks/settings';
import { dayOf } from '../../rules/days';
import { Notice } from '../ui';

const MOST_NAMED = 3;

/** Warns of what the form's times overlap; with `andLater`, what the whole series would. */
export function OverlapNotice({ sessionId, andLater }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [day, time, durationMin, repeat] = useWatch({
    name: ['day', 'time', 'durationMin', 'repeat'],
  });
  const overlaps = useOverlaps(
    { day, time, durationMin, repeat },
    { id: sessionId, andLater },
  );
  if (overlaps.length === 0) {
    return null;
  }
  // Another series clashes week after week; naming each client once says enough.
  const firsts = overlaps.filter(
    other =>
      other === overlaps.find(({ clientId }) => clientId === other.clientId),
  );
  const named = firsts.slice(0, MOST_NAMED).map(other => {
    const otherDay = dayOf(other.startAt);
    const details = {
      name: other.fullName,
      day: formats.shortDay(otherDay),
      hours: formats.hours(other),
    };
    return t(
      otherDay === day ? 'sessions.overlapSameDay' : 'sessions.overlapOtherDay',
      details,
    );
  });
  const count = overlaps.length - named.length;
  return (
    <Notice
      tone="warning"
      text={t('sessions.overlaps', { sessions: named.join('; '), count })}
    />
  );
}
