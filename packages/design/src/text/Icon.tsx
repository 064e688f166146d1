import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { labelledAs } from '../accessibility';
import { useTheme } from '../theme/ThemeProvider';
import type { TextTone } from '../tokens/colors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
  /** Needed only where no words beside the icon say the same. */
  label?: string;
  style?: StyleProp<TextStyle>;
}

export function Icon({
  name,
  size = 22,
  tone = 'text',
  color,
  label,
  style,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={style}
      {...labelledAs('img', label)}
    />
  );
}
