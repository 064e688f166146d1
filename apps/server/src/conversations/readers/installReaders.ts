import { kindPolicies, readerEndpoints } from '@hereabouts/contracts';
import { Refusal } from '../../platform/refusal';
import type { Platform } from '../../service/platform';
import type { Conversations } from '../conversations';
import { MessageRow } from '../entities';
import { readersOf, readPositions, sharedSeq } from './positions';

export function installReaders({ http, db }: Platform, engine: Conversations): void {
  http.route(readerEndpoints.list, async ({ userId, params: { id, seq } }) => {
    const membership = await engine.membershipOf(userId, id);
    if (!kindPolicies[membership.kind].namesReaders) throw new Refusal('forbidden');
    const mine = { conversationId: id, seq, senderId: userId };
    if (seq <= membership.afterSeq || !(await db.manager.existsBy(MessageRow, mine)))
      throw new Refusal('not_found');

    const roster = await engine.rosters.of(db.manager, membership);
    const positions = (await readPositions(db.manager, [id])).get(id) ?? [];
    const items = readersOf(userId, roster, positions).flatMap(position => {
      const person = roster.members.get(position.userId)?.person;
      if (!person || position.afterSeq >= seq) return [];
      return { ...person, hasRead: sharedSeq(position) >= seq };
    });
    return { items: items.sort((a, b) => a.name.localeCompare(b.name)), nextCursor: null };
  });
}
