import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraftedForm, useFormStart, useHasDraft } from '../../hooks/forms';
import { usePractice } from '../../hooks/practice';
import { noteRules } from '../../rules/session';
import { DraftNotices, TextField } from '../forms';
import {
  Button,
  Card,
  Loaded,
  Row,
  Rule,
  SectionTitle,
  TaskError,
  Text,
} from '../ui';
import { PreviousNote } from './PreviousNote';

function NoteForm({ start, close }) {
  const { t } = useTranslation();
  const { sessions } = usePractice();
  const form = useDraftedForm({
    start,
    rules: noteRules,
    save: (fields, options) =>
      sessions.saveNote(start.params.sessionId, fields, options),
    done: close,
  });
  return (
    <FormProvider {...form.fields}>
      <DraftNotices draft={form.draft} />
      <TaskError error={form.task.error} />
      {/* Above the text, where the keyboard cannot cover them. */}
      <Row>
        <Button
          title={t('action.cancel')}
          tone="raised"
          small
          grow
          onPress={() => form.askToLeave(close)}
        />
        <Button
          title={t('sessions.saveNote')}
          small
          grow
          busy={form.task.busy}
          onPress={form.task.run}
        />
      </Row>
      <TextField name="notes" label={t('sessions.note')} multiline autoFocus />
    </FormProvider>
  );
}

function NoteEditor({ session, close }) {
  const start = useFormStart({ sessionId: session.id }, async ({ diary }) => ({
    editing: true,
    initial: { notes: (await diary.session(session.id)).notes ?? '' },
  }));
  return (
    <Loaded query={start}>
      {data => <NoteForm start={data} close={close} />}
    </Loaded>
  );
}

function Notes({ session, inFront }) {
  const { t } = useTranslation();
  const hadDraft = useHasDraft({ sessionId: session.id });
  const [chosen, setEditing] = useState(null);
  const editing = inFront && (chosen ?? hadDraft);
  const { notes, previous } = session;
  return (
    <>
      <SectionTitle
        title={t('sessions.notes')}
        action={!editing && t(notes ? 'sessions.editNote' : 'sessions.addNote')}
        onAction={() => setEditing(true)}
      />
      {editing && (
        <NoteEditor session={session} close={() => setEditing(false)} />
      )}
      {(!editing || previous) && (
        <Card>
          {!editing && (
            <Text variant="small" ink={notes ? 'text' : 'secondary'} selectable>
              {notes ?? t('sessions.noNote')}
            </Text>
          )}
          {!editing && previous && <Rule />}
          {previous && <PreviousNote previous={previous} />}
        </Card>
      )}
    </>
  );
}

/**
 * The session's note, edited in place, and the one before it. Behind another
 * screen the editor closes, and on return it starts again from its draft.
 */
export function SessionNotes({ session }) {
  const inFront = useIsFocused();
  return <Notes key={inFront} session={session} inFront={inFront} />;
}
