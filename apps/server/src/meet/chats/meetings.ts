import { isDeepStrictEqual } from 'node:util';
import type { MeetChat } from '@hereabouts/contracts';
import type { ConversationRow, Conversations, Membership } from '../../conversations';
import type { Tx } from '../../db/database';
import { lockMembers } from '../../people/locks';
import { Refusal } from '../../platform/refusal';
import type { Platform } from '../../service/platform';
import type { Side } from '../entities';
import { tell } from '../tell';
import { chatView, sidesOf } from './sides';

/** A meet chat, or the direct chat that it led to, locked with both of its accounts. */
export interface Meeting {
  tx: Tx;
  now: number;
  membership: Membership;
  mine: Side;
  theirs: Side;
}

export type Author = Pick<Membership, 'conversationId' | 'userId' | 'personId'>;

/** Reads and changes a meeting, and tells each of the two what has changed for them. */
export class Meetings {
  constructor(
    private readonly platform: Platform,
    private readonly engine: Conversations
  ) {}

  async get(userId: string, id: string): Promise<MeetChat> {
    const { db, clock } = this.platform;
    return chatView(db.manager, await this.engine.membershipOf(userId, id), userId, clock.now());
  }

  async change(
    tx: Tx,
    userId: string,
    id: string,
    act: (meeting: Meeting) => Promise<void>
  ): Promise<MeetChat> {
    const meeting = await this.lock(tx, userId, id);
    const { membership, theirs, now } = meeting;
    const before = await chatView(tx.manager, membership, theirs.userId, now);
    await act(meeting);
    const chat = await chatView(tx.manager, membership, theirs.userId, now);
    // An event alone would tell the other side that I have agreed.
    if (!isDeepStrictEqual(chat, before)) {
      tell(tx, this.platform, [theirs.userId], { type: 'meet.chat', chat });
    }
    return this.sendView(tx, membership, userId);
  }

  async sendView(tx: Tx, conversation: ConversationRow, userId: string): Promise<MeetChat> {
    const chat = await chatView(tx.manager, conversation, userId, this.platform.clock.now());
    tell(tx, this.platform, [userId], { type: 'meet.chat', chat });
    return chat;
  }

  /** A line that notifies the other, and is unread until they have seen it. */
  async postLine(tx: Tx, author: Author, event: string, text?: string): Promise<void> {
    const { conversationId, userId: senderId, personId } = author;
    const line = { type: 'system', text, details: { system: { event } }, silent: false } as const;
    await this.engine.post(tx, { ...line, conversationId, senderId, personId });
  }

  private async lock(tx: Tx, userId: string, id: string): Promise<Meeting> {
    const peerId = (await sidesOf(tx.manager, userId, id)).theirs?.userId;
    if (peerId) await lockMembers(tx, [userId, peerId]);
    const membership = await this.engine.lockMembership(tx, userId, id);
    const { mine, theirs } = await sidesOf(tx.manager, userId, id);
    if (!theirs) throw new Refusal('faded');
    return { tx, now: this.platform.clock.now(), membership, mine, theirs };
  }
}
