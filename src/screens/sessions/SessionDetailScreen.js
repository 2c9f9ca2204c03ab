import { useTranslation } from 'react-i18next';
import { SessionAttachments } from '../../components/attachments/SessionAttachments';
import { SessionPayments } from '../../components/payments/SessionPayments';
import { DeleteSession } from '../../components/sessions/DeleteSession';
import { SessionHero } from '../../components/sessions/SessionHero';
import { SessionNotes } from '../../components/sessions/SessionNotes';
import { Button, Loaded, MoreMenu, Page, Scroll } from '../../components/ui';
import { useSession } from '../../hooks/sessions';
import { ROUTES } from '../../navigation/routes';

export function SessionDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const query = useSession(sessionId);
  const openForm = params =>
    navigation.navigate(ROUTES.sessionForm, { sessionId, ...params });
  return (
    <Page
      title={t('sessions.one')}
      actions={
        query.data && (
          <MoreMenu
            title={t('sessions.one')}
            items={[
              {
                icon: 'pencil-outline',
                title: t('action.edit'),
                run: openForm,
              },
            ]}
            deletion={<DeleteSession session={query.data} />}
          />
        )
      }
    >
      <Loaded query={query}>
        {session => (
          <Scroll>
            <SessionHero session={session} />
            <SessionNotes session={session} />
            <SessionPayments session={session} />
            <SessionAttachments session={session} />
            <Button
              title={t('sessions.bookNext')}
              icon="calendar-plus-outline"
              tone="raised"
              onPress={() => openForm({ bookNext: true })}
            />
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}
