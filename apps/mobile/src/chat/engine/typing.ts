import { limits, type Person, type ServerEventOf } from '@hereabouts/contracts';
import type { Cancel, Timers } from '../../api/clock';
import type { Socket } from '../../api/socket';
import { put, type ChatStore } from './state';

const { typingEveryMs, typingShownMs } = limits.conversation;

interface Typing {
  /** Call it on every keystroke. */
  announce: (conversationId: string) => void;
  hear: (event: ServerEventOf<'typing'>) => void;
  /** Their message has arrived. */
  finish: (conversationId: string, person: Person) => void;
}

interface Sign extends ServerEventOf<'typing'> {
  cancelExpiry: Cancel;
}

export function createTyping(
  store: ChatStore,
  clock: Timers,
  socket: Pick<Socket, 'send'>
): Typing {
  const signs = new Map<string, Sign>();
  const justAnnounced = new Set<string>();

  const keyOf = (id: string, person?: Person): string => `${id}/${person?.id ?? 'crowd'}`;

  function publish(id: string): void {
    const here = [...signs.values()].filter(sign => sign.conversationId === id);
    const people = here.flatMap(sign => sign.person ?? []);
    const count = Math.max(people.length, ...here.map(sign => sign.count ?? 0));
    put(store, 'typing', id, count > 0 ? { people, count } : undefined);
  }

  function finish(id: string, person?: Person): void {
    const key = keyOf(id, person);
    signs.get(key)?.cancelExpiry();
    if (signs.delete(key)) publish(id);
  }

  return {
    finish,
    hear(event) {
      const { conversationId, person } = event;
      const key = keyOf(conversationId, person);
      signs.get(key)?.cancelExpiry();
      const cancelExpiry = clock.after(typingShownMs, () => finish(conversationId, person));
      signs.set(key, { ...event, cancelExpiry });
      publish(conversationId);
    },
    announce(conversationId) {
      if (justAnnounced.has(conversationId)) return;
      justAnnounced.add(conversationId);
      clock.after(typingEveryMs, () => justAnnounced.delete(conversationId));
      socket.send({ type: 'typing', conversationId });
    },
  };
}
