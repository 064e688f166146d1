import type { Pin } from '@hereabouts/contracts';
import { together, type Unsubscribe } from '../../api/signal';
import { patchAnswer } from '../../core/queries/queryClient';
import { followMessageCopies } from '../messageCopies';
import type { ChatServices } from '../start';
import { pinsKey, pinsQuery } from './queries';

const without = (pins: Pin[], seq: number): Pin[] => pins.filter(pin => pin.message.seq !== seq);

/** Keeps the pins that the phone holds up to date, from events alone. */
export function startPins(services: ChatServices): Unsubscribe {
  const { socket, queryClient } = services;
  const patch = (conversationId: string, change: (pins: Pin[]) => Pin[]): void =>
    patchAnswer(queryClient, pinsKey(conversationId), change);

  return together([
    followMessageCopies(services, pinsQuery),
    socket.on('pin.added', ({ pin }) =>
      patch(pin.message.conversationId, pins => [pin, ...without(pins, pin.message.seq)])
    ),
    socket.on('pin.removed', ({ conversationId, seq }) =>
      patch(conversationId, pins => without(pins, seq))
    ),
    socket.on('people.updated', ({ conversationId, people }) =>
      patch(conversationId, pins =>
        pins.map(pin => {
          const pinner = people.find(({ id }) => id === pin.pinnedBy?.id);
          if (!pinner) return pin;
          const stoodDown = pin.pinnedBy?.host && !pinner.host;
          return { ...pin, pinnedBy: stoodDown ? null : pinner };
        })
      )
    ),
  ]);
}
