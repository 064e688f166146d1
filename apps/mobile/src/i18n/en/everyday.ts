import { limits, type editErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

/** Editing, arranging Chats, and a group's pins and readers. */
export const everyday = {
  edit: {
    action: 'Edit',
    heading: 'Editing your message',
    earlier: 'An earlier message',
    cancel: 'Cancel editing',
    save: 'Save edit',
    time: 'edited {{time}}',
    quoted: '{{name}} · edited',
  },
  arrange: {
    options: 'Chat options',
    pin: 'Pin to top',
    unpin: 'Unpin',
    archive: 'Archive',
    unarchive: 'Unarchive',
    markUnread: 'Mark as unread',
    markRead: 'Mark as read',
    pinned: 'Pinned',
    markedUnread: 'Marked as unread',
  },
  archive: {
    title: 'Archived',
    untilNews: 'Archived until someone writes there',
    forGood: 'Archived',
    emptyTitle: 'Nothing archived',
    emptyBody: 'Press and hold a chat to archive it.',
  },
  pins: {
    title: 'Pinned messages',
    count_one: 'Pinned',
    count_other: 'Pinned · {{count}}',
  },
  readers: {
    title: 'Read by',
    read: 'Read · {{read}} of {{all}}',
    unread: 'Not yet',
    nobody: 'Everyone who was sent this has left the group.',
  },
  errors: {
    edit_too_late: 'A message can be edited for 24 hours.',
    edit_limit: `A message can be edited ${limits.message.edits} times.`,
  } satisfies ErrorWords<typeof editErrors>,
} as const;
