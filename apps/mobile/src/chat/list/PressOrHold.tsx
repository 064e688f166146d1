import { IconButton, spacing, Touchable } from '@hereabouts/design';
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
      <View
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={hovered || focused ? styles.shown : styles.tuckedAway}
      >
        <IconButton
          icon="dots-vertical"
          size="small"
          tone="muted"
          label={label}
          onPress={onOptions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  shown: { marginStart: -spacing.md },
  tuckedAway: { width: 0, overflow: 'hidden' },
});
