import { cleanLine } from '@hereabouts/contracts';
import { Text } from '@hereabouts/design';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { highlight } from '../text/highlight';

interface HighlightedProps extends ComponentProps<typeof Text> {
  /** What a search matched, folded. */
  words?: readonly string[];
  children: string;
}

/** Text without its line breaks, in which the words that a search matched stand out. */
export function Highlighted({ words, children, ...props }: HighlightedProps): ReactElement {
  const stretches = useMemo(() => highlight(cleanLine(children), words ?? []), [children, words]);
  return (
    <Text {...props}>
      {stretches.map(({ text, matches }, index) =>
        matches ? (
          <Text key={index} variant={props.variant} tone="accent" weight="bold">
            {text}
          </Text>
        ) : (
          text
        )
      )}
    </Text>
  );
}
