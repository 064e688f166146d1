import type {
  Conversation,
  ConversationKind,
  Message,
  MessageOf,
  Person,
} from '@hereabouts/contracts';
import type { IconName } from '@hereabouts/design';
import {
  createContext,
  useContext,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { Api } from '../api/client';
import type { Signal } from '../api/signal';
import type { Content, Draft } from './engine/state';

/** The text field of the open conversation. It cannot send: only a tap on Send does. */
export interface ComposerHandle {
  getText: () => string;
  /** Fills the field. My own words are kept with the draft until I send it. */
  suggest: (content: Content) => void;
  getSuggestion: () => Draft['suggestion'];
  undoSuggestion: () => void;
  focus: () => void;
  /** The message that the text will quote. */
  getReplyTo: () => number | undefined;
  replyTo: (seq: number | undefined) => void;
  sent: Pick<Signal, 'subscribe'>;
  /** Hears every change of the text. Returns the way to stop. */
  subscribe: (listener: () => void) => () => void;
}

export interface ConversationProps {
  conversation: Conversation;
}

/** What every part of the open conversation is given. */
export interface SlotProps extends ConversationProps {
  composer: ComposerHandle;
}

export interface MessageActionProps extends SlotProps {
  message: Message;
}

export interface ParticipantActionProps extends ConversationProps {
  person: Person;
}

/** Cards are not given the conversation, which would redraw them all with each new message. */
export interface MessageCardProps<Type extends Message['type']> {
  message: MessageOf<Type>;
  /** The conversation has faded or ended. */
  closed: boolean;
}

/** A message in one line, for Chats and for notifications. */
export interface MessageSummary {
  text: string;
  icon?: IconName;
  /** Draws the icon in the danger colour. */
  alarming?: boolean;
}

/** What a text gets that links to something in the app. */
export interface LinkCard {
  /** Drawn in the bubble, above the text. */
  card: ReactElement;
  /** Stands in for a text that is nothing but the link. */
  summary?: MessageSummary;
}

/** How one kind of conversation differs from a plain chat. */
export interface KindExtension {
  /** The line under the title, as bare text. */
  Subtitle?: ComponentType<ConversationProps>;
  /** Replaces the info button, at the end of the header. */
  InfoButton?: ComponentType<SlotProps>;
  /** Under the header. */
  Banner?: ComponentType<SlotProps>;
  /** In place of the messages while there are none. */
  EmptyHint?: ComponentType<SlotProps>;
  /** In place of the composer once the conversation has faded. `children` are `ClosingActions`. */
  ClosingCard?: ComponentType<PropsWithChildren<SlotProps>>;
  /** In place of the avatar in Chats. */
  RowPicture?: ComponentType<ConversationProps & { size: number }>;
  /** Beside the title in Chats. */
  rowTag?: () => string;
  /** Bare text for an ended conversation's row in Chats, given what the row would otherwise say. */
  EndedPreview?: ComponentType<ConversationProps & { text: string }>;
  /** In place of a group's words for removing somebody. */
  removal?: { label: (name?: string) => string; warning: () => string };
  /** With this, an admin who removes somebody can remove all that they wrote too. */
  removeMessagesOf?: (api: Api, params: { id: string; personId: string }) => Promise<unknown>;
}

/** How messages of one type are shown. */
export interface MessageTypeExtension<Type extends Message['type']> {
  Card: ComponentType<MessageCardProps<Type>>;
  summarize: (message: MessageOf<Type>) => MessageSummary;
}

/** What a feature adds to conversations. A slot that does not apply renders null. */
export interface ChatExtension {
  kinds?: Partial<Record<ConversationKind, KindExtension>>;
  messageTypes?: { [Type in Message['type']]?: MessageTypeExtension<Type> };
  /** The words for a system line, or undefined for another feature's event. */
  describeSystemLine?: (message: MessageOf<'system'>) => string | undefined;
  linkCardFor?: (text: string) => LinkCard | undefined;

  /** Around the open conversation, for state that a feature's slots share. */
  Provider?: ComponentType<PropsWithChildren<SlotProps>>;
  /** Icon buttons in the header, before the info button. */
  HeaderActions?: ComponentType<SlotProps>;
  /** Above the composer, while the conversation is open for writing. */
  ComposerPanel?: ComponentType<SlotProps>;
  /** Against the composer. It has first call on the room there, and shrinks and scrolls by itself. */
  ComposerDock?: ComponentType<SlotProps>;
  /** Inside the text field, at its end. */
  ComposerButton?: ComponentType<SlotProps>;
  /** `MenuItem`s behind the composer's plus button. */
  ComposerMenuItems?: ComponentType<SlotProps>;
  /** Under a message. */
  MessageNote?: ComponentType<{ message: Message }>;
  /** `MenuItem`s in a message's menu. */
  MessageMenuItems?: ComponentType<MessageActionProps>;
  /** `MenuItem`s in a participant's sheet. */
  ParticipantMenuItems?: ComponentType<ParticipantActionProps>;
  /** Results and buttons that join another feature's closing card. */
  ClosingActions?: ComponentType<SlotProps>;
  /** Above the list in Chats. */
  ChatsHeader?: ComponentType;
}

export const ChatExtensionsContext = createContext<readonly ChatExtension[]>([]);

export function useChatExtensions(): readonly ChatExtension[] {
  return useContext(ChatExtensionsContext);
}

export function useKindExtension(kind: ConversationKind): KindExtension {
  return useChatExtensions().find(({ kinds }) => kinds?.[kind])?.kinds?.[kind] ?? {};
}

export function messageTypeExtension<Type extends Message['type']>(
  extensions: readonly ChatExtension[],
  type: Type
): MessageTypeExtension<Type> | undefined {
  return extensions.find(({ messageTypes }) => messageTypes?.[type])?.messageTypes?.[type];
}

export function linkCardOf(
  extensions: readonly ChatExtension[],
  text: string | null | undefined
): LinkCard | undefined {
  return text ? extensions.map(({ linkCardFor }) => linkCardFor?.(text)).find(Boolean) : undefined;
}
