import { Column, Entity, Index } from 'typeorm';
import { EnumColumn, IdColumn, TimeColumn } from '../db/columns';
import { APPEARANCE_KINDS, type Appearance } from './appearance';

/** One row per appearance blocked: "already blocked" would tell that two aliases are one person. */
@Entity('blocks')
@Index('blocks_subject', ['blockerId', 'blockedId', 'subjectId'], { unique: true })
export class BlockRow implements Appearance {
  @IdColumn({ primary: true }) id!: string;
  @IdColumn({ references: 'users' }) blockerId!: string;
  @IdColumn({ references: 'users' }) blockedId!: string;
  /** The id by which the blocker knew them. */
  @IdColumn() subjectId!: string;
  @EnumColumn(APPEARANCE_KINDS) kind!: Appearance['kind'];
  @Column({ type: 'varchar', length: 40, nullable: true }) alias!: string | null;
  @TimeColumn() createdAt!: Date;
}

export const blockEntities = [BlockRow];
