import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../text/Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { rowStyles } from './rowStyles';

const CHOSEN_MARKS = { radio: 'radiobox-marked', checkbox: 'check-circle' } as const;

interface ChoiceRowProps extends RowContentProps {
  selected: boolean;
  onPress: () => void;
  role?: keyof typeof CHOSEN_MARKS;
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
        name={selected ? CHOSEN_MARKS[role] : 'radiobox-blank'}
        size={24}
        tone={selected ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}
