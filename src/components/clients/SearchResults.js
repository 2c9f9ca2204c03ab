import { memo, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button, LinkButton, List, Notice, Placard, Stack } from '../ui';
import { ClientRow } from './ClientRow';

export const SearchResults = memo(function SearchResults({
  found,
  onEnd,
  onChoose,
  onAdd,
  onShowArchived,
}) {
  const { t } = useTranslation();
  const { text, clients, total, archivedTotal, close } = found;
  const list = useRef(null);
  useLayoutEffect(() => {
    list.current.scrollToTop({ animated: false });
  }, [text]);

  const add = (
    <Button
      title={t('search.addTyped', { text })}
      tone="accent"
      onPress={() => onAdd(text)}
    />
  );
  const footer = (
    <Stack style={styles.footer}>
      {onShowArchived && archivedTotal > 0 && (text !== '' || total === 0) && (
        <Notice
          icon="archive-outline"
          text={t(
            total
              ? 'search.archivedToo'
              : text
                ? 'search.archivedOnly'
                : 'search.allArchived',
            { count: archivedTotal },
          )}
        >
          <LinkButton
            title={t('search.show')}
            onPress={() => onShowArchived(true)}
          />
        </Notice>
      )}
      {close && total + archivedTotal === 0 ? (
        <Placard
          icon="account-search-outline"
          title={t('search.noneTitle')}
          text={t('search.noneText')}
        >
          {add}
        </Placard>
      ) : (
        text !== '' && (close || total === 0) && add
      )}
    </Stack>
  );

  return (
    <List
      ref={list}
      data={clients}
      drawDistance={120}
      keyboardDismissMode="on-drag"
      onEndReached={onEnd}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <ClientRow client={item} typed={text} onPress={onChoose} />
      )}
    />
  );
});

const styles = StyleSheet.create({
  footer: { paddingTop: space.md },
});
