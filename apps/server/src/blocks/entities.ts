import { Column, Entity, Index } from 'typeorm';
import { EnumColumn, IdColumn, TimeColumn } from '../db/columns';
import { GUISE_KINDS, type Guise } from './guise';

/** One row per guise blocked: "already blocked" would tell that two aliases are one person. */
@Entity('blocks')
@Index('blocks_subject', ['blockerId', 'blockedId', 'subjectId'], { unique: true })
export class BlockRow implements Guise {
  @IdColumn({ primary: true }) id!: string;
  @IdColumn({ references: 'users' }) blockerId!: string;
  @IdColumn({ references: 'users' }) blockedId!: string;
  /** The id by which the blocker knew them. */
  @IdColumn() subjectId!: string;
  @EnumColumn(GUISE_KINDS) kind!: Guise['kind'];
  @Column({ type: 'varchar', length: 40, nullable: true }) alias!: string | null;
  @TimeColumn() createdAt!: Date;
}

export const blockEntities = [BlockRow];
