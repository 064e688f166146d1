import type { Message, ServerEvent } from '@hereabouts/contracts';
import { LazyEvent, type Delivery, type Variant } from '../../realtime/delivery';
import type { Treatment } from '../../realtime/skim';
import { addresseesOf } from '../mentions/storedMentions';
import type { Roster } from '../roster';
import { messageView, type MessageFacts } from '../view/messageView';
import { canSee, NOBODY, type Viewer } from '../view/visibility';

const BYSTANDER: Viewer = { conversationId: '', userId: '', afterSeq: 0, hidden: NOBODY };

export interface Broadcast {
  facts: MessageFacts;
  toEvent(message: Message, viewer: Viewer): ServerEvent;
  /** Someone besides the author whom the event tells of, such as who pinned the message. */
  actorId?: string;
  /** The sender's connection, which gets an ack instead. */
  connectionId?: string;
  /** What a device that skims the conversation gets. Without it, the event at once. */
  ifSkimmed?: Treatment;
}

/** Serialises each message once for the crowd, and once more for each distinct other view. */
export function fanOut(roster: Roster, broadcasts: Broadcast[]): Delivery {
  const { userIds, pulse } = roster.everyone(broadcasts.flatMap(accountsShown));
  return {
    userIds,
    pulse,
    events: broadcasts.map(broadcast => serialise(broadcast, BYSTANDER)),
    variants: broadcasts.flatMap((broadcast, index) => variantsOf(roster, broadcast, index)),
    skimming: {
      conversationId: roster.conversation.id,
      treatments: broadcasts.map(({ ifSkimmed = 'send' }) => ifSkimmed),
    },
  };
}

/** One event about a message, for all who can see that message. */
export function toViewersOf(
  roster: Roster,
  message: Parameters<typeof canSee>[1],
  event: ServerEvent
): Delivery {
  const unseeing = [...roster.hiddenFrom(message.senderId), ...roster.latecomers].filter(
    userId => !canSee(roster.viewer(userId), message)
  );
  return {
    ...roster.everyone([message.senderId]),
    events: [JSON.stringify(event)],
    variants: [{ userIds: unseeing, index: 0, event: null }],
  };
}

function accountsShown({ facts: { row, quoted }, actorId }: Broadcast): string[] {
  return [row.senderId, quoted?.row.senderId, actorId].filter(userId => userId !== undefined);
}

function serialise(broadcast: Broadcast, viewer: Viewer): string {
  return JSON.stringify(broadcast.toEvent(messageView(broadcast.facts, viewer), viewer));
}

/** The few who may not see a message as a bystander does. */
function involvedIn(roster: Roster, broadcast: Broadcast): Set<string> {
  const authors = [
    ...accountsShown(broadcast),
    ...(broadcast.facts.reactions?.emojiOf.keys() ?? []),
  ];
  const involved = new Set([...authors, ...roster.latecomers]);
  for (const author of authors) {
    for (const userId of roster.hiddenFrom(author)) involved.add(userId);
  }
  return involved;
}

function variantsOf(roster: Roster, broadcast: Broadcast, index: number): Variant[] {
  const { row, reactions } = broadcast.facts;
  const variants = new Map<string, Variant>();
  const singledOut = [row.senderId, ...addresseesOf(broadcast.facts).map(({ userId }) => userId)];

  for (const userId of new Set([...singledOut, ...involvedIn(roster, broadcast)])) {
    const viewer = roster.viewer(userId);
    const isSender = userId === row.senderId;
    const isUnique =
      singledOut.includes(userId) || userId === broadcast.actorId || viewer.hidden.size > 0;
    const view = isUnique ? userId : `${viewer.afterSeq} ${reactions?.emojiOf.get(userId) ?? ''}`;
    const variant = variants.get(view) ?? {
      userIds: [],
      index,
      event: canSee(viewer, row) ? new LazyEvent(() => serialise(broadcast, viewer)) : null,
      except: isSender ? broadcast.connectionId : undefined,
      personal: singledOut.includes(userId) || undefined,
    };
    variant.userIds.push(userId);
    variants.set(view, variant);
  }
  return [...variants.values()];
}
