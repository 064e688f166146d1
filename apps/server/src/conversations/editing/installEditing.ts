import {
  captionOf,
  editEndpoints,
  editRefusal,
  limits,
  locateMentions,
  photoOf,
  type Edit,
  type Message,
} from '@hereabouts/contracts';
import type { Tx } from '../../db/database';
import { found, Refusal } from '../../platform/refusal';
import type { Platform } from '../../service/platform';
import { detailsOf } from '../content';
import type { Conversations } from '../conversations';
import { EarlierText, MessageRow } from '../entities';
import { refileMentions, resolveMentions } from '../mentions/storedMentions';
import type { Membership } from '../rows';
import { writeRefusal, type NewMessage } from '../send/newMessage';
import { viewMessages } from '../view/history';
import { messageView } from '../view/messageView';

export function installEditing({ http, clock }: Platform, engine: Conversations): void {
  async function edit(
    tx: Tx,
    membership: Membership,
    seq: number,
    { text, mentions: picked }: Edit
  ): Promise<Message> {
    const { conversationId, userId, kind } = membership;
    const now = clock.now();
    const roster = await engine.rosters.of(tx.manager, membership);
    const viewer = roster.viewer(userId);
    const row = found(await tx.manager.findOneBy(MessageRow, { conversationId, seq }));
    const current = found((await viewMessages(tx.manager, [viewer], [row]))[0]);
    const mentions = picked ?? locateMentions(text, current.mentions ?? []);

    const refusal =
      editRefusal(current, kind, now) ?? writeRefusal(membership, roster, userId, now);
    const changesNothing =
      !current.deleted &&
      text === captionOf(current) &&
      idsOf(mentions) === idsOf(current.mentions);
    // An edit whose answer was lost was still made, however late it is repeated.
    if (changesNothing && refusal !== 'forbidden') return current;
    if (refusal) throw new Refusal(refusal);

    const written: NewMessage = {
      conversationId,
      senderId: userId,
      clientId: row.clientId,
      type: 'text',
      text,
      mentions,
    };
    const storable = (await resolveMentions(tx.manager, [written]))(written);
    if (!storable || !(text || photoOf(current))) throw new Refusal('invalid_request');
    await keepEarlierText(tx, row);
    const details = {
      ...detailsOf(row, 'text'),
      mentions: undefined,
      ...storable.details,
      editedAt: new Date(now).toISOString(),
    };
    const changes = { text: storable.text, details: JSON.stringify(details) };
    const facts = found((await engine.edits.revise(tx, membership, [row], changes))[0]);
    await refileMentions(tx.manager, facts);
    return messageView(facts, viewer);
  }

  http.route(editEndpoints.edit, ({ userId, params, body }) =>
    engine.withMembership(userId, params.id, (tx, membership) =>
      edit(tx, membership, params.seq, body)
    )
  );

  engine.hooks.messageDeleted.add(async ({ tx, message }) => {
    const { conversationId, seq } = message;
    if (detailsOf(message, 'text')?.editedAt)
      await tx.manager.delete(EarlierText, { conversationId, seq });
  });
}

function idsOf(mentions: Edit['mentions'] = []): string {
  return mentions
    .map(({ id }) => id)
    .sort()
    .join();
}

/** None is ever dropped to make room, or more edits would bury what was written first. */
async function keepEarlierText(
  { manager }: Tx,
  { conversationId, seq, rev, text }: MessageRow
): Promise<void> {
  if ((await manager.countBy(EarlierText, { conversationId, seq })) >= limits.message.edits)
    throw new Refusal('edit_limit');
  await manager.insert(EarlierText, { conversationId, seq, rev, text: text ?? '' });
}
