import { reportReasons, type ReportReason, type ReportTarget } from '@hereabouts/contracts';
import { Column, Entity, Index } from 'typeorm';
import { EnumColumn, FlagColumn, IdColumn, TimeColumn } from '../db/columns';

/** No foreign keys: a report outlasts the accounts and conversations that it is about. */
@Entity('reports')
@Index('reports_deleteAt', ['deleteAt'])
@Index('reports_accusedId', ['accusedId'])
export class Report {
  @IdColumn({ primary: true }) id!: string;
  @IdColumn() reporterId!: string;
  @IdColumn() accusedId!: string;
  @Column({ type: 'simple-json' }) target!: ReportTarget;
  @EnumColumn([...reportReasons]) reason!: ReportReason;
  @Column({ type: 'varchar', length: 500 }) note!: string;
  /** JSON, of a shape that depends on the target. */
  @Column({ type: 'mediumtext' }) evidence!: string;
  @Column({ type: 'mediumblob', nullable: true }) photo!: Buffer | null;
  @FlagColumn() dismissed!: boolean;
  @TimeColumn() createdAt!: Date;
  @TimeColumn() deleteAt!: Date;
}

export type Action =
  | { kind: 'remove-message'; conversationId: string; seq: number }
  | { kind: 'end-pulse'; pulseId: string }
  | { kind: 'suspend' | 'restore' | 'delete-account'; userId: string };

/** What the operator's command has asked the running server to do. */
@Entity('moderation_orders')
export class QueuedAction {
  @IdColumn({ primary: true }) id!: string;
  @Column({ type: 'simple-json' }) action!: Action;
  /** Null once it has been handled. */
  @TimeColumn({ nullable: true }) dueAt!: Date | null;
  @Column({ type: 'varchar', length: 200, nullable: true }) refusal!: string | null;
}

export const moderationEntities = [Report, QueuedAction];
