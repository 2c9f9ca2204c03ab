import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../hooks/practice';
import { useFormats } from '../../hooks/settings';
import { useTask } from '../../hooks/task';
import {
  Card,
  Confirmation,
  IconButton,
  ListRow,
  Progress,
  RowGroup,
  SectionTitle,
  Sheet,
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
  const [attaching, setAttaching] = useState(false);
  return (
    <>
      <SectionTitle
        title={t('attachments.title')}
        action={t('attachments.attach')}
        onAction={() => setAttaching(true)}
      />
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
      {attaching && (
        <AttachSheet
          sessionId={session.id}
          onClose={() => setAttaching(false)}
        />
      )}
    </>
  );
}
