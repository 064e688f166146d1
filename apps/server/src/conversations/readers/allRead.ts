import { kindPolicies } from '@hereabouts/contracts';
import type { Platform } from '../../service/platform';
import type { Roster } from '../roster';
import { readersOf, readPositions, sharedSeq, type Position } from './positions';

/** Tells each participant when the slowest of the others has read on, and of no reader in between. */
export class AllRead {
  private told = new WeakMap<Roster, Map<string, number>>();

  constructor(private readonly platform: Platform) {
    platform.bus.onGap(() => {
      this.told = new WeakMap();
    });
  }

  /**
   * Gives a function that tells them. Call it after the commit: of two readers on different
   * processes, the later then sees both.
   */
  async prepare(rosters: Roster[]): Promise<() => void> {
    const ofSeveral = rosters.filter(
      ({ conversation }) => !kindPolicies[conversation.kind].hasPeer
    );
    const ids = ofSeveral.map(({ conversation }) => conversation.id);
    const positions = await readPositions(this.platform.db.expressManager, ids);
    return () => {
      for (const roster of ofSeveral)
        this.tell(roster, positions.get(roster.conversation.id) ?? []);
    };
  }

  private tell(roster: Roster, positions: Position[]): void {
    const told = this.told.get(roster) ?? new Map<string, number>();
    this.told.set(roster, told);
    const audiences = new Map<number, string[]>();
    for (const { userId } of positions) {
      const readers = readersOf(userId, roster, positions);
      const seq = Math.min(...readers.map(sharedSeq));
      if (readers.length === 0 || seq <= (told.get(userId) ?? 0)) continue;
      told.set(userId, seq);
      audiences.set(seq, [...(audiences.get(seq) ?? []), userId]);
    }
    const conversationId = roster.conversation.id;
    for (const [seq, userIds] of audiences) {
      this.platform.sockets.send(userIds, { type: 'read.all', conversationId, seq });
    }
  }
}
