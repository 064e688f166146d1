import { cleanLine, truncate, type Conversation, type Person } from '@hereabouts/contracts';
import { useChatState } from '../../chat/hooks';

const REMINDER_LENGTH = 56;

interface Acquaintance {
  person: Person;
  /** Their last words, since an alias alone is hard to remember. */
  said?: string;
}

/** The others in a pulse: those who wrote, latest first, then the rest of `participants`. */
export function useAcquaintances(
  { id, me }: Conversation,
  participants: Person[],
  hasMore: boolean
): Acquaintance[] {
  const messages = useChatState(state => state.histories[id]?.messages) ?? [];
  const present = new Set(participants.map(person => person.id));
  const found = new Map<string, Acquaintance>();
  for (const { sender, text, mine } of messages.toReversed()) {
    // In a crowd they may be on a page that has not been loaded.
    const likelyThere = hasMore && (sender.kind === 'alias' || sender.kind === 'named');
    if (!text || mine || found.has(sender.id) || !(likelyThere || present.has(sender.id))) continue;
    found.set(sender.id, { person: sender, said: truncate(cleanLine(text), REMINDER_LENGTH) });
  }
  const silent = participants.filter(person => person.id !== me.id && !found.has(person.id));
  return [...found.values(), ...silent.map(person => ({ person }))];
}
