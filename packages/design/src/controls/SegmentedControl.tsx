import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '../content/Badge';
import { Text } from '../text/Text';
import { useTheme } from '../theme/ThemeProvider';
import { useRoom } from '../theme/useRoom';
import { radius, spacing } from '../tokens/layout';
import { pinnedTextScale } from '../tokens/typography';
import { FieldLabel } from './FieldLabel';
import { Touchable } from './Touchable';

const INSET = 3;

interface SegmentedControlProps<Value> {
  label: string;
  showLabel?: boolean;
  options: readonly { value: Value; label: string; badge?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tablist` where it switches views, `radiogroup` where it picks a value. */
  role?: 'radiogroup' | 'tablist';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  showLabel = false,
  options,
  value,
  onChange,
  role = 'radiogroup',
  disabled,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isTabs = role === 'tablist';
  // Tabs are pinned, so their text grows less. Choices take the width of their words, and wrap.
  const wraps = useRoom().cramped && !isTabs;
  return (
    <View style={[styles.field, style]}>
      {showLabel && <FieldLabel label={label} />}
      <View
        role={role}
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.line }]}
      >
        {options.map(option => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              {...(isTabs
                ? { role: 'tab', 'aria-selected': selected }
                : { role: 'radio', 'aria-checked': selected })}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, wraps ? styles.fitted : styles.even]}
            >
              <View
                style={[
                  styles.face,
                  wraps && styles.padded,
                  selected && { backgroundColor: colors.accent },
                ]}
              >
                <Text
                  {...(isTabs && { maxFontSizeMultiplier: pinnedTextScale })}
                  variant="secondary"
                  weight="bold"
                  tone={selected ? 'onAccent' : 'muted'}
                  align="center"
                  style={styles.label}
                >
                  {option.label}
                </Text>
                <Badge count={option.badge ?? 0} inverted={selected} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: radius.button },
  segment: { padding: INSET, borderRadius: radius.button },
  even: { flex: 1 },
  fitted: { flexGrow: 1, maxWidth: '100%' },
  padded: { paddingHorizontal: spacing.sm },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.button - INSET,
  },
  label: { flexShrink: 1 },
});
