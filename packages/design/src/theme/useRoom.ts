import { useWindowDimensions, type ViewStyle } from 'react-native';

const NARROW_BELOW = 360;
const CRAMPED_BELOW = 260;
const SHORT_BELOW = 620;

interface Room {
  /** The window as text meets it: at 200%, a 320 pt phone is 160 wide. */
  width: number;
  height: number;
  /** A small phone, or slightly larger text. */
  narrow: boolean;
  /** A line holds only a few words, so nothing optional should stand beside them. */
  cramped: boolean;
  short: boolean;
}

export function useRoom(): Room {
  const window = useWindowDimensions();
  const width = window.width / window.fontScale;
  const height = window.height / window.fontScale;
  return {
    width,
    height,
    narrow: width < NARROW_BELOW,
    cramped: width < CRAMPED_BELOW,
    short: height < SHORT_BELOW,
  };
}

/** Gives a part of a wrapping row a line of its own, where room is cramped. */
export function useWholeLine(): ViewStyle | false {
  return useRoom().cramped && { minWidth: '100%' };
}
