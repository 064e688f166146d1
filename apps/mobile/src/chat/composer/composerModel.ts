import {
  captionOf,
  cleanText,
  limits,
  photoOf,
  textLength,
  UNCAPTIONED_TEXT,
  type Message,
  type PickedPerson,
} from '@hereabouts/contracts';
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
  /** What the field holds: the edit under way, or else the draft. */
  getDraft: () => Draft;
  focusWanted: Signal;
  /** Sets the text, and tells the others that I am typing. */
  type: (text: string) => void;
  getNameBeingTyped: () => string | undefined;
  /** Puts this person in place of the name being typed. */
  mention: (person: PickedPerson) => void;
  removePhoto: (id: string) => void;
  /** Whether the text goes with a photo, and so may be empty. */
  isCaption: () => boolean;
  /** Sends the draft, or saves the edit under way. */
  send: () => void;
  /** Lends the field to a message of mine. The draft comes back afterwards. */
  edit: (message: Message) => void;
  getEditedSeq: () => number | undefined;
  stopEditing: () => void;
}

export interface ComposerProps extends ConversationProps {
  composer: ComposerModel;
}

export function measure(text: string, isCaption: boolean): { length: number; sendable: boolean } {
  const length = textLength(cleanText(text));
  return { length, sendable: (length > 0 || isCaption) && length <= limits.message.length };
}

export function useDraft<Part>(composer: ComposerModel, select: (draft: Draft) => Part): Part {
  return useSyncExternalStore(composer.subscribe, () => select(composer.getDraft()));
}

export function createComposer(chat: Chat, conversationId: string): ComposerModel {
  const { drafts } = chat;
  const focusWanted = createSignal();
  const sent = createSignal();
  const stored = (): Draft => drafts.get(conversationId);
  const getDraft = (): Draft => stored().edit ?? stored();
  const setEdit = (edit: Draft['edit']): void => drafts.set(conversationId, { ...stored(), edit });

  function change(parts: Partial<Draft>): void {
    const { edit } = stored();
    if (edit) setEdit({ ...edit, ...parts });
    else drafts.set(conversationId, { ...stored(), ...parts });
  }

  function saveEdit(edit: NonNullable<Draft['edit']>): void {
    const content = { text: cleanText(edit.text), mentions: stillMentioned(edit) };
    chat.changes.add({ kind: 'edit', conversationId, seq: edit.seq, ...content });
    setEdit(undefined);
  }

  function isCaption(): boolean {
    const { edit, photos } = stored();
    return Boolean(edit ? edit.isCaption : photos?.length);
  }

  let lastEdit = { text: '', caret: 0 };

  return {
    getDraft,
    isCaption,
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
    undoSuggestion: () =>
      drafts.set(conversationId, { ...ownContent(getDraft()), photos: stored().photos }),
    removePhoto: id => change({ photos: stored().photos?.filter(photo => photo.id !== id) }),
    type(text) {
      const draft = getDraft();
      lastEdit = { text, caret: caretAfterEdit(draft.text, text) };
      change({ text, mentions: stillMentioned({ ...draft, text }) });
      if (text && !stored().edit) chat.announceTyping(conversationId);
    },
    getNameBeingTyped: () =>
      getDraft().text === lastEdit.text ? nameBeingTyped(getDraft(), lastEdit.caret) : undefined,
    mention(person) {
      if (getDraft().text === lastEdit.text) change(withPicked(getDraft(), lastEdit.caret, person));
      focusWanted.emit();
    },
    edit(message) {
      const content = { text: captionOf(message), mentions: message.mentions };
      const mentions = stillMentioned(content);
      setEdit({ ...content, mentions, seq: message.seq, isCaption: !!photoOf(message) });
    },
    getEditedSeq: () => stored().edit?.seq,
    stopEditing: () => setEdit(undefined),
    send() {
      const { text, replyToSeq, asTip, photos = [] } = getDraft();
      if (!measure(text, isCaption()).sendable) return;
      const { edit } = stored();
      if (edit) return saveEdit(edit);
      const mentions = stillMentioned(getDraft());
      const words = { text: cleanText(text) || UNCAPTIONED_TEXT, replyToSeq, mentions, asTip };
      void chat.outbox.send(conversationId, { ...words, photo: photos[0] });
      for (const photo of photos.slice(1)) {
        void chat.outbox.send(conversationId, { text: UNCAPTIONED_TEXT, photo });
      }
      drafts.clear(conversationId);
      sent.emit();
    },
  };
}
