import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../hooks/app';
import { usePractice } from '../../hooks/practice';
import { useFormats } from '../../hooks/settings';
import { useTask } from '../../hooks/task';
import {
  Button,
  Card,
  Confirmation,
  IconButton,
  ListRow,
  Progress,
  RowGroup,
  SectionTitle,
  Sheet,
  TaskError,
  Text,
} from '../ui';
import { AttachSheet } from './AttachSheet';

function AttachmentRow({ attachment: { id, kind, fileName, sizeBytes } }) {
  const { t } = useTranslation();
  const { attachments } = usePractice();
  const [asking, setAsking] = useState(false);
  const opening = useTask((_, controls) => attachments.open(id, controls), {
    toastErrors: true,
    cancelOnLeave: true,
  });
  const removing = useTask(() => attachments.remove(id));
  return (
    <>
      <ListRow
        icon={kind === 'image' ? 'image-outline' : 'file-document-outline'}
        title={fileName}
        caption={useFormats().size(sizeBytes)}
        onPress={opening.run}
        beside={
          <IconButton
            icon="trash-can-outline"
            label={t('attachments.removeNamed', { fileName })}
            onPress={() => setAsking(true)}
          />
        }
      />
      {opening.progress?.done > 0 && (
        <Progress task={opening} label={t('attachments.opening')} />
      )}
      {asking && (
        <Sheet onClose={() => setAsking(false)}>
          <Confirmation
            title={t('attachments.removeTitle')}
            text={t('attachments.removeText', { fileName })}
            confirm={t('attachments.remove')}
            task={removing}
          />
        </Sheet>
      )}
    </>
  );
}

export function SessionAttachments({ session }) {
  const { t } = useTranslation();
  const { device } = useApp();
  const { attachments } = usePractice();
  const [choosing, setChoosing] = useState(false);
  const attaching = useTask(
    (source, controls) => attachments.attach(session.id, source, controls),
    { toastErrors: t('attachments.failed') },
  );
  return (
    <>
      <SectionTitle
        title={t('attachments.title')}
        action={!attaching.progress && t('attachments.attach')}
        onAction={() => setChoosing(true)}
      />
      <TaskError error={attaching.error} />
      {attaching.error?.code === 'accessDenied' && (
        <Button
          role="link"
          title={t('attachments.allowAccess')}
          tone="raised"
          small
          onPress={device.openAppSettings}
        />
      )}
      {attaching.progress && (
        <Progress task={attaching} label={t('attachments.encrypting')} />
      )}
      {session.attachments.length > 0 ? (
        <RowGroup>
          {session.attachments.map(attachment => (
            <AttachmentRow key={attachment.id} attachment={attachment} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <Text variant="small" ink="secondary">
            {t('attachments.none')}
          </Text>
        </Card>
      )}
      {choosing && (
        <AttachSheet
          onChoose={attaching.run}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
