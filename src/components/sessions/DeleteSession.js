import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../hooks/practice';
import { useFormats } from '../../hooks/settings';
import { useTask } from '../../hooks/task';
import { countsInWords } from '../../i18n';
import { dayOf } from '../../rules/days';
import { holdingsOf, reasonToSpare } from '../../rules/series';
import { toast } from '../../store/toast';
import { Confirmation, Notice, Segments, Text } from '../ui';

export function DeleteSession({ session }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { sessions } = usePractice();
  const [andLater, setAndLater] = useState(false);
  const { later } = session;
  const spared = later.filter(reasonToSpare);
  const going = andLater ? later.length - spared.length : 0;
  const task = useTask(async () => {
    await sessions.remove(session.id, { andLater });
    navigation.goBack();
    toast(t('sessions.deleted', { count: going + 1 }));
  });
  const things = countsInWords(holdingsOf(session));
  const details = {
    name: session.client.fullName,
    when: formats.moment(session.startAt),
    things,
  };
  const kept = spared.map(other =>
    t(`sessions.spared.${reasonToSpare(other)}`, {
      day: formats.shortDay(dayOf(other.startAt)),
    }),
  );

  return (
    <Confirmation
      title={t('sessions.deleteTitle')}
      text={t(things ? 'sessions.deleteWith' : 'sessions.deleteAlone', details)}
      confirm={t('sessions.delete', { count: going + 1 })}
      task={task}
    >
      {later.length > 0 && (
        <Segments
          label={t('sessions.scope')}
          options={[
            { value: false, title: t('sessions.thisOne') },
            { value: true, title: t('sessions.thisAndLater') },
          ]}
          value={andLater}
          onChange={setAndLater}
        />
      )}
      {going > 0 && (
        <Text ink="secondary">{t('sessions.laterGo', { count: going })}</Text>
      )}
      {andLater && kept.length > 0 && (
        <Notice
          tone="accent"
          text={t('sessions.laterKept', { sessions: kept.join('; ') })}
        />
      )}
    </Confirmation>
  );
}
