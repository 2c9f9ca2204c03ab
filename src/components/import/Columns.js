import { useTranslation } from 'react-i18next';
import { COLUMN_FIELDS } from '../../rules/import';
import { Chooser } from '../forms';
import { RowGroup, Toggle } from '../ui';

export const shortened = text =>
  text.length > 60
    ? `${Array.from(text.slice(0, 61)).slice(0, -1).join('')}…`
    : text;

/** Which field each column fills, to be corrected. */
export function Columns({ preview, options, onChange }) {
  const { t } = useTranslation();
  const fields = [
    { value: null, title: t('import.leaveOut') },
    ...COLUMN_FIELDS.map(value => ({
      value,
      title: t(`clientField.${value}`),
    })),
  ];
  return (
    <>
      <RowGroup>
        <Toggle
          label={t('import.hasHeadings')}
          value={preview.hasHeadings}
          onChange={firstRowIsHeadings => onChange({ firstRowIsHeadings })}
        />
      </RowGroup>
      {preview.columns.map(({ index, name, example, field }) => (
        <Chooser
          key={index}
          label={t('import.column', { column: shortened(name) })}
          hint={t('import.example', { example: shortened(example) })}
          options={fields}
          value={field}
          onChange={chosen =>
            onChange({ columns: { ...options.columns, [index]: chosen } })
          }
        />
      ))}
    </>
  );
}
