import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RevealContext, useReveal } from '../../hooks/reveal';
import { column, size, space } from '../../theme';
import { useIsTab } from './Page';

/** How far above the screen's foot the tab bar, the floating button and content end. */
export function useClearance() {
  const { bottom } = useSafeAreaInsets();
  const tabBar = Math.max(bottom, space.md);
  const button = tabBar + size.tabBar + space.lg;
  return {
    tabBar,
    button,
    content: (useIsTab() ? button + size.floatingButton : bottom) + space.lg,
  };
}

export function Scroll({ ref, narrow, ...props }) {
  const paddingBottom = useClearance().content;
  const ownRef = useRef(null);
  const { reveal, ...watching } = useReveal(ref ?? ownRef);
  return (
    <RevealContext value={reveal}>
      <ScrollView
        ref={ref ?? ownRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          narrow && styles.narrow,
          { paddingBottom },
        ]}
        {...watching}
        {...props}
      />
    </RevealContext>
  );
}

export const ListHead = props => <View style={styles.head} {...props} />;

const Between = () => <View style={styles.between} />;

// Otherwise FlashList keeps its place and hides a row added at the top.
const FOLLOW_TOP = { disabled: true };

// Rows hold no state, so a cell stays in its place and only its words change.
const placeOf = (_, index) => String(index);

/** A virtualised list of cards. */
export function List(props) {
  const paddingBottom = useClearance().content;
  return (
    <View style={styles.list}>
      <FlashList
        keyExtractor={placeOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FOLLOW_TOP}
        ItemSeparatorComponent={Between}
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...column(size.pageColumn),
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
  },
  narrow: column(size.formColumn),
  list: { ...column(size.pageColumn), flex: 1 },
  head: { gap: space.md, paddingTop: space.lg, paddingBottom: space.md },
  between: { height: space.md },
});
