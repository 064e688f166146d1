import type { ReactElement } from 'react';
import { useRoom } from '../theme/useRoom';
import { Text, type TextProps } from './Text';

/** The window's width for each bold letter that fits on a line beside a picture. */
const WIDTH_PER_LETTER = 17;
/** Scripts without case, such as Chinese and Thai, break between letters as a matter of course. */
const WORD = /[\p{Lu}\p{Ll}\p{N}_.]+/gu;

interface NameProps extends TextProps {
  children: string;
}

/** A name that wraps only between words. A word too long for a line is shrunk, and then cut short. */
export function Name(props: NameProps): ReactElement {
  const lineLength = useRoom().width / WIDTH_PER_LETTER;
  const tooLong = [...props.children.matchAll(WORD)].find(([word]) => word.length > lineLength);
  if (!tooLong) return <Text {...props} />;
  const linesBefore = Math.ceil(tooLong.index / lineLength);
  return (
    <Text {...props} adjustsFontSizeToFit minimumFontScale={0.75} numberOfLines={linesBefore + 1} />
  );
}
