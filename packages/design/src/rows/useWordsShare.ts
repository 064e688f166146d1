import type { ViewStyle } from 'react-native';
import { useRoom } from '../theme/useRoom';

/** What is left always holds an icon button. */
const LARGEST_PERCENT = 72;

/**
 * The part of a wrapping row that its words keep, given the width they need at normal text size.
 * A control that doesn't fit in the rest drops beneath them, instead of squeezing them.
 */
export function useWordsShare(wantedWidth: number): ViewStyle {
  const percent = Math.round((100 * wantedWidth) / useRoom().width);
  return { flexGrow: 1, flexShrink: 1, flexBasis: `${Math.min(percent, LARGEST_PERCENT)}%` };
}
