import type { TextFieldRef } from '@hereabouts/design';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Android's Back hides the keyboard and leaves the field focused, and then `focus()` does nothing. */
export function raiseKeyboard(field: TextFieldRef | null): void {
  if (field?.isFocused()) KeyboardController.setFocusTo('current');
  else field?.focus();
}
