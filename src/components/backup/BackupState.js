import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBackingUp } from '../../hooks/backup';
import { usePractice } from '../../hooks/practice';
import { useFormats } from '../../hooks/settings';
import { ROUTES } from '../../navigation/routes';
import { Button, Card, Headline, Progress } from '../ui';

/** Where backup stands, and the one thing to do next. */
export function BackupState({ status, online, connecting, toRestore }) {
  const { t } = useTranslation();
  const { size, moment } = useFormats();
  const { navigate } = useNavigation();
  const drive = usePractice().backup.driveName;
  const backingUp = useBackingUp();
  const { connected, hasPin, lastBackupAt, lastBackupBytes } = status;

  if (backingUp.busy) {
    const { done, total } = backingUp.progress ?? {};
    const figure = total
      ? t('backup.progress', { done: size(done), total: size(total) })
      : t('backup.preparing');
    return (
      <Progress
        task={backingUp}
        label={t('backup.running')}
        figure={figure}
        caption={t('backup.keepOpen')}
      />
    );
  }

  const steps = [
    !connected && { name: 'connect', run: connecting.run },
    toRestore && {
      name: 'restore',
      at: toRestore.createdAt,
      run: () => navigate(ROUTES.restore, toRestore),
    },
    !hasPin && {
      name: 'pin',
      run: () => navigate(ROUTES.backupPin, { first: true }),
    },
    {
      name: lastBackupAt ? 'again' : 'first',
      at: lastBackupAt,
      run: backingUp.run,
    },
  ];
  const { name, at, run } = steps.find(Boolean);
  const words = part =>
    t(`backup.steps.${name}.${part}`, {
      drive,
      when: at && moment(at),
      size: size(lastBackupBytes),
    });
  return (
    <Card hero>
      <Headline
        label={words('label')}
        figure={words('figure')}
        caption={words('caption')}
      />
      <Button
        title={words('action')}
        disabled={!online}
        busy={connecting.busy}
        onPress={run}
      />
    </Card>
  );
}
