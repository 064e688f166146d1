import { Icon, radius, spacing, Touchable } from '@hereabouts/design';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface PressOrHoldProps extends PropsWithChildren {
  onPress: () => void;
  onOptions: () => void;
  style: StyleProp<ViewStyle>;
}

/**
 * A row whose options a finger reaches by a long press, a phone's screen reader by an action, and a
 * mouse or keyboard by a button that appears for them.
 */
export function PressOrHold({ onOptions, ...row }: PressOrHoldProps): ReactElement {
  const label = useTranslation('everyday').t('arrange.options');
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  const shown = hovered || focused;
  return (
    <View
      onPointerEnter={({ nativeEvent }) => setHovered(nativeEvent.pointerType === 'mouse')}
      onPointerLeave={() => setHovered(false)}
      style={styles.line}
    >
      <Touchable
        {...row}
        feedback="highlight"
        onLongPress={onOptions}
        accessibilityActions={[{ name: 'options', label }]}
        onAccessibilityAction={onOptions}
        style={[row.style, styles.main]}
      />
      <Touchable
        aria-label={label}
        onPress={onOptions}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={shown ? styles.shown : styles.tuckedAway}
      >
        {shown && <Icon name="dots-vertical" size={20} tone="muted" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  shown: {
    alignItems: 'center',
    justifyContent: 'center',
    marginStart: -spacing.md,
    borderRadius: radius.button,
    outlineOffset: 0,
  },
  // Android gives no focus to a view without any width.
  tuckedAway: { width: 1, minWidth: 0, marginStart: -1 },
});
