import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { labelledAs } from '../accessibility';
import { useTheme } from '../theme/ThemeProvider';
import type { TextTone } from '../tokens/colors';

interface SpinnerProps {
  label?: string;
  tone?: TextTone;
  size?: 'small' | 'large';
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ label, tone = 'accent', ...props }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator {...props} {...labelledAs('progressbar', label)} color={colors[tone]} />
  );
}
