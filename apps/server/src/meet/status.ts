import type { MeetStatus } from '@hereabouts/contracts';
import { In, type EntityManager } from 'typeorm';
import { User } from '../people/entities';
import { found } from '../platform/refusal';
import { myCardView } from './cards/cardRow';
import { openCardOf } from './cards/people';
import { openChatsOf } from './chats/start';
import { MeetMember } from './entities';
import { pendingWaves, waveView } from './waves/pending';

export async function meetStatus(
  manager: EntityManager,
  userId: string,
  now: number
): Promise<MeetStatus> {
  const member = await manager.findOneBy(MeetMember, { userId });
  if (!member) {
    return { introduced: false, wavesOn: false, card: null, received: [], sent: [], chats: [] };
  }
  const [card, received, sent, chats] = await Promise.all([
    openCardOf(manager, userId, now),
    pendingWaves(manager, { recipientId: userId, state: 'shown' }, now),
    pendingWaves(manager, { senderId: userId }, now),
    openChatsOf(manager, userId, now),
  ]);
  const others = [...received.map(wave => wave.senderId), ...sent.map(wave => wave.recipientId)];
  const users = await manager.findBy(User, { id: In([userId, ...others]) });
  return {
    introduced: true,
    wavesOn: member.wavesOn,
    card: card && myCardView(card, found(users.find(user => user.id === userId))),
    received: received.map(wave => waveView(wave, userId, users)),
    sent: sent.map(wave => waveView(wave, userId, users)),
    chats: chats.map(({ conversationId, theirs }) => ({ conversationId, knownAs: theirs })),
  };
}
