import { useTranslation } from 'react-i18next';
import { SessionRow } from '../../components/sessions/SessionRow';
import { DraftLine } from '../../components/today/DraftLine';
import { LooseEnds } from '../../components/today/LooseEnds';
import { NextSession } from '../../components/today/NextSession';
import {
  Button,
  FloatingButton,
  Loaded,
  Page,
  Placard,
  Scroll,
  SectionTitle,
} from '../../components/ui';
import { useNow } from '../../hooks/app';
import { useToday } from '../../hooks/sessions';
import { useFormats } from '../../hooks/settings';
import { ROUTES } from '../../navigation/routes';
import { dayOf } from '../../rules/days';
import { endOf } from '../../rules/session';

export function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday(now);
  const next = today.data?.sessions.find(
    session => session.status === 'scheduled' && endOf(session) > now,
  );
  const book = () => navigation.navigate(ROUTES.sessionForm, {});

  return (
    <Page title={t('today.title')} caption={useFormats().longDay(dayOf(now))}>
      <Loaded query={today}>
        {({ sessions, drafts, ...looseEnds }) => (
          <Scroll>
            {next && <NextSession session={next} now={now} />}
            {drafts.map(draft => (
              <DraftLine key={draft.id} draft={draft} />
            ))}
            {sessions.length > 0 ? (
              <SectionTitle
                title={t('sessions.title')}
                note={t('today.count', { total: sessions.length })}
              />
            ) : (
              <Placard
                icon="calendar-blank-outline"
                title={t('today.emptyTitle')}
                text={t('today.emptyText')}
              >
                <Button title={t('sessions.add')} onPress={book} />
              </Placard>
            )}
            {sessions.map(session => (
              <SessionRow key={session.id} session={session} />
            ))}
            <LooseEnds {...looseEnds} />
          </Scroll>
        )}
      </Loaded>
      <FloatingButton label={t('sessions.new')} onPress={book} />
    </Page>
  );
}
