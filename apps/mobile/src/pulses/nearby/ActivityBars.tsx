import { limits } from '@hereabouts/contracts';
import { useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const HEIGHT = 18;
const BAR_WIDTH = 3.5;

/** The last two hours at a glance, oldest first. The row's words say the same to a screen reader. */
export function ActivityBars({ bars }: { bars: number[] }): ReactElement | null {
  const { colors } = useTheme();
  if (!bars.some(Boolean)) return null;
  // A lone message must not look like a crowd.
  const tallest = Math.max(...bars, limits.activity.busyMessages);
  const counts = [...new Array<number>(limits.activity.bars - bars.length).fill(0), ...bars];
  return (
    <View aria-hidden testID="activity" style={styles.chart}>
      {counts.map((count, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            count > 0
              ? {
                  height: BAR_WIDTH + ((HEIGHT - BAR_WIDTH) * count) / tallest,
                  backgroundColor: colors.accent,
                }
              : { backgroundColor: colors.line },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: HEIGHT },
  bar: { width: BAR_WIDTH, height: 2, borderRadius: BAR_WIDTH / 2 },
});
