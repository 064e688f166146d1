import {
  beginsName,
  conversationEndpoints,
  foldedWords,
  type Message,
  type Person,
} from '@hereabouts/contracts';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { conversationKey } from '../../core/queries/conversationKey';
import { useDebounced } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { useChat } from '../ChatContext';

function latestWriters(messages: Message[] = []): Person[] {
  return messages
    .filter(({ mine, sender }) => !mine && (sender.kind === 'named' || sender.kind === 'alias'))
    .map(({ sender }) => sender)
    .reverse();
}

/** Whom a typed name may mean. Recent writers come first, and need no signal; the server adds the rest. */
export function useMentionable(id: string, typed: string): Person[] {
  const { api } = useServices();
  const { view } = useChat();
  // Taken once, so that a busy conversation doesn't move a row from under the finger.
  const [writers] = useState(() => latestWriters(view.getState().histories[id]?.messages));
  const q = useDebounced(typed.trim());
  const { data: found } = useQuery({
    queryKey: conversationKey(id, 'mentionable', q),
    queryFn: () => api.call(conversationEndpoints.mentionable, { params: { id }, query: { q } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const people = new Map([...writers, ...(found?.items ?? [])].map(person => [person.id, person]));
  const beginnings = foldedWords(typed);
  return [...people.values()].filter(({ name }) => beginsName(beginnings, foldedWords(name)));
}
