import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinBoxes } from '../../components/backup/PinBoxes';
import { CodeInput } from '../../components/backup/RecoveryCode';
import { Footer } from '../../components/forms';
import {
  Button,
  Card,
  Confirmation,
  Headline,
  Notice,
  Page,
  Progress,
  Scroll,
  Sheet,
  TaskError,
} from '../../components/ui';
import { useApp } from '../../hooks/app';
import { usePractice } from '../../hooks/practice';
import { useFormats } from '../../hooks/settings';
import { useTask } from '../../hooks/task';
import { explain } from '../../i18n';
import { PIN_LENGTH } from '../../rules/backup';
import { toast } from '../../store/toast';

const SHOWN_AT_A_FIELD = ['pinIncorrect', 'codeIncorrect', 'codeNeeded'];

export function RestoreScreen({ route: { params: chosen } }) {
  const { t } = useTranslation();
  const { moment, size } = useFormats();
  const { gate } = useApp();
  const { backup } = usePractice();
  const [pin, setPin] = useState('');
  const [code, setCode] = useState();
  const [unlocked, setUnlocked] = useState(null);
  const when = moment(chosen.createdAt);

  const restoring = useTask(
    async (_, controls) => {
      setUnlocked(null);
      await backup.restore(unlocked, controls);
      gate.lock();
      toast(t('backup.restored'));
    },
    { ifLocked: t('backup.restoreLockedOut') },
  );
  const checking = useTask(async () => {
    restoring.reset();
    try {
      setUnlocked(await backup.unlock(chosen, { pin, code }));
    } catch (error) {
      setPin(error.code === 'pinIncorrect' ? '' : pin);
      setCode(error.code === 'codeNeeded' ? '' : code);
      throw error;
    }
  });
  // Whatever was saved elsewhere in the meantime would be replaced without a word.
  usePreventRemove(restoring.busy, () => toast(t('backup.stay'), 'danger'));
  const errorIf = name =>
    checking.error?.code === name && explain(checking.error);

  return (
    <Page title={t('backup.restore')}>
      <Scroll narrow>
        {restoring.busy ? (
          <Progress
            task={restoring}
            label={t('backup.restoring')}
            caption={t('backup.keepOpen')}
          />
        ) : (
          <>
            <Card hero>
              <Headline
                label={t('backup.madeOn')}
                figure={when}
                caption={size(chosen.sizeBytes)}
              />
            </Card>
            <PinBoxes
              label={t('backup.pin')}
              value={pin}
              onChange={setPin}
              error={pin === '' && errorIf('pinIncorrect')}
              autoFocus
            />
            {code !== undefined && (
              <CodeInput
                value={code}
                onChangeText={setCode}
                hint={t('failure.codeNeeded')}
                error={errorIf('codeIncorrect')}
              />
            )}
            <Notice text={t('backup.forgotten')} />
          </>
        )}
      </Scroll>
      {!restoring.busy && (
        <Footer>
          <TaskError
            error={
              restoring.error ??
              (!SHOWN_AT_A_FIELD.some(errorIf) && checking.error)
            }
          />
          <Button
            title={t('action.continue')}
            disabled={pin.length < PIN_LENGTH}
            busy={checking.busy}
            onPress={checking.run}
          />
        </Footer>
      )}
      {unlocked && (
        <Sheet onClose={() => setUnlocked(null)}>
          <Confirmation
            title={t('backup.replaceTitle')}
            text={t('backup.replaceText', { when })}
            confirm={t('backup.replace')}
            task={restoring}
          />
        </Sheet>
      )}
    </Page>
  );
}
