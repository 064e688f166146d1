import { Column, Entity, Index } from 'typeorm';
import { FlagColumn, IdColumn, TimeColumn } from '../db/columns';

/** It changes only under its conversation's lock. */
@Entity('tips')
@Index('tips_maker', ['makerId', 'fadesAt'])
@Index('tips_announceAt', ['announceAt'])
export class TipRow {
  @IdColumn({ primary: true, references: 'conversations' }) conversationId!: string;
  @Column({ type: 'int', primary: true }) seq!: number;
  /** Who made the message a tip. It counts towards their limit. */
  @IdColumn() makerId!: string;
  @Column({ type: 'int' }) confirmations!: number;
  /** Who has said "Not any more" since the last confirmation. A second account ends the tip. */
  @IdColumn({ nullable: true }) doubterId!: string | null;
  /** It is live before this moment. Ending it sets this too. */
  @TimeColumn() fadesAt!: Date;
  /** A tip that faded can be made again. One that was ended cannot. */
  @FlagColumn() ended!: boolean;
  @Column({ type: 'int' }) version!: number;
  /** When a crowd is due to hear of its changes. */
  @TimeColumn({ nullable: true }) announceAt!: Date | null;
}

@Entity('tip_answers')
export class TipAnswer {
  @IdColumn({ primary: true, references: 'conversations' }) conversationId!: string;
  @Column({ type: 'int', primary: true }) seq!: number;
  @IdColumn({ primary: true }) userId!: string;
  @FlagColumn() stillTrue!: boolean;
  @TimeColumn() answeredAt!: Date;
  /** When this account last renewed the tip. Changing one's mind twice must not do so again. */
  @TimeColumn({ nullable: true }) addedTimeAt!: Date | null;
}

export const tipEntities = [TipRow, TipAnswer];
