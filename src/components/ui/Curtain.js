import { StyleSheet, View } from 'react-native';
import { useLock } from '../../store/lock';
import { usePalette } from '../../theme';

/** Hides the records from leaving the app until the gate has decided whether to lock. */
export function Curtain() {
  const backgroundColor = usePalette().page;
  return (
    useLock(state => state.curtained) && (
      <View
        testID="curtain"
        style={[StyleSheet.absoluteFill, { backgroundColor }]}
      />
    )
  );
}
