import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackupList } from '../../components/backup/BackupList';
import { BackupOptions } from '../../components/backup/BackupOptions';
import { BackupState } from '../../components/backup/BackupState';
import {
  Button,
  Loaded,
  Notice,
  Page,
  Placard,
  Scroll,
  SectionTitle,
  TaskError,
} from '../../components/ui';
import { useOnline } from '../../hooks/app';
import { useBackingUp, useBackupStatus, useBackups } from '../../hooks/backup';
import { usePractice } from '../../hooks/practice';
import { useFormats } from '../../hooks/settings';
import { useTask } from '../../hooks/task';

function Backups({ status }) {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const { backup } = usePractice();
  const online = useOnline();
  const backingUp = useBackingUp();
  const backups = useBackups(
    useIsFocused() && status.connected && online === true,
  );
  const connecting = useTask(async () => {
    await backup.connect();
    backingUp.reset();
    await backups.refetch();
  });
  const reachable = online && !backingUp.busy;
  const error =
    connecting.error ??
    (status.connected && online && (backingUp.error ?? backups.error));
  // A phone with nothing on it is offered Restore before it backs up its emptiness.
  const toRestore = status.empty && backups.data?.find(({ own }) => !own);

  return (
    <Scroll>
      {online === false && (
        <Notice tone="warning" icon="wifi-off" text={t('failure.offline')} />
      )}
      <TaskError error={error?.code !== 'offline' && error} />
      {error?.code === 'driveSignedOut' && (
        <Button
          title={t('backup.reconnect')}
          busy={connecting.busy}
          onPress={connecting.run}
        />
      )}
      <BackupState
        status={status}
        online={online}
        connecting={connecting}
        toRestore={toRestore}
      />
      {backingUp.damaged.map(({ id, fileName, fullName, startAt }) => (
        <Notice
          key={id}
          tone="warning"
          text={t('backup.damaged', {
            fileName,
            name: fullName,
            when: moment(startAt),
          })}
        />
      ))}
      <BackupOptions status={status} reachable={reachable} />
      {status.connected && (online || backups.data) && (
        <>
          <SectionTitle
            title={t('backup.list')}
            note={!backups.error && t('backup.kept')}
            action={backups.error && t('action.tryAgain')}
            onAction={backups.refetch}
          />
          {!backups.error && (
            <Loaded query={backups}>
              {listed => <BackupList backups={listed} reachable={reachable} />}
            </Loaded>
          )}
        </>
      )}
    </Scroll>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const status = useBackupStatus();
  return (
    <Page title={t('backup.title')}>
      {usePractice().backup.driveName ? (
        <Loaded query={status}>{data => <Backups status={data} />}</Loaded>
      ) : (
        <Placard
          icon="cloud-off-outline"
          title={t('backup.absentTitle')}
          text={t('backup.absentText')}
        />
      )}
    </Page>
  );
}
