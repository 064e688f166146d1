import { kindPolicies, limits } from '@hereabouts/contracts';
import type { Tx } from '../../db/database';
import { found, Refusal } from '../../platform/refusal';
import type { Platform } from '../../service/platform';
import { isInCharge } from '../authority';
import { changeRefusal } from '../edits';
import { MessageRow, PinRow } from '../entities';
import { isOpen } from '../life';
import type { Roster } from '../roster';
import type { Rosters } from '../rosters';
import type { Membership } from '../rows';
import { fanOut, toViewersOf } from '../send/fanOut';
import { loadFacts } from '../view/facts';
import { canSee } from '../view/visibility';
import { pinView } from './readPins';

/** Pinning and unpinning; doing either twice changes nothing. The conversation is locked. */
export class Pins {
  constructor(
    private readonly platform: Platform,
    private readonly rosters: Rosters
  ) {}

  async add(tx: Tx, membership: Membership, seq: number): Promise<void> {
    const { conversationId, userId, personId } = membership;
    const { roster, message } = await this.requirePinnable(tx, membership, seq);
    if (message.deleted ?? message.folded) throw new Refusal('not_found');
    if (await tx.manager.existsBy(PinRow, { conversationId, seq })) return;
    await this.makeRoom(tx, roster, userId);
    const pinnedAt = new Date(this.platform.clock.now());
    const pin: PinRow = { conversationId, seq, userId, personId, pinnedAt };
    await tx.manager.insert(PinRow, pin);

    // The event carries the whole pin, so that a crowd has nothing to fetch.
    const pinner = found(roster.members.get(userId)).person;
    const delivery = fanOut(roster, [
      {
        facts: found((await loadFacts(tx.manager, [message]))[0]),
        actorId: userId,
        toEvent: (view, viewer) => ({
          type: 'pin.added',
          pin: pinView(pin, view, pinner, viewer),
          mine: viewer.userId === userId,
        }),
      },
    ]);
    tx.afterCommit(() => {
      this.platform.sockets.deliver([delivery]);
    });
  }

  async remove(tx: Tx, membership: Membership, seq: number): Promise<void> {
    const { roster, message } = await this.requirePinnable(tx, membership, seq);
    await this.unpin(tx, roster, message);
  }

  /** A host cannot unpin what a block hides from them, so such a pin gives way by itself. */
  private async makeRoom(tx: Tx, roster: Roster, userId: string): Promise<void> {
    const pinned = await tx.manager.query<MessageRow[]>(
      `SELECT m.* FROM pins p JOIN messages m USING (conversationId, seq)
       WHERE p.conversationId = ? ORDER BY p.pinnedAt`,
      [roster.conversation.id]
    );
    if (pinned.length < limits.conversation.pins) return;
    const unseen = pinned.find(message => !canSee(roster.viewer(userId), message));
    if (!unseen) throw new Refusal('pin_limit');
    await this.unpin(tx, roster, unseen);
  }

  private async unpin(tx: Tx, roster: Roster, message: MessageRow): Promise<void> {
    const { conversationId, seq } = message;
    const { affected } = await tx.manager.delete(PinRow, { conversationId, seq });
    if (!affected) return;
    const delivery = toViewersOf(roster, message, { type: 'pin.removed', conversationId, seq });
    tx.afterCommit(() => this.platform.sockets.deliver([delivery]));
  }

  private async requirePinnable(
    { manager }: Tx,
    membership: Membership,
    seq: number
  ): Promise<{ roster: Roster; message: MessageRow }> {
    const { conversationId, userId, kind } = membership;
    if (!kindPolicies[kind].allowsPins || !(await isInCharge(manager, membership)))
      throw new Refusal('forbidden');
    if (!isOpen(membership, this.platform.clock.now())) throw new Refusal('faded');
    const roster = await this.rosters.of(manager, membership);
    const message = found(await manager.findOneBy(MessageRow, { conversationId, seq }));
    const refusal = changeRefusal(roster.viewer(userId), message);
    if (refusal) throw new Refusal(refusal);
    return { roster, message };
  }
}
