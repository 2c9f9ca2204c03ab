import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;

const swallow = () => true;

/** Covers its parent for a moment, so that the second of two taps hits nothing new. */
export function TapGuard() {
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    guarding && (
      <View
        onStartShouldSetResponder={swallow}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
