import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../hooks/app';
import { usePractice } from '../../hooks/practice';
import { useTask } from '../../hooks/task';
import { Button, ListRow, Progress, Sheet, SheetPage, TaskError } from '../ui';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  gallery: 'image-outline',
  file: 'file-outline',
};

export function AttachSheet({ sessionId, onClose }) {
  const { t } = useTranslation();
  const { device } = useApp();
  const { attachments } = usePractice();
  const task = useTask(async (source, controls) => {
    if (await attachments.attach(sessionId, source, controls)) {
      onClose();
    }
  });

  function close() {
    task.cancel();
    onClose();
  }

  return (
    <Sheet onClose={close}>
      <SheetPage
        title={t('attachments.attach')}
        text={t('attachments.promise')}
      >
        <TaskError error={task.error} />
        {task.error?.code === 'accessDenied' && (
          <Button
            role="link"
            title={t('attachments.allowAccess')}
            tone="accent"
            onPress={device.openAppSettings}
          />
        )}
        {task.progress ? (
          <Progress task={task} label={t('attachments.encrypting')} />
        ) : (
          <View>
            {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
              <ListRow
                key={source}
                icon={icon}
                title={t(`attachments.sources.${source}`)}
                onPress={() => task.run(source)}
              />
            ))}
          </View>
        )}
      </SheetPage>
    </Sheet>
  );
}
