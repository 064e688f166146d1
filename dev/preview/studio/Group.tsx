import { Text } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';

interface GroupProps {
  title: string;
  status?: string;
  error?: string;
  children: ReactNode;
}

export function Group({ title, status, error, children }: GroupProps): ReactElement {
  return (
    <section aria-label={title}>
      <header>
        <Text variant="tag" tone="muted">
          {title}
        </Text>
        <Text variant="meta" tabular>
          {status}
        </Text>
      </header>
      {children}
      {error && (
        <Text variant="meta" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </section>
  );
}
