import { useTranslation } from 'react-i18next';
import { SessionRow } from '../../components/sessions/SessionRow';
import {
  List,
  ListHead,
  Loaded,
  Page,
  Placard,
  Text,
} from '../../components/ui';
import { useUnmarked } from '../../hooks/sessions';

export function UnmarkedScreen() {
  const { t } = useTranslation();
  const { query, more } = useUnmarked();
  return (
    <Page title={t('today.unmarkedTitle')}>
      <Loaded query={query}>
        {({ sessions, total }) =>
          total === 0 ? (
            <Placard
              icon="check"
              tone="good"
              title={t('today.allMarkedTitle')}
              text={t('today.allMarkedText')}
            />
          ) : (
            <List
              data={sessions}
              onEndReached={more}
              renderItem={({ item }) => <SessionRow session={item} dated />}
              ListHeaderComponent={
                <ListHead>
                  <Text variant="small" ink="secondary">
                    {t('today.unmarkedText')}
                  </Text>
                </ListHead>
              }
            />
          )
        }
      </Loaded>
    </Page>
  );
}
