import type { Conversation, Message, Person, ServerEventOf } from '@hereabouts/contracts';
import { put, type ChatStore, type History, type MessageWindow } from './state';

type PeopleUpdate = ServerEventOf<'people.updated'>;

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

function updated(person: Person, { people }: PeopleUpdate): Person {
  return people.find(({ id }) => id === person.id) ?? person;
}

/** The very same object if it shows none of these people, so that its row is not drawn again. */
function messageWithPeople(message: Message, update: PeopleUpdate): Message {
  const { sender, quote } = message;
  const system = message.type === 'system' ? message.system : undefined;
  const shown = [sender, quote?.sender, ...(system?.people ?? [])];
  if (shown.every(person => !person || updated(person, update) === person)) return message;
  return {
    ...message,
    sender: updated(sender, update),
    quote: quote?.sender ? { ...quote, sender: updated(quote.sender, update) } : quote,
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
