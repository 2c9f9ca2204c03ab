import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { corner, space } from '../../theme';
import { IconButton } from './buttons';
import { Icon } from './Icon';
import { InputBox } from './Input';

export function SearchBox({ value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const input = useRef(null);

  function clear() {
    onChangeText('');
    input.current.focus();
  }

  return (
    <InputBox
      ref={input}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      enterKeyHint="search"
      before={<Icon name="magnify" />}
      after={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('action.clearSearch')}
            onPress={clear}
          />
        )
      }
      style={styles.pill}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pill: { paddingLeft: space.lg, borderRadius: corner.pill },
});
