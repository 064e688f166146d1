import {
  useId,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { ErrorText } from '../text/ErrorText';
import { Subtitle } from '../text/Subtitle';
import { useTheme } from '../theme/ThemeProvider';
import { useRoom } from '../theme/useRoom';
import { controlHeight, radius, spacing } from '../tokens/layout';
import { largestScale, typography } from '../tokens/typography';
import { FieldLabel, type FieldLabelProps } from './FieldLabel';

export type TextFieldRef = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldLabelProps {
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  /** For one long line: it wraps and the box grows, while Return still submits. */
  wraps?: boolean;
  /** The rounded, filled look of a search field. */
  pill?: boolean;
  error?: string | null;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Sits beside or above the box and shares its label and error, as a country code does. */
  before?: ReactNode;
  ref?: Ref<TextFieldRef>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hideLabel = false,
  wraps = false,
  pill = false,
  counter,
  error,
  hint,
  leading,
  trailing,
  before,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const { cramped } = useRoom();
  const errorId = useId();
  const restingBorder = focused ? colors.accent : colors.line;
  return (
    <View style={[styles.field, style]}>
      {(!hideLabel || counter) && <FieldLabel label={hideLabel ? '' : label} counter={counter} />}
      <View style={[styles.line, cramped && styles.stacked]}>
        {before}
        <View
          style={[
            styles.box,
            !cramped && styles.filling,
            { backgroundColor: colors.surface, borderColor: error ? colors.danger : restingBorder },
            pill && { backgroundColor: colors.raised, borderRadius: radius.pill },
          ]}
        >
          {leading ? <View style={styles.leading}>{leading}</View> : null}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={error ? errorId : undefined}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={largestScale('body')}
            {...(wraps && { multiline: true, submitBehavior: 'submit' })}
            {...input}
            onFocus={event => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              wraps && styles.wrapping,
              input.multiline && styles.multiline,
              { color: input.editable === false ? colors.muted : colors.text },
            ]}
          />
          {trailing}
        </View>
      </View>
      {error ? <ErrorText id={errorId} message={error} /> : <Subtitle text={hint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  stacked: { flexDirection: 'column' },
  filling: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.input,
  },
  leading: { marginStart: spacing.md, marginEnd: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: controlHeight - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    // No line height: iOS would push a single line off centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box's border shows focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  wrapping: { lineHeight: typography.body.lineHeight },
  multiline: {
    minHeight: 72,
    maxHeight: 160,
    lineHeight: typography.body.lineHeight,
    verticalAlign: 'top',
  },
});
