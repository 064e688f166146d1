import {
  arrivals,
  type Arrival,
  type CardChoices,
  type CardDetails,
  type WaveOpener,
} from '@hereabouts/contracts';
import { Column, Entity, Index } from 'typeorm';
import { EnumColumn, FlagColumn, IdColumn, TimeColumn } from '../db/columns';
import type { MeetIdentity } from './identity';

/** A member who has completed the intro. */
@Entity('meet_members')
export class MeetMember {
  @IdColumn({ primary: true, references: 'users' }) userId!: string;
  @FlagColumn() wavesOn!: boolean;
}

/** An open card: the only row that says where anybody is. Hiding and expiry delete it. */
@Entity('meet_cards')
@Index('meet_cards_userId', ['userId'], { unique: true })
@Index('meet_cards_expiresAt', ['expiresAt'])
@Index('meet_cards_ranking', [
  'cell',
  'listed',
  'intentBits',
  'expiresAt',
  'interestBits',
  'languageBits',
  'shuffle',
])
export class CardRow {
  @IdColumn({ primary: true }) id!: string;
  @IdColumn({ references: 'users' }) userId!: string;
  /** Null shows the member's first name. */
  @Column({ type: 'varchar', length: 40, nullable: true }) alias!: string | null;
  @Column({ type: 'simple-json' }) details!: CardDetails;
  @Column({ type: 'int', default: 0 }) version!: number;
  @Column({ type: 'smallint' }) minutes!: CardChoices['minutes'];
  @Column({ type: 'int', unsigned: true }) cell!: number;
  @FlagColumn() listed!: boolean;
  @TimeColumn() expiresAt!: Date;
  @Column({ type: 'tinyint' }) intentBits!: number;
  @Column({ type: 'int' }) interestBits!: number;
  @Column({ type: 'bigint' }) languageBits!: number;
  /** Breaks ties at random, since an order by account or by age would tell something. */
  @Column({ type: 'int' }) shuffle!: number;
}

/**
 * What a listed card showed before it changed or closed, kept for reports and blocks. It holds no
 * cell. No foreign key: the sweep of expired cards would then lock their accounts out of order.
 */
@Entity('meet_card_copies')
@Index('meet_card_copies_userId', ['userId'])
@Index('meet_card_copies_deleteAt', ['deleteAt'])
export class CardCopy {
  @IdColumn({ primary: true }) cardId!: string;
  @Column({ type: 'int', primary: true }) version!: number;
  @IdColumn() userId!: string;
  @Column({ type: 'varchar', length: 40, nullable: true }) alias!: string | null;
  @Column({ type: 'varchar', length: 40, nullable: true }) displayName!: string | null;
  @Column({ type: 'simple-json' }) details!: CardDetails;
  @TimeColumn() deleteAt!: Date;
}

/**
 * Keeps a card from someone who had blocked another alias of its owner when it was opened. It
 * outlasts the block: a card that appeared on unblocking would link the two aliases.
 */
@Entity('meet_veils')
export class Veil {
  @IdColumn({ primary: true }) viewerId!: string;
  @IdColumn({ primary: true, references: 'meet_cards' }) cardId!: string;
}

@Entity('meet_waves')
@Index('meet_waves_lapsesAt', ['lapsesAt'])
export class WaveRow {
  @IdColumn({ primary: true }) id!: string;
  @IdColumn({ references: 'users' }) senderId!: string;
  @IdColumn({ references: 'users' }) recipientId!: string;
  @Column({ type: 'simple-json' }) sender!: MeetIdentity;
  @Column({ type: 'simple-json' }) recipient!: MeetIdentity;
  @IdColumn({ nullable: true, references: 'conversations' }) pulseId!: string | null;
  @Column({ type: 'varchar', length: 16 }) opener!: WaveOpener;
  /**
   * To its sender the first three are all "pending". The recipient sees only a `shown` one. An
   * `unshown` one was passed on or not wanted, but a wave back still crosses it. A `barred` one
   * leads nowhere.
   */
  @EnumColumn(['shown', 'unshown', 'barred', 'withdrawn', 'accepted'])
  state!: 'shown' | 'unshown' | 'barred' | 'withdrawn' | 'accepted';
  @TimeColumn() lapsesAt!: Date;
}

@Entity('meet_passes')
@Index('meet_passes_endsAt', ['endsAt'])
export class Pass {
  @IdColumn({ primary: true, references: 'users' }) passerId!: string;
  @IdColumn({ primary: true, references: 'users' }) passedId!: string;
  /** Whom the passer knew them as. */
  @IdColumn() knownAs!: string;
  @TimeColumn() endsAt!: Date;
}

/** One person's side of a meet chat, or of the direct chat of two who have kept in touch. */
@Entity('meet_sides')
export class Side {
  @IdColumn({ primary: true, references: 'conversations' }) conversationId!: string;
  @IdColumn({ primary: true, references: 'users' }) userId!: string;
  @Column({ type: 'simple-json', name: 'face' }) identity!: MeetIdentity;
  @FlagColumn() met!: boolean;
  @FlagColumn() agreed!: boolean;
  /** The direct chat, once both have agreed. */
  @IdColumn({ nullable: true }) directId!: string | null;
}

@Entity('meet_plans')
@Index('meet_plans_deleteAt', ['deleteAt'])
export class PlanRow {
  @IdColumn({ primary: true, references: 'conversations' }) conversationId!: string;
  /** New with each proposal. */
  @IdColumn() id!: string;
  @IdColumn() proposerId!: string;
  @Column({ type: 'varchar', length: 80 }) place!: string;
  @TimeColumn() at!: Date;
  @FlagColumn() confirmed!: boolean;
  @EnumColumn([...arrivals], { nullable: true }) proposerArrival!: Arrival | null;
  @EnumColumn([...arrivals], { nullable: true }) inviteeArrival!: Arrival | null;
  @TimeColumn() deleteAt!: Date;
}

export const meetEntities = [MeetMember, CardRow, CardCopy, Veil, WaveRow, Pass, Side, PlanRow];
