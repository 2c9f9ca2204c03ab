import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/settings';
import { inLine } from '../../i18n';
import {
  Button,
  Card,
  Headline,
  List,
  ListHead,
  ListRow,
  Notice,
  RowGroup,
  SectionTitle,
  Segments,
  Text,
  Toggle,
} from '../ui';
import { Columns, shortened } from './Columns';

const LISTS = ['fresh', 'known', 'problems'];

function Person({
  client: { fullName, phone, dateOfBirth, defaultFee, tags, archived },
}) {
  const { t } = useTranslation();
  const { fullDate, roundMoney } = useFormats();
  const caption = inLine(
    phone,
    dateOfBirth && fullDate(dateOfBirth),
    defaultFee !== null && roundMoney(defaultFee),
    tags.join(', '),
    archived && t('clients.archived'),
  );
  return <ListRow icon="account-outline" title={fullName} caption={caption} />;
}

function Problem({
  problem: { code, row, column = '', value = '', rowSkipped },
}) {
  const { t } = useTranslation();
  const place = inLine(
    row && t('import.row', { row }),
    column && t('import.column', { column: shortened(column) }),
  );
  const outcome = t([
    `import.outcomes.${code}`,
    `import.outcomes.${rowSkipped ? 'row' : 'value'}`,
  ]);
  const caption = [
    value && t('import.value', { value: shortened(value) }),
    t([`import.problems.${code}`, `invalid.${code}`]),
    outcome,
  ];
  return (
    <ListRow
      icon="alert-outline"
      tone="warning"
      title={place}
      caption={caption.filter(Boolean).join(' ')}
    />
  );
}

function DateOrder({ question, onChange }) {
  const { t } = useTranslation();
  const { fullDate } = useFormats();
  return (
    <Card>
      <Text weight="semibold">
        {t('import.dateOrderTitle', { value: question.value })}
      </Text>
      <Text variant="small" ink="secondary">
        {t('import.dateOrderText', {
          row: question.row,
          column: question.column,
        })}
      </Text>
      {['dayFirst', 'monthFirst'].map(dateOrder => (
        <Button
          key={dateOrder}
          title={fullDate(question[dateOrder])}
          tone="accent"
          small
          onPress={() => onChange({ dateOrder })}
        />
      ))}
    </Card>
  );
}

/** Who would be added, who is here already, and what cannot be read. */
export function Preview({
  fileName,
  preview,
  options,
  onChange,
  withKnown,
  onWithKnown,
}) {
  const { t } = useTranslation();
  const [question] = preview.questions;
  const [showColumns, setShowColumns] = useState(
    question?.code === 'nameColumn',
  );
  const [list, setList] = useState('fresh');
  const used = preview.columns.filter(({ field }) => field);

  return (
    <List
      data={preview[list]}

      renderItem={({ item }) => (
        <RowGroup>
          {item.code ? <Problem problem={item} /> : <Person client={item} />}
        </RowGroup>
      )}
      ListEmptyComponent={<Notice text={t(`import.lists.${list}.empty`)} />}
      ListHeaderComponent={
        <ListHead>
          <Card hero>
            <Headline
              label={fileName ?? t('import.file')}
              figure={t('import.toAdd', { count: preview.fresh.length })}
              caption={inLine(
                t('import.alreadyHere', { count: preview.known.length }),
                t('import.toCheck', { count: preview.problems.length }),
              )}
            />
          </Card>
          {question?.code === 'dateOrder' && (
            <DateOrder question={question} onChange={onChange} />
          )}
          {question?.code === 'nameColumn' && (
            <Notice tone="warning" text={t('import.nameColumn')} />
          )}
          <SectionTitle
            title={t('import.columns')}
            action={t(showColumns ? 'action.done' : 'import.correct')}
            onAction={() => setShowColumns(!showColumns)}
          />
          {showColumns ? (
            <Columns preview={preview} options={options} onChange={onChange} />
          ) : (
            <Text variant="small" ink="secondary">
              {[
                ...new Set(used.map(({ field }) => t(`clientField.${field}`))),
              ].join(' · ')}
            </Text>
          )}
          <Segments
            tabs
            options={LISTS.map(value => ({
              value,
              title: t(`import.lists.${value}.title`),
            }))}
            value={list}
            onChange={setList}
          />
          {list === 'known' && preview.known.length > 0 && (
            <Toggle
              label={t('import.addKnown')}
              value={withKnown}
              onChange={onWithKnown}
            />
          )}
        </ListHead>
      }
    />
  );
}
