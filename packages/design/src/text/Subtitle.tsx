import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Text } from './Text';

interface SubtitleProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: ReactNode;
}

/** The optional muted line beneath a title or a field. */
export function Subtitle({ text, ...props }: SubtitleProps): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="meta" tone="muted" {...props}>
      {text}
    </Text>
  );
}
