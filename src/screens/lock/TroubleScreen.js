import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Doorway } from '../../components/lock/Doorway';
import { Button, Confirmation, Placard, Sheet } from '../../components/ui';
import { useApp } from '../../hooks/app';
import { useTask } from '../../hooks/task';

// A different build of the app mends these; an empty database would not.
const NEEDS_ANOTHER_BUILD = ['databaseNewer', 'notEncrypted'];

export function TroubleScreen({ problem }) {
  const { t } = useTranslation();
  const { gate } = useApp();
  const [asking, setAsking] = useState(false);
  const freshStart = useTask(() => gate.unlock({ freshStart: true }));
  return (
    <Doorway
      actions={
        <>
          <Button title={t('action.tryAgain')} onPress={gate.unlock} />
          {!NEEDS_ANOTHER_BUILD.includes(problem) && (
            <Button
              title={t('lock.freshOffer')}
              tone="raised"
              onPress={() => setAsking(true)}
            />
          )}
        </>
      }
    >
      <Placard
        icon="database-alert-outline"
        tone="warning"
        title={t(`lock.trouble.${problem}.title`)}
        text={t(`lock.trouble.${problem}.text`)}
      />
      {asking && (
        <Sheet onClose={() => setAsking(false)}>
          <Confirmation
            title={t('lock.freshTitle')}
            text={t('lock.freshText')}
            word={t('lock.freshWord')}
            confirm={t('lock.freshConfirm')}
            task={freshStart}
          />
        </Sheet>
      )}
    </Doorway>
  );
}
