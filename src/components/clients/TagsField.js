import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKnownTags } from '../../hooks/clients';
import { useField } from '../../hooks/forms';
import { suggestTags } from '../../rules/tags';
import { size, space } from '../../theme';
import { TextField } from '../forms';
import { Pill, Row, Stack, Touch } from '../ui';

export function TagsField() {
  const { t } = useTranslation();
  const { value, onChange } = useField('tags');
  const suggestions = suggestTags(useKnownTags().data ?? [], value);
  return (
    <Stack gap="none">
      <TextField
        name="tags"
        label={t('clientField.tags')}
        hint={t('clients.tagsHint')}
        autoCapitalize="none"
      />
      <Row wrap gap="none">
        {suggestions.map(({ tag, text }) => (
          <Touch
            key={tag}
            label={t('clients.addTag', { tag })}
            onPress={() => onChange(text)}
            style={styles.suggestion}
          >
            <Pill text={`+ ${tag}`} />
          </Touch>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minHeight: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingRight: space.sm,
  },
});
