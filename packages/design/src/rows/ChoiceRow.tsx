import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { rowStyles } from './rowStyles';

const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps extends RowContentProps {
  selected: boolean;
  onPress: () => void;
  role?: keyof typeof MARKS;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceRow({
  selected,
  onPress,
  role = 'radio',
  disabled,
  style,
  ...content
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      feedback="highlight"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[rowStyles.row, style]}
    >
      <RowContent {...content} />
      <Icon
        name={MARKS[role][selected ? 'on' : 'off']}
        size={24}
        tone={selected ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}
