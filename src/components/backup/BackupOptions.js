import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../hooks/practice';
import { useTask } from '../../hooks/task';
import { ROUTES } from '../../navigation/routes';
import { Confirmation, ListRow, RowGroup, Sheet, SheetPage } from '../ui';
import { RecoveryCode } from './RecoveryCode';

export function BackupOptions({
  status: { connected, hasPin, hasCode },
  reachable,
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { backup } = usePractice();
  const drive = backup.driveName;
  const [code, setCode] = useState(null);
  const [asking, setAsking] = useState(false);
  const revealing = useTask(async () => setCode(await backup.revealCode()), {
    toastErrors: true,
  });
  const disconnecting = useTask(() =>
    backup.disconnect().then(() => setAsking(false)),
  );

  return (
    <>
      <RowGroup>
        {connected && (
          <ListRow
            icon="cloud-check-outline"
            title={drive}
            value={t('backup.connected')}
            disabled={!reachable}
            onPress={() => setAsking(true)}
          />
        )}
        <ListRow
          icon="dialpad"
          title={t('backup.pin')}
          value={t(hasPin ? 'backup.change' : 'form.notSet')}
          onPress={() => navigate(ROUTES.backupPin, { first: !hasPin })}
        />
        {hasPin && (
          <ListRow
            icon="key-outline"
            title={t('backup.code')}
            value={t(hasCode ? 'backup.view' : 'form.notSet')}
            onPress={
              hasCode
                ? revealing.run
                : () => navigate(ROUTES.backupPin, { codeOnly: true })
            }
          />
        )}
      </RowGroup>
      {code && (
        <Sheet onClose={() => setCode(null)}>
          <SheetPage
            title={t('backup.code')}
            text={t('backup.setUp.showCode.text')}
          >
            <RecoveryCode code={code} />
          </SheetPage>
        </Sheet>
      )}
      {asking && (
        <Sheet onClose={() => setAsking(false)}>
          <Confirmation
            title={t('backup.disconnectTitle', { drive })}
            text={t('backup.disconnectText')}
            confirm={t('backup.disconnect')}
            task={disconnecting}
          />
        </Sheet>
      )}
    </>
  );
}
