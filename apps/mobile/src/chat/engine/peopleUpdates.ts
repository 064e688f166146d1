import {
  renameMentions,
  type Conversation,
  type Mention,
  type Message,
  type Person,
  type ServerEventOf,
} from '@hereabouts/contracts';
import { put, type ChatStore, type History, type MessageWindow } from './state';

export type PeopleUpdate = ServerEventOf<'people.updated'>;

/** Puts new names and photos into what is held. False if an earlier change was missed. */
export function applyPeopleUpdate(store: ChatStore, update: PeopleUpdate): boolean {
  const id = update.conversationId;
  const { conversations, histories } = store.getState();
  const [conversation, history] = [conversations[id], histories[id]];
  if (!conversation || conversation.epoch < update.epoch - 1) return false;
  if (history) put(store, 'histories', id, historyWithPeople(history, update));
  if (conversation.epoch < update.epoch)
    put(store, 'conversations', id, conversationWithPeople(conversation, update));
  return true;
}

function updated<Shown extends Person | Mention>(
  shown: Shown,
  { people }: PeopleUpdate
): Shown | Person {
  return people.find(({ id }) => id === shown.id) ?? shown;
}

/** A message or a quote, with its author and the names in its text brought up to date. */
function withNames<Part extends Partial<Pick<Message, 'sender' | 'text' | 'mentions'>>>(
  part: Part,
  update: PeopleUpdate
): Part {
  const { sender, text, mentions } = part;
  return {
    ...part,
    ...(sender && { sender: updated(sender, update) }),
    ...(text && renameMentions({ text, mentions }, mention => updated(mention, update).name)),
  };
}

/** The very same object if it shows none of these people, so that its row is not drawn again. */
export function messageWithPeople(message: Message, update: PeopleUpdate): Message {
  const { sender, quote, mentions } = message;
  const system = message.type === 'system' ? message.system : undefined;
  const shown = [sender, mentions, quote?.sender, quote?.mentions, system?.people].flat();
  if (shown.every(person => !person || updated(person, update) === person)) return message;
  return {
    ...withNames(message, update),
    quote: quote && withNames(quote, update),
    ...(system && {
      system: { ...system, people: system.people.map(person => updated(person, update)) },
    }),
  };
}

function conversationWithPeople(held: Conversation, update: PeopleUpdate): Conversation {
  const { me, peer, lastMessage } = held;
  return {
    ...held,
    epoch: update.epoch,
    me: updated(me, update),
    peer: peer && updated(peer, update),
    lastMessage: lastMessage && messageWithPeople(lastMessage, update),
  };
}

/**
 * Leaves a history in its old epoch, to be fetched again, unless this is the only change it lacks.
 * A message that is still on its way could otherwise bring a withdrawn name back.
 */
function historyWithPeople(held: History, update: PeopleUpdate): History {
  const awaitsMessages = (held.syncedRev ?? 0) < update.rev;
  if (held.epoch !== update.epoch - 1 || awaitsMessages) return held;
  const patched = <Window extends MessageWindow>(window: Window): Window => ({
    ...window,
    messages: window.messages.map(message => messageWithPeople(message, update)),
  });
  return { ...patched(held), older: held.older?.map(patched), epoch: update.epoch };
}
