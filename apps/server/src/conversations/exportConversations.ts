import { contentTypesThat } from '@hereabouts/contracts';
import type { DataExport } from '../people/dataExport';
import { detailsOf } from './content';
import type { MessageRow } from './entities';
import { loadFacts } from './view/facts';
import type { MessageFacts } from './view/messageView';

const MESSAGES_PER_QUERY = 500;

/** Where a member takes part, and what they themselves wrote there. */
export function exportConversations(data: DataExport): void {
  // One that they have left may have been renamed since.
  data.addQuery(
    'conversations',
    `SELECT c.id, c.kind, IF(p.leftAt IS NULL, COALESCE(c.title, u.displayName), NULL) AS title,
       p.role, p.joinedAt, p.leftAt
     FROM participants p JOIN conversations c ON c.id = p.conversationId
     LEFT JOIN participants peer ON c.title IS NULL AND peer.conversationId = c.id
       AND peer.userId <> p.userId
     LEFT JOIN users u ON u.id = peer.personId
     WHERE p.userId = ? AND (p.listed OR c.lastSeq > 0) ORDER BY p.joinedAt`
  );
  data.addQuery(
    'reactions',
    `SELECT r.conversationId, r.seq, r.emoji FROM participants p
     JOIN reactions r USING (conversationId, userId) WHERE p.userId = ?`
  );
  data.addQuery(
    'textsBeforeEditing',
    `SELECT e.conversationId, e.seq, e.text FROM participants p
     JOIN earlier_texts e USING (conversationId) JOIN messages m USING (conversationId, seq)
     WHERE p.userId = ? AND m.senderId = p.userId ORDER BY e.conversationId, e.seq, e.rev`
  );
  data.addFiles(async function* () {
    // The sender's index holds these two, so this reads no message.
    const keys = await data.manager.query<MessageKey[]>(
      'SELECT conversationId, seq FROM messages WHERE senderId = ? ORDER BY conversationId, seq',
      [data.userId]
    );
    yield { name: 'messages.json', input: messagesAsJson(data, keys) };
  });
}

type MessageKey = Pick<MessageRow, 'conversationId' | 'seq'>;

/** One array, in pieces, so that years of messages are never in memory at once. */
async function* messagesAsJson({ manager }: DataExport, keys: MessageKey[]): AsyncIterable<string> {
  let separator = '\n';
  yield '[';
  for (let start = 0; start < keys.length; start += MESSAGES_PER_QUERY) {
    const page = keys.slice(start, start + MESSAGES_PER_QUERY);
    const rows = await manager.query<MessageRow[]>(
      `SELECT * FROM messages FORCE INDEX (PRIMARY)
       WHERE (${page.map(() => '(conversationId = ? AND seq = ?)').join(' OR ')})
       AND type IN (?) AND deleted IS NULL ORDER BY conversationId, seq`,
      [...page.flatMap(key => [key.conversationId, key.seq]), contentTypesThat('needsPermission')]
    );
    if (rows.length === 0) continue;
    const messages = await loadFacts(manager, rows, []);
    yield separator + messages.map(facts => JSON.stringify(exportedMessage(facts))).join(',\n');
    separator = ',\n';
  }
  yield '\n]';
}

function exportedMessage({ row, named }: MessageFacts): object {
  const { conversationId, seq, createdAt, replyToSeq } = row;
  const { text } = named ?? row;
  return { conversationId, seq, createdAt, text, replyToSeq, ...detailsOf(row, 'poll') };
}
