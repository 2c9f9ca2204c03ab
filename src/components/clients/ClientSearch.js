import throttle from 'lodash.throttle';
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClientSearch } from '../../hooks/clients';
import { MAX_QUERY_LENGTH } from '../../search';
import { column, size, space } from '../../theme';
import {
  Button,
  Loaded,
  Placard,
  Row,
  Scroll,
  SearchBox,
  Stack,
  Text,
  Toggle,
} from '../ui';
import { SearchResults } from './SearchResults';

// Two frames: a held-down key is thinned out, and no typist waits.
const SEARCH_EVERY_MS = 32;

/** Keeps its own text, so that the throttle holds back only the search. */
const SearchText = memo(function SearchText({ onSearch, autoFocus }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useMemo(() => throttle(onSearch, SEARCH_EVERY_MS), [onSearch]);
  useEffect(() => search.cancel, [search]);

  function change(next) {
    setText(next);
    search(next.trim());
  }

  return (
    <SearchBox
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      maxLength={MAX_QUERY_LENGTH}
      value={text}
      onChangeText={change}
      autoFocus={autoFocus}
    />
  );
});

/** The search field over the client list. With no clients it offers to add one, or `otherStart`. */
export function ClientSearch({ otherStart, autoFocus, ...handlers }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [includeArchived, setIncludeArchived] = useState(false);
  const { query, more } = useClientSearch(text, includeArchived);
  const found = query.data;

  if (found?.text === '' && found.total + found.archivedTotal === 0) {
    return (
      <Scroll>
        <Placard
          icon="account-plus-outline"
          title={t('clients.emptyTitle')}
          text={t('clients.emptyText')}
        >
          <Button title={t('clients.new')} onPress={handlers.onAdd} />
          {otherStart}
        </Placard>
      </Scroll>
    );
  }
  const counted =
    found?.close && found.total
      ? 'search.closeMatches'
      : found?.text
        ? 'search.matches'
        : 'search.clients';
  return (
    <>
      <Stack gap="hair" style={styles.controls}>
        <SearchText onSearch={setText} autoFocus={autoFocus} />
        <Row wrap spread gap="none">
          <Text variant="small" ink="secondary" aria-live="polite">
            {found && t(counted, { count: found.total })}
          </Text>
          <Toggle
            label={t('search.showArchived')}
            value={includeArchived}
            onChange={setIncludeArchived}
            compact
          />
        </Row>
      </Stack>
      <Loaded query={query}>
        {() => (
          <SearchResults
            found={found}
            onEnd={more}
            onShowArchived={includeArchived ? null : setIncludeArchived}
            {...handlers}
          />
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...column(size.pageColumn),
    padding: space.lg,
    paddingBottom: space.hair,
  },
});
