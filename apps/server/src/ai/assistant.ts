import {
  isAiOn,
  limits,
  type AiAction,
  type CatchUp,
  type CatchUpCard,
  type CatchUpRequest,
  type Conversation,
  type DraftRequest,
  type Drafts,
  type PollOptionsRequest,
} from '@hereabouts/contracts';
import { findMemberships, isOpen, type Conversations } from '../conversations';
import { User } from '../people/entities';
import type { Platform } from '../service/platform';
import { found, Refusal } from '../platform/refusal';
import type { Allowance } from './allowance';
import { cardOf, summarise } from './catchUp';
import { suggestDrafts } from './drafts';
import { suggestPollOptions } from './pollOptions';
import type { AiProvider } from './provider';
import type { Scene } from './scene';
import type { SceneReader } from './sceneReader';

const RECENT_MESSAGES = 50;
/** How far past a chosen message to read, in case it has been answered or corrected. */
const READ_PAST_TARGET = 10;

interface Parts {
  engine: Conversations;
  scenes: SceneReader;
  allowance: Allowance;
  provider: AiProvider;
}

interface Backlog {
  scene: Scene;
  card: CatchUpCard;
}

/** The three AI actions. Each checks its switch, reads its scenes, and spends one request. */
export class Assistant {
  constructor(
    private readonly platform: Platform,
    private readonly parts: Parts
  ) {}

  async drafts(userId: string, request: DraftRequest, signal: AbortSignal): Promise<Drafts> {
    const { allowance, provider } = this.parts;
    const { conversationId, targetSeq, requestId } = request;
    const to = targetSeq ? targetSeq + READ_PAST_TARGET : undefined;
    const scene = await this.openScene(userId, 'draft', conversationId, to);
    const onProgress = (soFar: Drafts): void => {
      if (requestId)
        this.platform.sockets.send([userId], { type: 'ai.drafts', requestId, ...soFar });
    };
    return allowance.spend(userId, 'draft', signal, () =>
      suggestDrafts(provider, scene, { ...request, onProgress }, signal)
    );
  }

  async pollOptions(
    userId: string,
    request: PollOptionsRequest,
    signal: AbortSignal
  ): Promise<string[]> {
    const { allowance, provider } = this.parts;
    const scene = await this.openScene(userId, 'pollOptions', request.conversationId);
    if (scene.messages.length === 0) return [];
    return allowance.spend(userId, 'pollOptions', signal, () =>
      suggestPollOptions(provider, scene, request, signal)
    );
  }

  async waiting(userId: string): Promise<CatchUp> {
    const { covered, ...rest } = await this.unread(userId);
    return { items: covered.map(({ card }) => card), ...rest };
  }

  async catchUp(userId: string, request: CatchUpRequest, signal: AbortSignal): Promise<CatchUp> {
    const { conversationId, requestId } = request;
    const { covered, ...rest } = await this.unread(userId, conversationId);
    if (covered.length === 0) return { items: [], ...rest };

    const summarised = async (backlog: Backlog): Promise<CatchUpCard> => {
      const card = { ...backlog.card, summary: await this.summaryOf(backlog, signal) };
      if (requestId && card.summary !== null) {
        this.platform.sockets.send([userId], { type: 'ai.summary', requestId, card });
      }
      return card;
    };
    return this.parts.allowance.spend(userId, 'catchup', signal, async () => {
      const items = await Promise.all(covered.map(summarised));
      if (items.every(card => card.summary === null)) throw new Error('Every summary failed');
      return { items, ...rest };
    });
  }

  private async unread(
    userId: string,
    onlyId?: string
  ): Promise<Omit<CatchUp, 'items'> & { covered: Backlog[] }> {
    const { engine } = this.parts;
    const asker = await this.asker(userId, 'catchup');
    const mine = onlyId ? [await engine.describe(userId, onlyId)] : await engine.list(userId);
    const unread = mine.filter(conversation => conversation.unreadCount > 0);
    const covered = await this.backlogs(asker, unread.slice(0, limits.ai.catchUpConversations));
    return { covered, nextCursor: null, conversationsLeftOut: unread.length - covered.length };
  }

  /** Leaves out a conversation none of whose unread messages AI may read. */
  private async backlogs(asker: User, conversations: Conversation[]): Promise<Backlog[]> {
    const newest = new Map(conversations.map(({ id, lastMessage }) => [id, lastMessage?.seq]));
    const { db, clock } = this.platform;
    const memberships = await findMemberships(
      db.manager,
      asker.id,
      [...newest.keys()],
      clock.now()
    );
    const scenes = await this.parts.scenes.read(asker, memberships, ({ id, lastReadSeq }) => ({
      from: lastReadSeq + 1,
      to: newest.get(id) ?? 0,
      limit: limits.ai.catchUpMessages,
    }));
    return conversations.flatMap(conversation => {
      const scene = scenes.get(conversation.id);
      return scene?.messages.length ? { scene, card: cardOf(conversation, scene) } : [];
    });
  }

  private async summaryOf({ scene, card }: Backlog, signal: AbortSignal): Promise<string | null> {
    try {
      return await summarise(this.parts.provider, scene, card.questions, signal);
    } catch (error) {
      if (!signal.aborted) this.platform.log.warn({ err: error }, 'AI summary failed');
      return null;
    }
  }

  private async asker(userId: string, action: AiAction): Promise<User> {
    const user = found(await this.platform.db.manager.findOneBy(User, { id: userId }));
    if (!isAiOn(user, action)) throw new Refusal('ai_off');
    return user;
  }

  /** The latest messages, up to `to`, of a conversation that can still be written in. */
  private async openScene(
    userId: string,
    action: AiAction,
    conversationId: string,
    to?: number
  ): Promise<Scene> {
    const { engine, scenes } = this.parts;
    const [asker, membership] = await Promise.all([
      this.asker(userId, action),
      engine.membershipOf(userId, conversationId),
    ]);
    if (!isOpen(membership, this.platform.clock.now())) throw new Refusal('faded');
    const stretch = { to: to ?? membership.lastSeq, limit: RECENT_MESSAGES };
    return found((await scenes.read(asker, [membership], () => stretch)).get(membership.id));
  }
}
