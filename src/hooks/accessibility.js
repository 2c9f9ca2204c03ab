import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

/** Has a screen reader say the text whenever it appears or changes. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

export const StillnessContext = createContext(false);

export function useSystemStillness() {
  const [still, setStill] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setStill);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setStill,
    );
    return () => listener.remove();
  }, []);
  return still;
}

/** A value that springs to `target`, or jumps there under "reduce motion". */
export function useSpring(target, { from = target } = {}) {
  const still = useContext(StillnessContext);
  const [value] = useState(() => new Animated.Value(still ? target : from));
  useEffect(() => {
    if (still) {
      value.setValue(target);
      return undefined;
    }
    const spring = Animated.spring(value, {
      toValue: target,
      speed: 24,
      overshootClamping: true,
      useNativeDriver: true,
    });
    spring.start();
    return spring.stop;
  }, [still, target, value]);
  return value;
}
