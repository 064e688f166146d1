import {
  conversationEndpoints,
  meetChatEndpoints,
  meetEndpoints,
  messageEndpoints,
  waveEndpoints,
  type Conversation,
} from '@hereabouts/contracts';
import type { Member } from '../town/member';
import { conversationsOf } from '../town/part';
import { TOWN_CENTRE } from '../town/places';
import type { Character } from './characters';
import { keepPlan, proposeSoon } from './meeting';

/** Acts on what the API shows and not on events, so that restarts and clock jumps change nothing. */
export class Resident {
  /** The messages that they have been "typing" an answer to since their last turn. */
  private readonly noticed = new Set<string>();

  constructor(
    private readonly member: Member,
    private readonly character: Character,
    /** Shared by all residents: their own cards, and those that were waved at. */
    private readonly knownCards: Set<string>
  ) {}

  async keepUp(): Promise<void> {
    const { member, character } = this;
    const status = await member.call(meetEndpoints.status);
    if (!status.introduced) {
      await member.call(meetEndpoints.settings, { body: { wavesOn: true, adult: true } });
    }
    if (character.card) {
      const body = { ...character.card, ...TOWN_CENTRE, minutes: 120, listed: true } as const;
      this.knownCards.add((status.card ?? (await member.call(meetEndpoints.open, { body }))).id);
    }
    for (const { id } of status.received)
      await member.call(waveEndpoints.accept, { params: { id } });
    for (const id of status.planned) await keepPlan(member, id, await this.serverTime());
    if (status.chats.length === 0) return;
    for (const chat of await conversationsOf(member)) {
      if (chat.kind === 'meet' && chat.lifetime?.state === 'active') await this.attend(chat);
    }
  }

  async lookAround(): Promise<void> {
    const { member, character, knownCards } = this;
    if (!character.forward) return;
    for (const { id } of (await member.call(meetEndpoints.people)).items) {
      if (knownCards.has(id)) continue;
      knownCards.add(id);
      await member.call(waveEndpoints.send, { body: { to: { cardId: id }, opener: 'music' } });
    }
  }

  private async serverTime(): Promise<number> {
    const { socket } = this.member;
    socket.send({ type: 'ping' });
    return Date.parse((await socket.next('pong')).now);
  }

  private async attend({ id, unreadCount, lastReadSeq }: Conversation): Promise<void> {
    const { member } = this;
    const params = { id };
    const { plan, agreed } = await member.call(meetChatEndpoints.get, { params });
    if (!agreed) await member.call(meetChatEndpoints.keep, { params, body: { agreed: true } });
    if (unreadCount > 0) await this.answer(id, lastReadSeq, plan === null);
  }

  private async answer(
    conversationId: string,
    lastReadSeq: number,
    mayPropose: boolean
  ): Promise<void> {
    const { member, character } = this;
    const params = { id: conversationId };
    const { items } = await member.call(messageEndpoints.history, { params, query: {} });
    const turn = items.filter(
      ({ mine, text }) => mine && character.lines.includes(text ?? '')
    ).length;
    const seq = items[0]?.seq ?? 0;
    const message = items.find(one => one.type === 'text' && !one.mine && one.seq > lastReadSeq);
    const line = message && character.lines[turn];
    if (message && line && !this.noticed.delete(message.id)) {
      this.noticed.add(message.id);
      return member.socket.send({ type: 'typing', conversationId });
    }

    await member.call(conversationEndpoints.read, { params, body: { seq } });
    if (!line) return;
    const { createdAt } = await member.socket.say(conversationId, line);
    if (turn === 1 && mayPropose) {
      await proposeSoon(member, conversationId, character.place, Date.parse(createdAt));
    }
  }
}
