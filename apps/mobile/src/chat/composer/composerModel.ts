import { cleanText, limits, textLength, type PickedPerson } from '@hereabouts/contracts';
import { useSyncExternalStore } from 'react';
import { createSignal, type Signal } from '../../api/signal';
import type { Chat } from '../engine/chat';
import { ownContent } from '../engine/drafts';
import type { Draft } from '../engine/state';
import type { ComposerHandle, ConversationProps } from '../extension';
import {
  caretAfterEdit,
  nameBeingTyped,
  stillMentioned,
  withPicked,
} from '../mentions/typedMention';

/** What is being written. It lives outside React, so that a keystroke redraws only the field. */
interface ComposerModel extends ComposerHandle {
  getDraft: () => Draft;
  focusWanted: Signal;
  /** Sets the text, and tells the others that I am typing. */
  type: (text: string) => void;
  getNameBeingTyped: () => string | undefined;
  /** Puts this person in place of the name being typed. */
  mention: (person: PickedPerson) => void;
  send: () => void;
}

export interface ComposerProps extends ConversationProps {
  composer: ComposerModel;
}

export function measure(text: string): { length: number; sendable: boolean } {
  const length = textLength(cleanText(text));
  return { length, sendable: length > 0 && length <= limits.message.length };
}

export function useDraft<Part>(composer: ComposerModel, select: (draft: Draft) => Part): Part {
  return useSyncExternalStore(composer.subscribe, () => select(composer.getDraft()));
}

export function createComposer(chat: Chat, conversationId: string): ComposerModel {
  const { drafts } = chat;
  const focusWanted = createSignal();
  const sent = createSignal();
  const getDraft = (): Draft => drafts.get(conversationId);
  const change = (parts: Partial<Draft>): void =>
    drafts.set(conversationId, { ...getDraft(), ...parts });
  let lastEdit = { text: '', caret: 0 };

  return {
    getDraft,
    focusWanted,
    sent,
    subscribe: drafts.subscribe,
    focus: () => focusWanted.emit(),
    getText: () => getDraft().text,
    getReplyTo: () => getDraft().replyToSeq,
    replyTo: replyToSeq => change({ replyToSeq }),
    suggest: content =>
      change({
        ...content,
        mentions: undefined,
        suggestion: { ...content, replaced: ownContent(getDraft()) },
      }),
    getSuggestion: () => getDraft().suggestion,
    undoSuggestion: () => drafts.set(conversationId, ownContent(getDraft())),
    type(text) {
      const draft = getDraft();
      lastEdit = { text, caret: caretAfterEdit(draft.text, text) };
      change({ text, mentions: stillMentioned({ ...draft, text }) });
      if (text) chat.announceTyping(conversationId);
    },
    getNameBeingTyped: () =>
      getDraft().text === lastEdit.text ? nameBeingTyped(getDraft(), lastEdit.caret) : undefined,
    mention(person) {
      if (getDraft().text === lastEdit.text) change(withPicked(getDraft(), lastEdit.caret, person));
      focusWanted.emit();
    },
    send() {
      const { text, replyToSeq, asTip } = getDraft();
      if (!measure(text).sendable) return;
      const mentions = stillMentioned(getDraft());
      void chat.outbox.send(conversationId, { text: cleanText(text), replyToSeq, mentions, asTip });
      drafts.clear(conversationId);
      sent.emit();
    },
  };
}
