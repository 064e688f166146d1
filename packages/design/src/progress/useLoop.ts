import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Runs from 0 to 1 again and again. Under reduced motion it rests at one end. */
export function useLoop(periodMs: number): SharedValue<number> {
  const phase = useSharedValue(0);
  useEffect(() => {
    phase.set(0);
    phase.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [phase, periodMs]);
  return phase;
}
