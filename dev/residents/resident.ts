import {
  conversationEndpoints,
  meetChatEndpoints,
  meetEndpoints,
  messageEndpoints,
  MINUTE_MS,
  waveEndpoints,
  type Conversation,
  type Message,
} from '@hereabouts/contracts';
import type { Member } from '../town/member';
import { conversationsOf } from '../town/part';
import { TOWN_CENTRE } from '../town/places';
import type { Character } from './characters';

const QUARTER_MS = 15 * MINUTE_MS;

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

  private async attend({ id, lastMessage, lastReadSeq }: Conversation): Promise<void> {
    const { member } = this;
    const params = { id };
    const { plan, agreed } = await member.call(meetChatEndpoints.get, { params });
    if (!agreed) await member.call(meetChatEndpoints.keep, { params, body: { agreed: true } });
    if (plan && !plan.mine && !plan.confirmed) {
      await member.call(meetChatEndpoints.confirm, { params, body: { planId: plan.id } });
    }
    if (lastMessage?.type !== 'text' || lastMessage.mine || lastMessage.seq <= lastReadSeq) return;
    await this.answer(lastMessage, plan === null);
  }

  private async answer(message: Message, mayPropose: boolean): Promise<void> {
    const { member, character } = this;
    const { conversationId, seq } = message;
    const params = { id: conversationId };
    const { items } = await member.call(messageEndpoints.history, { params, query: {} });
    const turn = items.filter(
      ({ mine, text }) => mine && character.lines.includes(text ?? '')
    ).length;
    const line = character.lines[turn];
    if (line && !this.noticed.delete(message.id)) {
      this.noticed.add(message.id);
      return member.socket.send({ type: 'typing', conversationId });
    }

    await member.call(conversationEndpoints.read, { params, body: { seq } });
    if (!line) return;
    const { createdAt } = await member.socket.say(conversationId, line);
    if (turn !== 1 || !mayPropose) return;
    const at = new Date((Math.ceil(Date.parse(createdAt) / QUARTER_MS) + 2) * QUARTER_MS);
    const body = { place: character.place, at: at.toISOString() };
    await member.call(meetChatEndpoints.propose, { params, body });
  }
}
