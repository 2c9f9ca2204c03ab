import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useState } from 'react';
import { t } from '../i18n';
import { toast } from '../store/toast';
import { usePractice, useRecords } from './practice';
import { useTask } from './task';

const ON_DRIVE = ['drive'];

export const useBackupStatus = () =>
  useRecords(['backupStatus'], ({ backup }) => backup.status());

export const useBackups = enabled =>
  useQuery({
    queryKey: ON_DRIVE,
    queryFn: usePractice().backup.list,
    staleTime: 0,
    refetchOnWindowFocus: false,
    enabled,
  });

const BackingUpContext = createContext(null);

/** The backup task, and the attachments that its last run found `damaged`. */
export const useBackingUp = () => useContext(BackingUpContext);

/** Holds the task above the screens, so a backup goes on while the user works. */
export function BackingUp({ children }) {
  const { backup } = usePractice();
  const queryClient = useQueryClient();
  const [damaged, setDamaged] = useState([]);
  const task = useTask(
    async (_, controls) => {
      const result = await backup.backUp(controls);
      setDamaged(result.damaged);
      queryClient.invalidateQueries({ queryKey: ON_DRIVE });
      toast(
        t('backup.done', { count: result.damaged.length }),
        result.damaged.length > 0 ? 'danger' : 'good',
      );
    },
    { toastErrors: t('backup.failed'), ifLocked: t('backup.lockedOut') },
  );
  return (
    <BackingUpContext value={{ ...task, damaged }}>{children}</BackingUpContext>
  );
}
