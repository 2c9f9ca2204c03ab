import { createContext, useCallback, useRef } from 'react';

// Room for a field's label above it, or its error below.
const MARGIN = 36;

/** `reveal(ref)` when a field takes the focus, and `reveal(null)` when it loses it. */
export const RevealContext = createContext(null);

/** Keeps the focused field in a scroll view that the keyboard shrinks, which iOS does not. */
export function useReveal(scroll) {
  const shown = useRef({ top: 0, height: Infinity, field: null }).current;

  const reveal = useCallback(
    field => {
      shown.field = field;
      // A field that is focused as it mounts has no view yet; onLayout follows.
      field?.current?.measureLayout(
        scroll.current.getInnerViewRef(),
        (left, top, width, height) => {
          const y = Math.min(
            top + height + MARGIN - shown.height,
            top - MARGIN,
          );
          if (y > shown.top) {
            scroll.current?.scrollTo({ y, animated: false });
          }
        },
      );
    },
    [scroll, shown],
  );

  return {
    reveal,
    scrollEventThrottle: 50,
    onScroll({ nativeEvent }) {
      shown.top = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      shown.height = nativeEvent.layout.height;
      reveal(shown.field);
    },
  };
}
