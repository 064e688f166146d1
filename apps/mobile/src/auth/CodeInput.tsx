import { limits, readCode } from '@hereabouts/contracts';
import { radius, spacing, Text, useTheme } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

const { digits } = limits.code;

interface CodeInputProps {
  value: string;
  invalid: boolean;
  locked: boolean;
  onChange: (code: string) => void;
}

/** One real field lies unseen over the boxes, so that paste, autofill and screen readers work. */
export function CodeInput({ value, invalid, locked, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation('auth');
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const activeIndex = focused && !locked ? Math.min(value.length, digits - 1) : undefined;
  const restingBorder = invalid ? colors.danger : colors.line;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: digits }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              {
                backgroundColor: locked ? colors.raised : colors.surface,
                borderColor: index === activeIndex ? colors.accent : restingBorder,
              },
            ]}
          >
            <Text variant="title" tabular maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('code.label')}
        aria-disabled={locked}
        editable={!locked}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        value={value}
        onChangeText={text => onChange(readCode(text))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.field]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.input,
  },
  // iOS ignores touches on anything more transparent, and with them the Paste menu.
  field: { opacity: 0.02, color: 'transparent' },
});
