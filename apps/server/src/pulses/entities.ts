import type { Pulse } from '@hereabouts/contracts';
import { Column, Entity, Index } from 'typeorm';
import { IdColumn } from '../db/columns';

/** What only a pulse has. Its title, deadlines and head count are on its conversation. */
@Entity('pulses')
@Index('pulses_cell', ['cell'])
@Index('pulses_clientId', ['creatorId', 'clientId'], { unique: true })
export class PulseRow {
  @IdColumn({ primary: true, references: 'conversations' }) id!: string;
  @IdColumn({ references: 'users' }) creatorId!: string;
  @IdColumn({ nullable: true }) clientId!: string | null;
  @Column({ type: 'varchar', length: 280, nullable: true }) description!: string | null;
  @Column({ type: 'decimal', precision: 6, scale: 4 }) lat!: number;
  @Column({ type: 'decimal', precision: 7, scale: 4 }) lng!: number;
  @Column({ type: 'smallint' }) radiusM!: Pulse['radiusM'];
  @Column({ type: 'tinyint' }) lifetimeH!: Pulse['lifetimeH'];
  /** See `cellOf`. */
  @Column({ type: 'int' }) cell!: number;
}

export const pulseEntities = [PulseRow];
