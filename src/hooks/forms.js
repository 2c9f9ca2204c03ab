import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { draftOf, resume } from '../rules/draft';
import { draftIdOf } from '../services/drafts';
import { useApp } from './app';
import { refreshRecords, usePractice } from './practice';
import { useTask } from './task';

export function useField(name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const error = fieldState.error && t(`invalid.${fieldState.error.message}`);
  return {
    ref: field.ref,
    value: field.value,
    onChange: field.onChange,
    error,
  };
}

/** A form whose `task` checks the fields against `rules`, then calls `submit`. */
export function useCheckedForm({ initial, rules, submit, cancelOnLeave }) {
  const fields = useForm({
    defaultValues: initial,
    resolver: valibotResolver(rules),
  });
  const task = useTask(
    (answer, controls) =>
      fields.handleSubmit(values => submit(values, answer, controls))(),
    { cancelOnLeave },
  );
  return { fields, task };
}

/**
 * What a drafted form opens with, read once: any draft, and what `read(practice)`
 * gives, which is `{ initial, editing }` and whatever else the form shows.
 * `params` are those that open this form again.
 */
export function useFormStart(params, read) {
  const practice = usePractice();
  const { name: form } = useRoute();
  const draftId = draftIdOf(form, params);
  return useQuery({
    queryKey: ['form', useId()],
    queryFn: async () => ({
      form,
      params,
      draftId,
      typed: await practice.drafts.read(draftId),
      ...(await read(practice)),
    }),
  });
}

/** Whether this screen had a draft when it opened. */
export function useHasDraft(params) {
  const { drafts } = usePractice();
  const { name } = useRoute();
  const { data } = useQuery({
    queryKey: ['draft', useId()],
    queryFn: () => drafts.read(draftIdOf(name, params)),
  });
  return Boolean(data);
}

export function useDiscardDraft() {
  const { drafts } = usePractice();
  const queryClient = useQueryClient();
  return useCallback(
    id => drafts.discard(id).then(() => refreshRecords(queryClient)),
    [drafts, queryClient],
  );
}

/**
 * A checked form that keeps what is typed as a draft and asks before dropping it.
 * `save(values, { draftId, ...answer })` stores it and `done(result)` leaves. If
 * `ask(values)` gives a `question`, saving waits for `task.run(answer)`.
 */
export function useDraftedForm({ start, rules, ask, save, done }) {
  const navigation = useNavigation();
  const discard = useDiscardDraft();
  const { crashReports } = useApp();
  const { drafts } = usePractice();
  const [changed, setChanged] = useState(Boolean(start.typed));
  const [unkept, setUnkept] = useState(null);
  const [question, setQuestion] = useState(null);
  const [leaving, setLeaving] = useState(null);
  const finished = useRef(false);

  function finish(result) {
    finished.current = true;
    (done ?? (() => navigation.goBack()))(result);
  }

  const { fields, task } = useCheckedForm({
    initial: resume(start),
    rules,
    async submit(values, answer) {
      const asked = !answer && (await ask?.(values));
      setQuestion(asked || null);
      if (!asked && !finished.current) {
        finish(await save(values, { draftId: start.draftId, ...answer }));
      }
    },
  });

  useEffect(
    () =>
      fields.subscribe({
        formState: { values: true },
        callback({ values }) {
          const typed = draftOf(start, values);
          setChanged(Boolean(typed));
          if (typed && !finished.current) {
            drafts.keep({
              form: start.form,
              params: start.params,
              typed,
              onResult: setUnkept,
            });
          } else {
            discard(start.draftId).catch(crashReports.report);
          }
        },
      }),
    [crashReports, discard, drafts, fields, start],
  );

  // iOS can freeze when a sheet opens as a swipe back is being refused.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !changed });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [changed, navigation]);

  const askToLeave = go =>
    changed && !finished.current ? setLeaving({ go }) : go();
  usePreventRemove(changed, ({ data }) =>
    askToLeave(() => navigation.dispatch(data.action)),
  );

  function leave() {
    finished.current = true;
    discard(start.draftId).catch(crashReports.report);
    setLeaving(null);
    leaving.go();
  }

  return {
    fields,
    task,
    finish,
    askToLeave,
    question,
    withdrawQuestion: () => setQuestion(null),
    draft: {
      restored: Boolean(start.typed) && !start.prefilled,
      unkept: Boolean(unkept),
      leaving: Boolean(leaving),
      leave,
      stay: () => setLeaving(null),
    },
  };
}
