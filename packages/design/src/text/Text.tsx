import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { TextTone } from '../tokens/colors';
import { fonts, largestScale, typography, type TextVariant } from '../tokens/typography';
import { textDirection } from './direction';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** For a token that is not a tone, such as a sender's colour. */
  color?: string;
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, so that a countdown doesn't jitter. */
  tabular?: boolean;
  /** Lays out what a person wrote in its own direction. Pass the text if children aren't a string. */
  userText?: boolean | string;
}

export function Text({
  variant = 'body',
  tone = 'text',
  color,
  weight,
  align,
  tabular,
  userText,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const written = userText === true ? props.children : userText;
  return (
    <NativeText
      maxFontSizeMultiplier={largestScale(variant)}
      {...props}
      style={[
        styles[variant],
        typeof written === 'string' ? styles[textDirection(written)] : styles.interface,
        { color: color ?? colors[tone] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // A right-to-left name in a row stays beside its avatar.
  interface: { textAlign: 'left' },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
