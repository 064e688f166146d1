import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type ConversationKind,
  type ReportReason,
  type ReportTarget,
} from '@hereabouts/contracts';
import type { ReadReport } from '../cases/readReports';
import type { LogEntry, Removal, Verdict } from '../entities';

export const REASONS: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  hate: 'Hate',
  sexual: 'Sexual',
  danger: 'Danger',
  childSafety: 'Child safety',
  underage: 'Under 18',
  other: 'Other',
};

export const VERDICTS: Record<Verdict, string> = {
  dismiss: 'Nothing wrong',
  'remove-message': 'Remove only this message',
  'remove-messages': 'Remove their messages',
  'remove-photo': 'Remove their profile photo',
  'remove-card': 'Remove their card',
  'end-pulse': 'End the pulse',
  'suspend-day': 'Remove and suspend for a day',
  'suspend-week': 'Remove and suspend for 7 days',
  suspend: 'Remove and suspend for good',
};

/** What a suspension does on top of removing their messages from every pulse. */
export const ALSO_TAKES: Record<Removal, string> = {
  'remove-messages': 'removes their messages in this conversation',
  'remove-photo': 'removes their profile photo',
  'remove-card': 'removes their card',
  'end-pulse': 'ends this pulse',
};

export const DEEDS: Record<LogEntry['action'], string> = {
  dismiss: 'Found nothing wrong',
  'remove-message': 'Removed a message',
  'remove-messages': 'Removed their messages',
  'remove-photo': 'Removed their profile photo',
  'remove-card': 'Removed their card',
  'end-pulse': 'Ended a pulse',
  'suspend-day': 'Suspended for a day',
  'suspend-week': 'Suspended for 7 days',
  suspend: 'Suspended for good',
  restore: 'Lifted a suspension',
  'delete-account': 'Deleted an account',
  grant: 'Appointed a moderator',
  revoke: 'Revoked a moderator',
  lapse: 'Revoked a long inactive moderator',
};

const PLACES: Record<ConversationKind | ReportTarget['kind'], string> = {
  direct: 'Direct chat',
  group: 'Group',
  pulse: 'Pulse',
  meet: 'Meet chat',
  unknown: 'Conversation',
  message: 'Message',
  user: 'Profile',
  persona: 'Participant',
  card: 'Card',
  wave: 'Wave',
};

export function placeOf({ seen, target }: ReadReport): string {
  return seen.kind ? (seen.title ?? PLACES[seen.kind]) : PLACES[target.kind];
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

export function formatAge(since: Date, now: number): string {
  const ms = now - since.getTime();
  if (ms < HOUR_MS) return `${Math.max(Math.floor(ms / MINUTE_MS), 1)} min`;
  return ms < DAY_MS ? `${Math.floor(ms / HOUR_MS)} h` : counted(Math.floor(ms / DAY_MS), 'day');
}

/** An exact age would be the same on the cases about an alias and about its owner's name. */
export function roughlyWhen(moment: Date, now: number): string {
  const ms = now - moment.getTime();
  if (ms < DAY_MS) return 'in the last day';
  return ms < 30 * DAY_MS ? 'in the last month' : 'over a month ago';
}

// A page without scripts cannot learn its reader's time zone, so these use the server's.
export const clockTime = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });
export const dateAndTime = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  timeZoneName: 'short',
});
