import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { timing, type motion } from '../tokens/motion';

/** Eases from `start` to each new `target`, kept within 0 to 1. */
export function useEased(
  target: number,
  speed: keyof typeof motion,
  start = target
): SharedValue<number> {
  const fraction = toFraction(target);
  const eased = useSharedValue(toFraction(start));
  useEffect(() => {
    eased.set(withTiming(fraction, timing(speed)));
  }, [eased, fraction, speed]);
  return eased;
}

/** A share of nothing (0 / 0) counts as 0. */
export function toFraction(value: number): number {
  return value > 0 ? Math.min(value, 1) : 0;
}
