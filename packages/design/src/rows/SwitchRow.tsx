import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { SwitchTrack } from '../controls/Switch';
import { Touchable } from '../controls/Touchable';
import { RowContent, type RowContentProps } from './RowContent';
import { rowStyles } from './rowStyles';

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  style,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      feedback="highlight"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[rowStyles.row, style]}
    >
      <RowContent {...content} />
      <SwitchTrack value={value} />
    </Touchable>
  );
}
