import {
  captionOf,
  kindPolicies,
  limits,
  SECOND_MS,
  type RefusalBody,
} from '@hereabouts/contracts';
import { v4 as uuid } from 'uuid';
import { ApiError, hasErrorCode, type ApiErrorCode } from '../../api/ApiError';
import { backoffMs } from '../../api/backoff';
import type { Cancel, Timers } from '../../api/clock';
import type { Socket } from '../../api/socket';
import type { Photos } from './photos';
import { put, type ChatStore, type Content, type Outgoing, type UnsentPhoto } from './state';

const ACK_WAIT_MS = 10 * SECOND_MS;

const FAILURES: Partial<Record<ApiErrorCode, Outgoing['failure']>> = {
  faded: 'faded',
  blocked_by_you: 'blockedByMe',
  repeated_text: 'repeated',
  appearance_changed: 'appearance',
  photos_off: 'photosOff',
  photo_limit: 'photoLimit',
  photo_unreadable: 'photoUnreadable',
  photo_missing: 'expired',
  too_large: 'photoTooLarge',
};

export interface Outbox {
  /** Resolves once the message is stored, not once it is sent. */
  send: (conversationId: string, content: Content & Pick<Outgoing, 'photo'>) => Promise<void>;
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
  photos: Pick<Photos, 'upload'>;
  onDiscarded: (outgoing: Outgoing) => void;
  onSettled: (clientId: string) => void;
  persist: () => Promise<void>;
}

/** The message at the head of a conversation's line, which nothing may overtake. */
interface Attempt {
  tries: number;
  /** A new connection ends the wait for an `ack` or a `signal`, but not the server's `backoff`. */
  waitingFor: 'upload' | 'signal' | 'ack' | 'backoff' | 'nothing';
  cancelWait: Cancel;
}

export function expiryOf({ queuedAt }: Outgoing): number {
  return queuedAt + limits.message.queuedMs;
}

export function createOutbox(options: OutboxOptions): Outbox {
  const { store, clock, socket, photos, persist } = options;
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

  function endAttempt(clientId: string, outcome: Pick<Outgoing, 'failure' | 'photoId'>): void {
    forget(clientId);
    store.setState(({ outbox }) => ({
      outbox: outbox.map(item => (item.clientId === clientId ? { ...item, ...outcome } : item)),
    }));
  }

  function wait(clientId: string, waitingFor: Attempt['waitingFor'], atLeastMs: number): void {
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

  function waitOrFail({ clientId, conversationId }: Outgoing, refusal: ApiError): void {
    const { code, transient, retryAt = 0 } = refusal;
    if (code === 'rate_limited') put(store, 'slowedUntil', conversationId, retryAt);
    if (transient) return wait(clientId, 'backoff', Math.max(0, retryAt - clock.now()));
    endAttempt(clientId, { failure: FAILURES[code] ?? 'refused' });
    drain();
  }

  async function upload(outgoing: Outgoing, photo: UnsentPhoto): Promise<void> {
    const { clientId, conversationId } = outgoing;
    const tries = (attempts.get(clientId)?.tries ?? 0) + 1;
    const request = new AbortController();
    forget(clientId);
    attempts.set(clientId, { tries, waitingFor: 'upload', cancelWait: () => request.abort() });
    try {
      const photoId = await photos.upload(conversationId, photo, request.signal);
      if (request.signal.aborted) return;
      endAttempt(clientId, { photoId });
      void persist();
      drain();
    } catch (error) {
      if (request.signal.aborted) return;
      if (hasErrorCode(error, 'offline', 'timeout', 'bad_response')) wait(clientId, 'signal', 0);
      else
        waitOrFail(outgoing, error instanceof ApiError ? error : new ApiError('photo_unreadable'));
    }
  }

  function transmit(outgoing: Outgoing): void {
    const { clientId, conversationId, replyToSeq, mentions, writtenAs, photo, photoId } = outgoing;
    const waitingFor = attempts.get(clientId)?.waitingFor ?? 'nothing';
    if (beingStored.has(clientId) || waitingFor !== 'nothing') return;
    if (photo && !photoId) return void upload(outgoing, photo);
    const content = { text: captionOf(outgoing), photoId, replyToSeq, mentions, writtenAs };
    if (socket.send({ type: 'message.send', conversationId, clientId, ...content })) {
      wait(clientId, 'ack', ACK_WAIT_MS);
    }
  }

  function drain(): void {
    const heads = new Map<string, Outgoing>();
    for (const outgoing of store.getState().outbox) {
      if (outgoing.failure) continue;
      if (clock.now() >= expiryOf(outgoing)) endAttempt(outgoing.clientId, { failure: 'expired' });
      else if (!heads.has(outgoing.conversationId)) heads.set(outgoing.conversationId, outgoing);
    }
    heads.forEach(transmit);
  }

  async function enqueue(message: Omit<Outgoing, 'queuedAt'>): Promise<void> {
    // An earlier upload may have been swept by now.
    const outgoing = { ...message, queuedAt: clock.now(), failure: undefined, photoId: undefined };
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
      waitOrFail(outgoing, ApiError.fromRefusal(refusal));
    },
    resume() {
      for (const attempt of attempts.values()) {
        if (['ack', 'signal'].includes(attempt.waitingFor)) attempt.waitingFor = 'nothing';
      }
      drain();
    },
    stop: () => [...attempts.keys()].forEach(forget),
  };
}
