import type { CallLog, ContentType, Mention, Photo, PollOutline } from '@hereabouts/contracts';
import type { MessageRow } from './entities';

export interface SystemLine {
  event: string;
  /** People are kept as ids, so that a line follows their renaming or deletion. */
  userIds?: string[];
  values?: string[];
  /** The earlier message that `values` quote. Whoever was added after it gets none. */
  aboutSeq?: number;
}

/** Its name is empty, here and in the text. Each reading puts in the current one. */
export type StoredMention = Mention & { userId: string };

/** What each type of message keeps in its row's `text` and `details`. */
interface StoredFields {
  text: {
    text: string;
    details?: { mentions?: StoredMention[]; photo?: Photo; editedAt?: string };
  };
  poll: { text: string; details: { pollId: string; poll: PollOutline } };
  call: { text?: undefined; details: { call: CallLog } };
  system: { text?: string; details: { system: SystemLine } };
}

export type Content = { [Type in ContentType]: { type: Type } & StoredFields[Type] }[ContentType];

/** Undefined for a message of another type, and for a deleted one. */
export function detailsOf<Type extends ContentType>(
  row: Pick<MessageRow, 'type' | 'details'>,
  type: Type
): StoredFields[Type]['details'] | undefined {
  if (row.type !== type || !row.details) return undefined;
  return JSON.parse(row.details) as StoredFields[Type]['details'];
}

/** All that its sender typed. */
export function writtenIn(content: Content): string {
  switch (content.type) {
    case 'text':
      return content.text;
    case 'poll':
      return [content.text, ...content.details.poll.options].join('\n');
    case 'call':
    case 'system':
      return '';
  }
}
