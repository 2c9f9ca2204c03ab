import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { SessionRow } from '../../components/sessions/SessionRow';
import {
  FloatingButton,
  LinkButton,
  Loaded,
  Notice,
  Page,
  Scroll,
  SectionTitle,
} from '../../components/ui';
import { useNow } from '../../hooks/app';
import { useDay, useMonth } from '../../hooks/sessions';
import { useFormats } from '../../hooks/settings';
import { ROUTES } from '../../navigation/routes';
import { dayOf, monthOf } from '../../rules/days';

export function CalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = dayOf(useNow());
  // With no day chosen the calendar follows today, past midnight too.
  const [chosen, choose] = useState(null);
  const day = chosen ?? today;
  const month = monthOf(day);
  const counts = useMonth(month);
  const sessions = useDay(day);
  const book = () => navigation.navigate(ROUTES.sessionForm, { day });

  return (
    <Page
      title={t('calendar.title')}
      caption={
        counts.data && t('calendar.inMonth', { count: counts.data.total })
      }
    >
      <Loaded query={counts}>
        {({ byDay }) => (
          <Scroll>
            <MonthGrid
              month={month}
              byDay={byDay}
              today={today}
              chosen={day}
              onChoose={choose}
              onMonth={other =>
                choose(other === monthOf(today) ? null : `${other}-01`)
              }
            />
            <SectionTitle
              title={formats.longDay(day)}
              action={day !== today && t('today.title')}
              onAction={() => choose(null)}
            />
            <Loaded query={sessions}>
              {listed =>
                listed.length > 0 ? (
                  listed.map(session => (
                    <SessionRow key={session.id} session={session} />
                  ))
                ) : (
                  <Notice
                    icon="calendar-blank-outline"
                    text={t('calendar.emptyDay')}
                  >
                    <LinkButton title={t('sessions.add')} onPress={book} />
                  </Notice>
                )
              }
            </Loaded>
          </Scroll>
        )}
      </Loaded>
      <FloatingButton label={t('sessions.new')} onPress={book} />
    </Page>
  );
}
