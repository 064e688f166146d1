import {
  deletesAt,
  fadesAt,
  isAlive,
  kindPolicies,
  lifetimeAt,
  type LifeFacts,
  type Lifetime,
} from '@hereabouts/contracts';
import type { ConversationRow } from './entities';

/** Null for a permanent conversation. */
export function lifeOf(row: ConversationRow): LifeFacts | null {
  if (!row.expiresAt || !row.lastActivityAt) return null;
  return {
    createdAt: row.createdAt.getTime(),
    expiresAt: row.expiresAt.getTime(),
    lastActivityAt: row.lastActivityAt.getTime(),
    endedAt: row.endedAt?.getTime() ?? null,
    fadesWhenQuiet: kindPolicies[row.kind].fadesWhenQuiet,
  };
}

export function lifetimeOf(row: ConversationRow, now: number): Lifetime | null {
  const life = lifeOf(row);
  return life && lifetimeAt(life, now);
}

/** A fade that was announced stands, even for a process whose clock runs a little behind. */
export function isOpen(row: ConversationRow, now: number): boolean {
  const life = lifeOf(row);
  return !life || (row.purgeAt === null && isAlive(life, now));
}

/** Past its deletion time a conversation is gone, whether or not the purge has reached it. */
export function isGone(row: ConversationRow, now: number): boolean {
  if (row.purgeAt) return now >= row.purgeAt.getTime();
  const life = lifeOf(row);
  return life !== null && now >= deletesAt(fadesAt(life));
}
