import { Button } from '@hereabouts/design';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

/** For a list's `onEndReached`. After a failure only `ShowMore` tries again. */
export function loadMoreOf(query: UseInfiniteQueryResult): (() => void) | undefined {
  if (!query.hasNextPage || query.isError) return undefined;
  return () => void query.fetchNextPage({ cancelRefetch: false });
}

interface ShowMoreProps {
  query: UseInfiniteQueryResult;
  label: string;
}

/** The button at the end of a list that has more pages. */
export function ShowMore({ query, label }: ShowMoreProps): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="ghost"
      label={label}
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
