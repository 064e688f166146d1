import { spacing, timing } from '@hereabouts/design';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const RISE = spacing.lg;

/** The style of something that rises into view, and sinks away once it is no longer `present`. */
export function useRising(present: boolean): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const presence = useSharedValue(0);
  useEffect(() => presence.set(withTiming(present ? 1 : 0, timing('slow'))), [present, presence]);
  return useAnimatedStyle<ViewStyle>(() => ({
    opacity: presence.get(),
    transform: [{ translateY: (1 - presence.get()) * RISE }],
  }));
}
