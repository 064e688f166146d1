import type { MeetStatus } from '@hereabouts/contracts';
import { In, type EntityManager } from 'typeorm';
import { User } from '../people/entities';
import { myCardView } from './cards/cardRow';
import { openCardOf } from './cards/people';
import { plannedChatIds } from './chats/planRow';
import { openChatsOf } from './chats/start';
import { MeetMember } from './entities';
import { isNewHere } from './identity';
import { pendingWaves, waveView } from './waves/pending';

export async function meetStatus(
  manager: EntityManager,
  userId: string,
  now: number
): Promise<MeetStatus> {
  const [member, me] = await Promise.all([
    manager.findOneBy(MeetMember, { userId }),
    manager.findOneByOrFail(User, { id: userId }),
  ]);
  const newHere = isNewHere(me, now);
  if (!member) {
    const nothing = { card: null, received: [], sent: [], chats: [], planned: [] };
    return { introduced: false, wavesOn: false, newHere, ...nothing };
  }
  const [card, received, sent, chats, planned] = await Promise.all([
    openCardOf(manager, userId, now),
    pendingWaves(manager, { recipientId: userId, state: 'shown' }, now),
    pendingWaves(manager, { senderId: userId }, now),
    openChatsOf(manager, userId, now),
    plannedChatIds(manager, userId),
  ]);
  const others = [...received.map(wave => wave.senderId), ...sent.map(wave => wave.recipientId)];
  const users = [me, ...(await manager.findBy(User, { id: In(others) }))];
  return {
    introduced: true,
    wavesOn: member.wavesOn,
    card: card && myCardView(card, me, now),
    newHere,
    received: received.map(wave => waveView(wave, userId, users, now)),
    sent: sent.map(wave => waveView(wave, userId, users, now)),
    chats: chats.map(({ conversationId, theirs }) => ({ conversationId, knownAs: theirs })),
    planned,
  };
}
