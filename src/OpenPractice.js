import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useApp } from './hooks/app';
import { BackingUp } from './hooks/backup';
import {
  PracticeContext,
  createQueryClient,
  refreshRecords,
} from './hooks/practice';
import { FormatsContext, useSettings } from './hooks/settings';
import { explain, t } from './i18n';
import { createFormats } from './i18n/formats';
import { Screens } from './navigation/Screens';
import { wasCalledOff } from './ports/Failure';
import { toast } from './store/toast';

function WithFormats({ children }) {
  const { device } = useApp();
  const { currency } = useSettings();
  const formats = useMemo(
    () => createFormats(device, currency),
    [device, currency],
  );
  return <FormatsContext value={formats}>{children}</FormatsContext>;
}

async function tellOutcome(attaching) {
  try {
    if (await attaching) {
      toast(t('attachments.attached'));
    }
  } catch (error) {
    if (!wasCalledOff(error)) {
      toast(explain(error), 'danger');
    }
  }
}

/** Every screen behind the lock. Locking unmounts it, and its cache goes with it. */
export function OpenPractice({ practice }) {
  const { crashReports, device } = useApp();
  const [queryClient] = useState(() => createQueryClient(crashReports.report));

  useEffect(() => {
    const refresh = () => refreshRecords(queryClient);
    // Coming back, "next" and "upcoming" may have moved on.
    const stops = [
      practice.onChange(refresh),
      device.lifecycle.onChange(phase => phase === 'active' && refresh()),
    ];
    practice.attachments.resume().forEach(tellOutcome);
    return () => {
      stops.forEach(stop => stop());
      queryClient.clear();
    };
  }, [device, practice, queryClient]);

  return (
    <PracticeContext value={practice}>
      <QueryClientProvider client={queryClient}>
        <WithFormats>
          <BackingUp>
            <Screens />
          </BackingUp>
        </WithFormats>
      </QueryClientProvider>
    </PracticeContext>
  );
}
