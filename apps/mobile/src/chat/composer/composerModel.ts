import { cleanText, limits, textLength } from '@hereabouts/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSignal, type Signal, type Unsubscribe } from '../../api/signal';
import type { Chat } from '../engine/chat';
import type { Draft } from '../engine/state';
import type { ComposerHandle, ConversationProps } from '../extension';

/** What is being written. It lives outside React, so that a keystroke redraws only the field. */
interface ComposerModel extends ComposerHandle {
  draft: StoreApi<Draft>;
  focusWanted: Signal;
  /** Like `setText`, and tells the others that I am typing. */
  type: (text: string) => void;
  send: () => void;
  /** Takes in a stored draft that turns up late, until the result is called. */
  follow: () => Unsubscribe;
}

export interface ComposerProps extends ConversationProps {
  composer: ComposerModel;
}

export function measure(text: string): { length: number; sendable: boolean } {
  const length = textLength(cleanText(text));
  return { length, sendable: length > 0 && length <= limits.message.length };
}

export function createComposer(chat: Chat, conversationId: string): ComposerModel {
  const draft = createStore<Draft>(
    () => chat.view.getState().drafts[conversationId] ?? { text: '' }
  );
  const focusWanted = createSignal();
  const sent = createSignal();
  draft.subscribe(latest => chat.saveDraft(conversationId, latest));

  return {
    draft,
    focusWanted,
    sent,
    subscribe: draft.subscribe,
    focus: () => focusWanted.emit(),
    getText: () => draft.getState().text,
    setText: text => draft.setState({ text }),
    getReplyTo: () => draft.getState().replyToSeq,
    replyTo: replyToSeq => draft.setState({ replyToSeq }),
    follow: () => chat.draftsReadLate.subscribe(all => draft.setState(all[conversationId] ?? {})),
    type(text) {
      draft.setState({ text });
      if (text) chat.announceTyping(conversationId);
    },
    send() {
      const { text, replyToSeq } = draft.getState();
      if (!measure(text).sendable) return;
      void chat.outbox.send(conversationId, { text: cleanText(text), replyToSeq });
      draft.setState({ text: '' }, true);
      sent.emit();
    },
  };
}
