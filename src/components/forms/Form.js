import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, size, space, themedStyles } from '../../theme';
import {
  Button,
  Loaded,
  Notice,
  Page,
  Sheet,
  SheetPage,
  Stack,
  TaskError,
} from '../ui';
import { FieldScroll } from './FieldScroll';

/** Pinned under a screen's content, and so above the keyboard. */
export function Footer({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.footer, { paddingBottom: Math.max(bottom, space.lg) }]}
    >
      <Stack style={styles.column}>{children}</Stack>
    </View>
  );
}

/** What a form with a draft has to say about it, and its question on leaving. */
export function DraftNotices({ draft }) {
  const { t } = useTranslation();
  return (
    <>
      {draft.restored && (
        <Notice tone="accent" icon="history" text={t('drafts.restored')} />
      )}
      {draft.unkept && <Notice tone="warning" text={t('drafts.unkept')} />}
      {draft.leaving && (
        <Sheet onClose={draft.stay}>
          <SheetPage
            title={t('drafts.leaveTitle')}
            text={t('drafts.leaveText')}
          >
            <Button title={t('drafts.keepEditing')} onPress={draft.stay} />
            <Button
              title={t('action.discard')}
              tone="danger"
              onPress={draft.leave}
            />
          </SheetPage>
        </Sheet>
      )}
    </>
  );
}

/** A screen that draws the form `as` once what it starts from has been read. */
export function FormPage({ title, start, as: Content, ...props }) {
  return (
    <Page title={title}>
      <Loaded query={start}>
        {data => <Content start={data} {...props} />}
      </Loaded>
    </Page>
  );
}

/** What a drafted form asks before saving. The chosen answer goes to its `save`. */
export function Question({ form, answers, children, ...words }) {
  return (
    <Sheet onClose={form.withdrawQuestion}>
      <SheetPage {...words}>
        {children}
        {answers.map(({ title, ...answer }, i) => (
          <Button
            key={title}
            title={title}
            tone={i === 0 ? 'solid' : 'accent'}
            onPress={() => form.task.run(answer)}
          />
        ))}
      </SheetPage>
    </Sheet>
  );
}

/** A whole screen's form, from useCheckedForm or useDraftedForm. */
export function Form({ form, action, icon, footer, children }) {
  const { t } = useTranslation();
  return (
    <FormProvider {...form.fields}>
      <FieldScroll>
        {form.draft && <DraftNotices draft={form.draft} />}
        {children}
      </FieldScroll>
      <Footer>
        <TaskError error={form.task.error} />
        {footer || (
          <Button
            title={action ?? t('action.save')}
            icon={icon}
            busy={form.task.busy}
            onPress={form.task.run}
          />
        )}
      </Footer>
    </FormProvider>
  );
}

const useStyles = themedStyles(palette => ({
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  column: { ...column(size.formColumn), paddingHorizontal: space.lg },
}));
