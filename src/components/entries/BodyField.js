import { useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useField } from '../../hooks/forms';
import { toggleMarker } from '../../rules/markers';
import { TextField } from '../forms';
import { Button, Row } from '../ui';

const MARKER_ICONS = {
  heading: 'format-title',
  bullet: 'format-list-bulleted',
  numbered: 'format-list-numbered',
};

/** An entry's text, under the buttons that write its markers. */
export function BodyField({ autoFocus }) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const { value, onChange } = useField('body');
  const selected = useRef({ start: value.length, end: value.length });
  // The cursor is steered only straight after a button; otherwise it is the user's.
  const [steered, setSteered] = useState(null);

  function mark(kind) {
    const { body, cursor } = toggleMarker(value, selected.current, kind);
    selected.current = { start: cursor, end: cursor };
    setFocus('body');
    onChange(body);
    setSteered({ body, selection: selected.current });
  }

  function follow({ nativeEvent }) {
    selected.current = nativeEvent.selection;
    setSteered(null);
  }

  return (
    <>
      <Row wrap gap="sm">
        {Object.entries(MARKER_ICONS).map(([kind, icon]) => (
          <Button
            key={kind}
            title={t(`entries.marker.${kind}`)}
            icon={icon}
            tone="raised"
            small
            grow
            onPress={() => mark(kind)}
          />
        ))}
      </Row>
      <TextField
        name="body"
        label={t('entries.body')}
        hint={t('entries.hint')}
        multiline
        tall
        autoFocus={autoFocus}
        selection={steered?.body === value ? steered.selection : undefined}
        onSelectionChange={follow}
      />
    </>
  );
}
