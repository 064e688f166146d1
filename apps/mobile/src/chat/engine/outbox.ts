import { kindPolicies, limits, SECOND_MS, type RefusalBody } from '@hereabouts/contracts';
import { v4 as uuid } from 'uuid';
import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import { backoffMs } from '../../api/backoff';
import type { Cancel, Timers } from '../../api/clock';
import type { Socket } from '../../api/socket';
import { put, type ChatStore, type Content, type Outgoing } from './state';

const ACK_WAIT_MS = 10 * SECOND_MS;

const FAILURES: Partial<Record<ApiErrorCode, Outgoing['failure']>> = {
  faded: 'faded',
  blocked_by_you: 'blockedByMe',
  repeated_text: 'repeated',
  appearance_changed: 'appearance',
};

export interface Outbox {
  /** Resolves once the message is stored, not once it is sent. */
  send: (conversationId: string, content: Content) => Promise<void>;
  /** One that failed because I appear otherwise goes as I appear now. */
  retry: (outgoing: Outgoing) => Promise<void>;
  /** Keeps the text of a refused edit as a failed message, to be sent as a new one or deleted. */
  keepRefusedEdit: (conversationId: string, content: Content) => void;
  /** Its author no longer wants it delivered. */
  discard: (outgoing: Outgoing) => void;
  /** The server has it. */
  settle: (clientId: string) => void;
  refuse: (clientId: string, refusal: RefusalBody) => void;
  /** Fails what has waited too long, and sends whatever is next in line. */
  drain: () => void;
  /** Sends again what an earlier connection left unanswered. */
  resume: () => void;
  stop: () => void;
}

interface OutboxOptions {
  store: ChatStore;
  clock: Timers;
  socket: Pick<Socket, 'send' | 'probe'>;
  onDiscarded: (outgoing: Outgoing) => void;
  onSettled: (clientId: string) => void;
  persist: () => Promise<void>;
}

/** The message at the head of a conversation's line, which nothing may overtake. */
interface Attempt {
  tries: number;
  waitingFor: 'ack' | 'backoff' | 'nothing';
  cancelWait: Cancel;
}

export function expiryOf({ queuedAt }: Outgoing): number {
  return queuedAt + limits.message.queuedMs;
}

export function createOutbox(options: OutboxOptions): Outbox {
  const { store, clock, socket, persist } = options;
  const attempts = new Map<string, Attempt>();
  const beingStored = new Set<string>();

  const allBut = (clientId: string): Outgoing[] =>
    store.getState().outbox.filter(outgoing => outgoing.clientId !== clientId);

  function appearanceIn(conversationId: string): Outgoing['writtenAs'] {
    const conversation = store.getState().conversations[conversationId];
    if (!conversation || !kindPolicies[conversation.kind].followsVisibilitySetting)
      return undefined;
    return { id: conversation.me.id, kind: conversation.me.kind };
  }

  function forget(clientId: string): void {
    attempts.get(clientId)?.cancelWait();
    attempts.delete(clientId);
  }

  function fail(clientId: string, failure: Outgoing['failure']): void {
    forget(clientId);
    store.setState(({ outbox }) => ({
      outbox: outbox.map(item => (item.clientId === clientId ? { ...item, failure } : item)),
    }));
  }

  function wait(clientId: string, waitingFor: 'ack' | 'backoff', atLeastMs: number): void {
    const tries = (attempts.get(clientId)?.tries ?? 0) + Number(waitingFor === 'ack');
    forget(clientId);
    const cancelWait = clock.after(atLeastMs + backoffMs(tries - 1), () => {
      attempt.waitingFor = 'nothing';
      if (waitingFor === 'ack') socket.probe();
      drain();
    });
    const attempt: Attempt = { tries, waitingFor, cancelWait };
    attempts.set(clientId, attempt);
  }

  function transmit({
    clientId,
    conversationId,
    text,
    replyToSeq,
    mentions,
    writtenAs,
  }: Outgoing): void {
    const waitingFor = attempts.get(clientId)?.waitingFor ?? 'nothing';
    if (beingStored.has(clientId) || waitingFor !== 'nothing') return;
    if (
      socket.send({
        type: 'message.send',
        conversationId,
        clientId,
        text,
        replyToSeq,
        mentions,
        writtenAs,
      })
    ) {
      wait(clientId, 'ack', ACK_WAIT_MS);
    }
  }

  function drain(): void {
    const heads = new Map<string, Outgoing>();
    for (const outgoing of store.getState().outbox) {
      if (outgoing.failure) continue;
      if (clock.now() >= expiryOf(outgoing)) fail(outgoing.clientId, 'expired');
      else if (!heads.has(outgoing.conversationId)) heads.set(outgoing.conversationId, outgoing);
    }
    heads.forEach(transmit);
  }

  async function enqueue(message: Omit<Outgoing, 'queuedAt'>): Promise<void> {
    const outgoing = { ...message, queuedAt: clock.now(), failure: undefined };
    beingStored.add(outgoing.clientId);
    store.setState({ outbox: [...allBut(outgoing.clientId), outgoing] });
    await persist();
    beingStored.delete(outgoing.clientId);
    drain();
  }

  function remove(clientId: string): void {
    const outbox = allBut(clientId);
    if (outbox.length === store.getState().outbox.length) return;
    forget(clientId);
    store.setState({ outbox });
    drain();
  }

  return {
    drain,
    send: (conversationId, content) =>
      enqueue({
        ...content,
        conversationId,
        clientId: uuid(),
        writtenAs: appearanceIn(conversationId),
      }),
    retry: outgoing =>
      enqueue(
        outgoing.failure === 'appearance'
          ? { ...outgoing, writtenAs: appearanceIn(outgoing.conversationId) }
          : outgoing
      ),
    keepRefusedEdit(conversationId, { text, mentions }) {
      const kept = { conversationId, text, mentions, clientId: uuid(), queuedAt: clock.now() };
      store.setState(({ outbox }) => ({ outbox: [...outbox, { ...kept, failure: 'edit' }] }));
    },
    discard(outgoing) {
      options.onDiscarded(outgoing);
      remove(outgoing.clientId);
      void persist();
    },
    settle(clientId) {
      remove(clientId);
      options.onSettled(clientId);
    },
    refuse(clientId, refusal) {
      const outgoing = store.getState().outbox.find(item => item.clientId === clientId);
      if (!outgoing || !attempts.has(clientId)) return;
      const { code, transient, retryAt = 0 } = ApiError.fromRefusal(refusal);
      if (code === 'rate_limited') put(store, 'slowedUntil', outgoing.conversationId, retryAt);
      if (transient) return wait(clientId, 'backoff', Math.max(0, retryAt - clock.now()));
      fail(clientId, FAILURES[code] ?? 'refused');
      drain();
    },
    resume() {
      for (const attempt of attempts.values()) {
        if (attempt.waitingFor === 'ack') attempt.waitingFor = 'nothing';
      }
      drain();
    },
    stop: () => [...attempts.keys()].forEach(forget),
  };
}
