import { useTranslation } from 'react-i18next';
import { Doorway } from '../../components/lock/Doorway';
import { Button, Placard } from '../../components/ui';
import { useApp } from '../../hooks/app';

export function NoScreenLockScreen() {
  const { t } = useTranslation();
  const { device, gate } = useApp();
  return (
    <Doorway
      actions={
        <>
          <Button
            title={t('lock.openSettings')}
            onPress={device.screenLock.openSettings}
          />
          <Button
            title={t('action.tryAgain')}
            tone="raised"
            onPress={gate.unlock}
          />
        </>
      }
    >
      <Placard
        icon="cellphone-lock"
        title={t('lock.noPasscodeTitle')}
        text={t('lock.noPasscodeText')}
      />
    </Doorway>
  );
}
