import { In, IsNull, type FindOptionsWhere } from 'typeorm';
import { Suspension } from '../auth/entities';
import { isSameAppearance } from '../blocks/appearance';
import type { BlockRow } from '../blocks/entities';
import type { Tx } from '../db/database';
import { Contact, type User } from '../people/entities';
import { lockMembers } from '../people/locks';
import { Refusal } from '../platform/refusal';
import type { Platform } from '../service/platform';
import type { Cards } from './cards/cards';
import { CardCopy, MeetMember, Pass, Veil, WaveRow } from './entities';
import { showsOwnName } from './identity';
import { introduce } from './intro';
import { tell } from './tell';
import { pendingWaves } from './waves/pending';

/** What a change of mind does, at once, to a member's open card and pending waves. */
export class Consent {
  constructor(
    private readonly platform: Platform,
    private readonly cards: Cards
  ) {}

  async setWaves(tx: Tx, userId: string, wavesOn: boolean, adult?: boolean): Promise<void> {
    await lockMembers(tx, [userId]);
    await introduce(tx, userId, adult);
    await tx.manager.update(MeetMember, { userId }, { wavesOn });
    if (!wavesOn) await this.stopWaves(tx, userId);
    tell(tx, this.platform, [userId]);
  }

  async withdrawWave(tx: Tx, senderId: string, id: string): Promise<void> {
    await lockMembers(tx, [senderId]);
    if (await tx.manager.existsBy(WaveRow, { id, senderId, state: 'accepted' })) {
      throw new Refusal('wave_accepted');
    }
    await this.restate(tx, await this.pending(tx, { id, senderId }), 'withdrawn');
  }

  async accountChanged(tx: Tx, before: User, after: User): Promise<void> {
    const userId = after.id;
    if (before.displayName !== after.displayName) await this.cards.ownerRenamed(tx, before);
    if (!after.locationSharing) {
      await this.cards.close(tx, userId);
      // Waves in pulses need no location. A suspension, which switches sharing off, ends them too.
      const suspended = await tx.manager.existsBy(Suspension, { userId });
      await this.stopWaves(tx, userId, suspended ? {} : { pulseId: IsNull() });
    }
    if (before.pulseVisibility !== after.pulseVisibility) {
      // The same card under another name would tell everyone nearby whose the alias is.
      await this.cards.close(tx, userId);
      const sent = await this.pending(tx, { senderId: userId });
      const named = sent.filter(({ sender }) => showsOwnName(sender));
      await this.restate(tx, named, 'withdrawn');
    }
    if (before.messagePolicy === 'everyone' && after.messagePolicy === 'contacts') {
      await this.cards.unlist(tx, userId);
      await this.restate(tx, await this.fromStrangers(tx, userId), 'unshown');
    }
  }

  async blocked(tx: Tx, block: BlockRow): Promise<void> {
    const { blockerId, blockedId } = block;
    const sent = await this.pending(tx, { senderId: blockerId, recipientId: blockedId });
    const received = await this.pending(tx, { senderId: blockedId, recipientId: blockerId });
    // A wave under another identity stays in view, or its going would show whose it is.
    const known = received.filter(({ sender }) =>
      showsOwnName(sender) ? showsOwnName(block) : isSameAppearance(sender, block)
    );
    await this.restate(tx, [...sent, ...known], 'barred');
  }

  async accountDeleted(tx: Tx, userId: string): Promise<void> {
    const { manager } = tx;
    await this.cards.close(tx, userId);
    await this.stopWaves(tx, userId);
    await manager.delete(CardCopy, { userId });
    await manager.delete(WaveRow, [{ senderId: userId }, { recipientId: userId }]);
    await manager.delete(Pass, [{ passerId: userId }, { passedId: userId }]);
    await manager.delete(Veil, { viewerId: userId });
    await manager.delete(MeetMember, { userId });
  }

  private pending({ manager }: Tx, where: FindOptionsWhere<WaveRow>): Promise<WaveRow[]> {
    return pendingWaves(manager, where, this.platform.clock.now());
  }

  private async fromStrangers(tx: Tx, userId: string): Promise<WaveRow[]> {
    const received = await this.pending(tx, { recipientId: userId, state: 'shown' });
    const contacts = await tx.manager.findBy(Contact, {
      ownerId: userId,
      contactUserId: In(received.map(wave => wave.senderId)),
    });
    const known = new Set(contacts.map(contact => contact.contactUserId));
    return received.filter(
      ({ sender, senderId }) => !(known.has(senderId) && showsOwnName(sender))
    );
  }

  private async stopWaves(tx: Tx, userId: string, only?: FindOptionsWhere<WaveRow>): Promise<void> {
    const sent = await this.pending(tx, { ...only, senderId: userId });
    const received = await this.pending(tx, { ...only, recipientId: userId, state: 'shown' });
    await this.restate(tx, sent, 'withdrawn');
    await this.restate(tx, received, 'unshown');
  }

  /** Takes pending waves out of their recipients' view. Senders hear only of their own doing. */
  private async restate(tx: Tx, waves: WaveRow[], state: WaveRow['state']): Promise<void> {
    if (waves.length === 0) return;
    await tx.manager.update(WaveRow, { id: In(waves.map(wave => wave.id)) }, { state });
    const recipients = waves.filter(wave => wave.state === 'shown').map(wave => wave.recipientId);
    const senders = state === 'withdrawn' ? waves.map(wave => wave.senderId) : [];
    tell(tx, this.platform, [...recipients, ...senders]);
  }
}
