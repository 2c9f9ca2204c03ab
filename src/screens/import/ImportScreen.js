import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footer } from '../../components/forms';
import { Preview } from '../../components/import/Preview';
import {
  Button,
  Notice,
  Page,
  Placard,
  Progress,
  Scroll,
  TaskError,
} from '../../components/ui';
import { usePractice } from '../../hooks/practice';
import { useTask } from '../../hooks/task';
import { ROUTES } from '../../navigation/routes';
import { toast } from '../../store/toast';

export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { importer } = usePractice();
  const [{ file, options, preview }, setRead] = useState({});
  const [withKnown, setWithKnown] = useState(false);
  const task = useTask((work, controls) => work(controls), {
    cancelOnLeave: true,
  });
  const readable = preview?.columns.length > 0;
  const clients =
    readable && withKnown
      ? [...preview.fresh, ...preview.known]
      : preview?.fresh;

  async function read(chosen, settings, controls) {
    if (chosen) {
      setRead({
        file: chosen,
        options: settings,
        preview: await importer.preview(chosen.text, settings, controls),
      });
    }
  }

  const pick = () =>
    task.run(async controls => read(await importer.pickFile(), {}, controls));
  const correct = changes =>
    task.run(controls => read(file, { ...options, ...changes }, controls));
  const add = () =>
    task.run(async controls => {
      await importer.add(clients, controls);
      navigation.popTo(ROUTES.tabs, { screen: ROUTES.clients });
      toast(t('import.added', { count: clients.length }));
    });

  const canAdd =
    readable && (clients.length > 0 || preview.questions.length > 0);
  return (
    <Page title={t('import.title')}>
      {readable ? (
        <Preview
          fileName={file.name}
          preview={preview}
          options={options}
          onChange={correct}
          withKnown={withKnown}
          onWithKnown={setWithKnown}
        />
      ) : (
        <Scroll narrow>
          <Placard
            icon="file-table-outline"
            title={t('import.startTitle')}
            text={t('import.startText')}
          />
        </Scroll>
      )}
      <Footer>
        <TaskError error={task.error} />
        {preview && !readable && !task.error && (
          <Notice
            tone="danger"
            text={t(`import.refusals.${preview.problems[0].code}`, {
              row: preview.problems[0].row,
            })}
          />
        )}
        {task.progress?.done > 0 ? (
          <Progress task={task} label={t('import.working')} />
        ) : canAdd ? (
          <Button
            title={t('import.add', { count: clients.length })}
            disabled={preview.questions.length > 0}
            busy={task.busy}
            onPress={add}
          />
        ) : (
          <Button title={t('import.choose')} busy={task.busy} onPress={pick} />
        )}
      </Footer>
    </Page>
  );
}
