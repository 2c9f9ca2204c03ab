import { useTranslation } from 'react-i18next';
import { countsInWords } from '../../i18n';
import { holdingsOf, reachedByEdit } from '../../rules/series';
import { Question } from '../forms';
import { Notice } from '../ui';
import { OverlapNotice } from './OverlapNotice';

/** What an edit would do beyond this session's own fields, if anything. */
export function consequencesOf(session, fields) {
  const count = reachedByEdit(session, session.later, fields).length;
  const things =
    fields.clientId !== session.clientId && countsInWords(holdingsOf(session));
  return (count > 0 || things) && { count, things };
}

export function EditQuestion({ form, session }) {
  const { t } = useTranslation();
  const { count, things } = form.question;
  const moving =
    things &&
    t('sessions.movesWith', { name: session.client.fullName, things });
  if (count === 0) {
    return (
      <Question
        form={form}
        title={t('sessions.moveTitle')}
        text={moving}
        answers={[{ title: t('sessions.move') }]}
      />
    );
  }
  return (
    <Question
      form={form}
      title={t('sessions.editScopeTitle')}
      text={t('sessions.editScopeText', { count })}
      answers={[
        { title: t('sessions.thisOne'), andLater: false },
        { title: t('sessions.thisAndLater'), andLater: true },
      ]}
    >
      {Boolean(moving) && <Notice tone="warning" text={moving} />}
      <OverlapNotice sessionId={session.id} andLater />
    </Question>
  );
}
