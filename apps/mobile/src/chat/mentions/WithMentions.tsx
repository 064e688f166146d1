import { mentionEnd, type MentioningText } from '@hereabouts/contracts';
import { Text, type TextTone } from '@hereabouts/design';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { withoutPiledMarks } from '../messages/folding';

interface WithMentionsProps extends MentioningText {
  tone: TextTone;
  /** Draws the words between the mentions. */
  children: (words: string) => ReactNode;
}

/** Goes inside a `Text`. */
export function WithMentions({
  text,
  mentions = [],
  tone,
  children,
}: WithMentionsProps): ReactElement {
  const part = (from?: number, to?: number): string => withoutPiledMarks(text.slice(from, to));
  const ends = mentions.map(mentionEnd);
  return (
    <>
      {mentions.map(({ start }, index) => (
        <Fragment key={start}>
          {children(part(ends[index - 1], start))}
          <Text weight="bold" tone={tone}>
            {part(start, ends[index])}
          </Text>
        </Fragment>
      ))}
      {children(part(ends.at(-1)))}
    </>
  );
}
