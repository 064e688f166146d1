import type { Person, ServerEventOf } from '@hereabouts/contracts';
import type { Tx } from '../db/database';
import { found } from '../platform/refusal';
import type { Delivery } from '../realtime/delivery';
import type { ConversationRow, ParticipantRow } from './entities';
import type { Rosters } from './rosters';
import { loadPeople } from './view/people';

/** A locked conversation whose history shows an account, and the ids under which it does. */
export interface ShownIn extends ConversationRow, Pick<ParticipantRow, 'leftAt'> {
  personIds: string[];
}

type Recipient = Pick<
  ParticipantRow,
  'conversationId' | 'userId' | 'ownEpoch' | 'joinedAt' | 'afterSeq'
>;

/** The events that let phones follow an account's new name or photo without fetching anything. */
export async function peopleUpdates(
  { manager }: Tx,
  rosters: Rosters,
  userId: string,
  conversations: ShownIn[]
): Promise<Delivery[]> {
  if (conversations.length === 0) return [];
  const byId = new Map(conversations.map(conversation => [conversation.id, conversation]));
  const rosterOf = await rosters.ofAll(manager, conversations);
  const personOf = await loadPeople(
    manager,
    conversations.flatMap(({ personIds }) => personIds.map(personId => ({ userId, personId })))
  );
  const recipients = await manager.query<Recipient[]>(
    `SELECT conversationId, userId, ownEpoch, joinedAt, afterSeq FROM participants
     WHERE conversationId IN (?) AND leftAt IS NULL`,
    [[...byId.keys()]]
  );

  function peopleFor(recipient: Recipient, { id, leftAt, personIds }: ShownIn): Person[] {
    const isHidden = found(rosterOf.get(id)).hiddenFrom(recipient.userId).has(userId);
    const neverMet = recipient.afterSeq > 0 && leftAt !== null && leftAt < recipient.joinedAt;
    const people = personIds.map(personOf);
    if (!isHidden && !neverMet) return people;
    // Even they may hold the name in someone else's mention, so they hear when it is withdrawn.
    return people.filter(person => person.kind === 'earlier' || person.kind === 'deleted');
  }

  const deliveries = new Map<string, Delivery & { userIds: string[] }>();
  for (const recipient of recipients) {
    const conversation = found(byId.get(recipient.conversationId));
    const event = JSON.stringify({
      type: 'people.updated',
      conversationId: conversation.id,
      people: peopleFor(recipient, conversation),
      rev: conversation.rev,
      epoch: conversation.epoch + recipient.ownEpoch,
    } satisfies ServerEventOf<'people.updated'>);
    const delivery = deliveries.get(event) ?? {
      events: [event],
      userIds: [],
      // It must not overtake a digest, which may show the old name.
      skimming: { conversationId: conversation.id, treatments: ['send'] },
    };
    delivery.userIds.push(recipient.userId);
    deliveries.set(event, delivery);
  }
  return [...deliveries.values()];
}
