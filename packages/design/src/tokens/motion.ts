import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

export const motion = { fast: 120, base: 200, slow: 320 } as const;

export function timing(speed: keyof typeof motion): WithTimingConfig {
  return {
    duration: motion[speed],
    easing: Easing.out(Easing.cubic),
    reduceMotion: ReduceMotion.System,
  };
}
