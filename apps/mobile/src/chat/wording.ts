import {
  cleanLine,
  firstName,
  limits,
  truncate,
  type Conversation,
  type ConversationKind,
  type GroupEvent,
  type Message,
  type MessageOf,
  type Person,
} from '@hereabouts/contracts';
import { isolate } from '../core/text/isolate';
import { t } from '../i18n';
import { personName } from '../people/person';
import { hasManyVoices } from './conversationFacts';
import type { Typists } from './engine/state';
import type { Alert } from './engine/alertRule';
import {
  linkCardOf,
  messageTypeExtension,
  type ChatExtension,
  type MessageSummary,
} from './extension';

const GROUP_EVENTS: readonly GroupEvent[] = [
  'group.created',
  'group.renamed',
  'group.added',
  'group.removed',
  'group.left',
  'group.rejoined',
  'group.admin',
];

/** A first name. An alias is not cut, since half of one names nobody. */
export function shortName(person: Person): string {
  const name = personName(person);
  return person.kind === 'named' ? firstName(name) : name;
}

export function senderName({ mine, sender }: Pick<Message, 'mine' | 'sender'>): string {
  return mine ? t('chat:you') : personName(sender);
}

export function listOf(names: string[]): string {
  const [last = '', others] = [names.at(-1), names.slice(0, -1).join(', ')];
  return others ? t('chat:and', { others, last }) : last;
}

function describeGroupLine(message: MessageOf<'system'>, myId: string): string | undefined {
  const event = GROUP_EVENTS.find(known => known === message.system?.event);
  if (!event || !message.system) return undefined;
  const { people, values } = message.system;
  if (event === 'group.admin' && people[0]?.id === myId) return t('chat:group.adminMe');
  const names = people.map(one => (one.id === myId ? t('chat:youAsObject') : personName(one)));
  const words = {
    actor: isolate(senderName(message)),
    people: listOf(names.map(isolate)),
    title: isolate(values[0] ?? ''),
  };
  return t(`chat:${event}`, words);
}

/** Empty for an event that only a newer app knows. */
export function describeSystemLine(
  message: MessageOf<'system'>,
  myId: string,
  extensions: readonly ChatExtension[]
): string {
  const described = extensions.map(extension => extension.describeSystemLine?.(message));
  return described.find(Boolean) ?? describeGroupLine(message, myId) ?? '';
}

/** What stands in for a message that has nothing to show. */
export function placeholderOf({ type, deleted }: Message): MessageSummary | undefined {
  if (deleted) return { text: t(`chat:message.${deleted}`), icon: 'cancel' };
  return type === 'unknown' ? { text: t('chat:unknown.title') } : undefined;
}

/** What somebody sent, in one line. */
export function summarize(message: Message, extensions: readonly ChatExtension[]): MessageSummary {
  const placeholder = placeholderOf(message);
  if (placeholder) return placeholder;
  if (message.folded)
    return { text: t(`folds:reasons.${message.folded}`), icon: 'eye-off-outline' };
  const extension = messageTypeExtension(extensions, message.type);
  if (extension) return extension.summarize(message);
  const linkSummary = linkCardOf(extensions, message.text)?.summary;
  if (linkSummary) return linkSummary;
  return { text: truncate(cleanLine(message.text ?? ''), limits.message.quoteLength) };
}

/** A message as Chats and notifications tell it. */
export function previewOf(
  { kind, me }: Conversation,
  message: Message,
  extensions: readonly ChatExtension[]
): MessageSummary {
  if (kind === 'unknown') return { text: t('chat:unknown.title') };
  if (message.type === 'system') return { text: describeSystemLine(message, me.id, extensions) };
  const summary = summarize(message, extensions);
  if (placeholderOf(message) || message.folded || !hasManyVoices(kind)) return summary;
  const name = message.mine ? t('chat:you') : shortName(message.sender);
  return { ...summary, text: t('chat:list.said', { name, text: summary.text }) };
}

export function describeAlert(
  { reason, conversation, message }: Alert,
  extensions: readonly ChatExtension[]
): string {
  if (reason === 'message') return previewOf(conversation, message, extensions).text;
  const { text } = summarize(message, extensions);
  if (reason === 'pin') return t('chat:alerts.pinned', { text });
  const repliesToMe = !message.mentions || message.quote?.sender?.id === conversation.me.id;
  const name = shortName(message.sender);
  return t(repliesToMe ? 'chat:alerts.replied' : 'chat:alerts.mentioned', { name, text });
}

export function describeTyping(kind: ConversationKind, { people, count }: Typists): string {
  if (!hasManyVoices(kind)) return t('chat:typing.peer');
  const [name, other] = people.map(shortName).map(isolate);
  if (!name || count > 2) return t('chat:typing.crowd', { count });
  return other ? t('chat:typing.two', { name, other }) : t('chat:typing.one', { name });
}
