import { In, IsNull, Not } from 'typeorm';
import type { ContextSource } from '../conversations';
import type { Database } from '../db/database';
import { PulseRow } from './entities';

/** What the AI helpers are told of a pulse beyond its title and time left. */
export function pulseContext(db: Database): ContextSource {
  return async (_viewerId, conversations) => {
    const ids = conversations.filter(({ kind }) => kind === 'pulse').map(({ id }) => id);
    if (ids.length === 0) return [];
    const pulses = await db.manager.findBy(PulseRow, { id: In(ids), description: Not(IsNull()) });
    return pulses.map(({ id, description }) => ({
      conversationId: id,
      fact: `About this pulse: ${description}`,
    }));
  };
}
