import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardDraft } from '../../hooks/forms';
import { useTask } from '../../hooks/task';
import {
  Confirmation,
  IconButton,
  LinkButton,
  Notice,
  Row,
  Sheet,
} from '../ui';

export function DraftLine({ draft: { id, form, params, fullName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discard = useDiscardDraft();
  const [asking, setAsking] = useState(false);
  const task = useTask(() => discard(id));
  const text = t(fullName?.trim() ? 'drafts.unsavedFor' : 'drafts.unsaved', {
    kind: t(`drafts.kinds.${form}`),
    name: fullName,
  });
  return (
    <Notice tone="warning" icon="pencil-outline" text={text}>
      <Row gap="none">
        <LinkButton
          title={t('action.continue')}
          ink="warning"
          onPress={() => navigation.navigate(form, params)}
        />
        <IconButton
          icon="close"
          label={t('drafts.discard')}
          onPress={() => setAsking(true)}
        />
      </Row>
      {asking && (
        <Sheet onClose={() => setAsking(false)}>
          <Confirmation
            title={t('drafts.discardTitle')}
            text={t('drafts.discardText', { text })}
            confirm={t('action.discard')}
            task={task}
          />
        </Sheet>
      )}
    </Notice>
  );
}
