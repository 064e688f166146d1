import {
  clientEventSchema,
  conversationEndpoints,
  errorCatalog,
  editEndpoints,
  messageEndpoints,
  photoEndpoints,
  tolerant,
  type ClientEvent,
  type ClientEventOf,
  type Conversation,
  type Endpoint,
  type ErrorCode,
  type HistoryQuery,
  type ServerEvent,
} from '@hereabouts/contracts';
import { ApiError } from '../../apps/mobile/src/api/ApiError';
import type { Api } from '../../apps/mobile/src/api/client';
import type { WebSocketLike } from '../../apps/mobile/src/api/connection';
import { aConversation } from './builders';
import { FakeConversation } from './fakeConversation';

const LATENCY_MS = 10;

type Send = ClientEventOf<'message.send'>;

interface Request {
  params?: { id: string; clientId?: string; seq?: number };
  body?: Pick<Conversation, 'alerts'> & { emoji?: string | null };
  query?: HistoryQuery & { after?: number };
}

/** An in-process server for one member: the chat protocol, and every way of losing its frames. */
export class FakeServer {
  readonly conversations = new Map<string, FakeConversation>();
  readonly received: ClientEvent[] = [];
  readonly requests: Endpoint[] = [];
  /** How long an HTTP answer takes to come back, after it was put together. */
  answerDelayMs = LATENCY_MS;
  loses: (event: ClientEvent | ServerEvent) => boolean = () => false;
  refuses: (send: Send) => { code: ErrorCode; retryAt?: string } | undefined = () => undefined;

  private readonly sockets = new Set<WebSocketLike>();
  private reachable = true;

  add(fields?: Partial<Conversation>): FakeConversation {
    const conversation = new FakeConversation(aConversation(fields), event => this.emit(event));
    this.conversations.set(conversation.id, conversation);
    return conversation;
  }

  get sends(): Send[] {
    return this.received.filter(event => event.type === 'message.send');
  }

  emit(event: ServerEvent, sockets = [...this.sockets]): void {
    if (this.loses(event)) return;
    const data = JSON.stringify(event);
    for (const socket of sockets) setTimeout(() => socket.onmessage?.({ data }), LATENCY_MS);
  }

  disconnect(): void {
    for (const socket of this.sockets) socket.onclose?.({});
  }

  /** Open connections stay open, and carry nothing more. */
  swallowFrames(): void {
    this.sockets.clear();
  }

  setReachable(reachable: boolean): void {
    this.reachable = reachable;
    if (!reachable) this.disconnect();
  }

  readonly openWebSocket = (): WebSocketLike => {
    const socket: WebSocketLike = {
      onopen: null,
      onmessage: null,
      onclose: null,
      close: () => void this.sockets.delete(socket),
      send: data => {
        const event = clientEventSchema.parse(JSON.parse(data));
        if (!this.sockets.has(socket) || this.loses(event)) return;
        setTimeout(() => this.handle(event, socket), LATENCY_MS);
      },
    };
    setTimeout(() => {
      if (!this.reachable) return socket.onclose?.({});
      this.sockets.add(socket);
      socket.onopen?.();
    }, LATENCY_MS);
    return socket;
  };

  readonly call = (async (endpoint: Endpoint, request: Request = {}) => {
    if (!this.reachable) throw new ApiError('offline');
    this.requests.push(endpoint);
    const answer =
      endpoint.response && tolerant(endpoint.response).parse(this.answer(endpoint, request));
    await new Promise(resolve => setTimeout(resolve, this.answerDelayMs));
    return answer;
  }) as Api['call'];

  private answer(endpoint: Endpoint, { params, query, body }: Request): unknown {
    if (endpoint === conversationEndpoints.list) {
      return { items: [...this.conversations.values()].map(c => c.summary()), nextCursor: null };
    }
    const conversation = this.conversations.get(params?.id ?? '');
    if (!conversation) throw new ApiError('not_found');
    if (endpoint === conversationEndpoints.get) return conversation.summary();
    if (endpoint === conversationEndpoints.mentions) {
      return { items: conversation.unreadForMe.reverse(), nextCursor: null };
    }
    if (endpoint === conversationEndpoints.setAlerts) {
      Object.assign(conversation.facts, body, { muted: body?.alerts === 'none' });
      return conversation.summary();
    }
    if (endpoint === messageEndpoints.react || endpoint === editEndpoints.edit) {
      const message = conversation.messages.find(({ seq }) => seq === params?.seq);
      if (!message || message.deleted) throw new ApiError('not_found');
      if (endpoint === editEndpoints.edit)
        return conversation.change(message, { ...body, editedAt: new Date().toISOString() });
      const reactions = body?.emoji ? [{ emoji: body.emoji, count: 1, mine: true }] : undefined;
      return conversation.change(message, { reactions });
    }
    if (endpoint === messageEndpoints.withdraw) {
      const sent = conversation.messages.find(({ clientId }) => clientId === params?.clientId);
      if (!sent) throw new ApiError('not_found');
      return conversation.change(sent, { text: null, deleted: 'withdrawn' });
    }
    if (endpoint === photoEndpoints.upload) {
      if (conversation.facts.photosOff) throw new ApiError('photos_off');
      return { id: crypto.randomUUID(), width: 4, height: 3, thumbHash: '' };
    }
    if (endpoint === messageEndpoints.changes) return conversation.changes(query?.after ?? 0);
    return conversation.history(query);
  }

  private handle(event: ClientEvent, socket: WebSocketLike): void {
    this.received.push(event);
    const others = [...this.sockets].filter(other => other !== socket);
    if (event.type === 'ping') this.emit({ type: 'pong', now: new Date().toISOString() }, [socket]);
    if (event.type === 'message.send') this.emit(this.accept(event, others), [socket]);
    if (event.type === 'read') {
      const facts = this.conversations.get(event.conversationId)?.facts;
      if (facts) facts.lastReadSeq = Math.max(facts.lastReadSeq, event.seq);
      this.emit({ ...event, mine: true }, others);
    }
  }

  private accept(send: Send, others: WebSocketLike[]): ServerEvent {
    const { clientId, conversationId, text } = send;
    const conversation = this.conversations.get(conversationId);
    let message = conversation?.messages.find(held => held.clientId === clientId);
    if (!message) {
      const refusal = this.refuses(send);
      if (refusal || !conversation) {
        const code = refusal?.code ?? 'not_found';
        const error = { ...refusal, code, message: errorCatalog[code].message };
        return { type: 'message.status', status: 'failed', clientId, error };
      }
      message = conversation.store(text, { mine: true, clientId });
      this.emit({ type: 'message.new', message }, others);
    }
    return { type: 'message.status', status: 'sent', clientId, id: message.id, message };
  }
}
