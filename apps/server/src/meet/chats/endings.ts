import { In } from 'typeorm';
import { BY_NAME, isSameAppearance } from '../../blocks/appearance';
import type { BlockRow } from '../../blocks/entities';
import {
  isOpen,
  lockConversations,
  openDirect,
  ParticipantRow,
  type ConversationRow,
  type Conversations,
} from '../../conversations';
import type { Tx } from '../../db/database';
import { saveContacts } from '../../people/contacts';
import type { Clock } from '../../platform/clock';
import { Refusal } from '../../platform/refusal';
import { PlanRow, Side } from '../entities';
import { rememberPass } from '../waves/delivery';
import type { Meeting, Meetings } from './meetings';
import type { Plans } from './plans';

/** The ways in which a meet chat closes before it fades, and what each does to its plan. */
export class Endings {
  constructor(
    private readonly clock: Clock,
    private readonly engine: Conversations,
    private readonly meetings: Meetings,
    private readonly plans: Plans
  ) {}

  async keep(meeting: Meeting, agreed: boolean): Promise<void> {
    const { tx, now, membership, mine, theirs } = meeting;
    const { conversationId, userId } = mine;
    // The request that closed the chat comes again if its answer was lost.
    if (agreed && mine.directId) return;
    if (!isOpen(meetChat(membership), now)) throw new Refusal('faded');
    await tx.manager.update(Side, { conversationId, userId }, { agreed });
    if (!agreed || !theirs.agreed) return;

    const direct = await this.befriend(meeting);
    await tx.manager.update(Side, { conversationId }, { directId: direct.id });
    await this.plans.move(meeting, direct.id);
    await this.engine.lifetimes.end(tx, membership);
    for (const side of [mine, theirs]) await this.meetings.sendView(tx, direct, side.userId);
  }

  /** Ending counts as a pass, so that the other cannot simply wave again. */
  async end(meeting: Meeting): Promise<void> {
    const { tx, now, membership, mine, theirs } = meeting;
    if (meetChat(membership).endedAt) return;
    const { knownAs } = theirs.identity;
    await rememberPass(
      tx.manager,
      { passerId: mine.userId, passedId: theirs.userId, knownAs },
      now
    );
    await this.close(meeting);
  }

  /** To the blocked person, each chat looks as if it had been ended in the usual way. */
  async blocked(tx: Tx, block: BlockRow): Promise<void> {
    const { blockerId, blockedId } = block;
    const conversationId = In(await chatIdsOf(tx, blockerId));
    const sides = await tx.manager.findBy(Side, { conversationId, userId: blockedId });
    // A friend's plan goes only if it is them whom I meant to block, or it would unmask an alias.
    const isMeant =
      block.kind === 'named' ||
      sides.some(side => side.directId && isSameAppearance(side.identity, block));
    const ids = sides.map(side => side.conversationId);
    for (const { id, kind } of await this.lockOpen(tx, ids)) {
      if (kind === 'meet' || isMeant) await this.meetings.change(tx, blockerId, id, this.close);
    }
  }

  async accountDeleted(tx: Tx, userId: string): Promise<void> {
    const { manager } = tx;
    const ids = await chatIdsOf(tx, userId);
    const chats = await this.lockOpen(tx, ids);
    await manager.delete(Side, { userId });
    for (const chat of chats) {
      const conversationId = chat.id;
      const author = await manager.findOneByOrFail(ParticipantRow, { conversationId, userId });
      await this.plans.callOff(tx, author, this.clock.now());
      if (chat.kind === 'meet') await this.engine.lifetimes.end(tx, chat);
      const left = await manager.findOneBy(Side, { conversationId });
      if (left) await this.meetings.sendView(tx, chat, left.userId);
    }
    await manager.delete(PlanRow, { conversationId: In(ids) });
  }

  /** A direct chat only loses its plan. */
  private readonly close = async ({ tx, now, membership }: Meeting): Promise<void> => {
    await this.plans.callOff(tx, membership, now);
    if (membership.kind === 'meet') await this.engine.lifetimes.end(tx, membership);
  };

  /** Gives the two a direct chat that can hold a plan. As contacts they can always call, too. */
  private async befriend({ tx, now, mine, theirs }: Meeting): Promise<ConversationRow> {
    const { userId, met } = mine;
    const pair = { userId, peerId: theirs.userId, mutual: true };
    const conversationId = await openDirect(tx, this.engine, pair);
    await this.meetings.postLine(tx, { conversationId, userId, personId: userId }, 'meet.kept');
    await saveContacts(tx, userId, [theirs.userId], now);
    await saveContacts(tx, theirs.userId, [userId], now);
    const sides = [userId, theirs.userId].map(id => ({
      conversationId,
      userId: id,
      identity: { ...BY_NAME, knownAs: id, card: null },
      agreed: true,
      met,
    }));
    await tx.manager.upsert(Side, sides, ['conversationId', 'userId']);
    return this.engine.lock(tx, conversationId);
  }

  private async lockOpen(tx: Tx, ids: string[]): Promise<ConversationRow[]> {
    return (await lockConversations(tx, ids)).filter(chat => isOpen(chat, this.clock.now()));
  }
}

function meetChat(conversation: ConversationRow): ConversationRow {
  if (conversation.kind !== 'meet') throw new Refusal('not_found');
  return conversation;
}

async function chatIdsOf({ manager }: Tx, userId: string): Promise<string[]> {
  return (await manager.findBy(Side, { userId })).map(side => side.conversationId);
}
