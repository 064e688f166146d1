import {
  reportOutcomes,
  reportReasons,
  type ReportOutcome,
  type ReportReason,
  type ReportTarget,
} from '@hereabouts/contracts';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { AsciiColumn, EnumColumn, FlagColumn, IdColumn, TimeColumn } from '../db/columns';

/** No foreign keys: a report outlasts the accounts and conversations that it is about. */
@Entity('reports')
@Index('reports_deleteAt', ['deleteAt'])
@Index('reports_accusedId', ['accusedId'])
@Index('reports_case', ['caseId', 'dismissed', 'reason', 'createdAt', 'reporterId'])
@Index('reports_notice', ['reporterId', 'notice'])
export class Report {
  @IdColumn({ primary: true }) id!: string;
  /** The same for every report of one target. */
  @AsciiColumn(64) caseId!: string;
  @IdColumn() reporterId!: string;
  @IdColumn() accusedId!: string;
  @Column({ type: 'simple-json' }) target!: ReportTarget;
  @EnumColumn([...reportReasons]) reason!: ReportReason;
  @Column({ type: 'varchar', length: 500 }) note!: string;
  /** A `Seen`, as JSON. */
  @Column({ type: 'mediumtext' }) evidence!: string;
  @Column({ type: 'mediumblob', nullable: true }) photo!: Buffer | null;
  /** It is closed, whatever came of it. */
  @FlagColumn() dismissed!: boolean;
  /** What came of it, until the reporter has heard. */
  @EnumColumn([...reportOutcomes], { nullable: true }) notice!: ReportOutcome | null;
  @TimeColumn() createdAt!: Date;
  @TimeColumn() deleteAt!: Date;
}

/** A message's photo, under the same id. Its reports share the copy, which goes with the last. */
@Entity('reported_photos')
@Index('reported_photos_deleteAt', ['deleteAt'])
export class ReportedPhoto {
  @IdColumn({ primary: true }) id!: string;
  @Column({ type: 'mediumblob' }) jpeg!: Buffer;
  @TimeColumn() deleteAt!: Date;
}

/** The open reports of one target, counted ahead so that the queue reads only what it shows. */
@Entity('moderation_cases')
@Index('moderation_cases_queue', ['isUrgent', 'reporterCount', 'openedAt'])
@Index('moderation_cases_openedAt', ['openedAt'])
@Index('moderation_cases_accusedId', ['accusedId'])
export class Case {
  @AsciiColumn(64, { primary: true }) id!: string;
  @IdColumn() accusedId!: string;
  /** The report that stands for the others: the gravest, or one with the commonest reason. */
  @IdColumn() leadReportId!: string;
  @FlagColumn() isUrgent!: boolean;
  @Column({ type: 'int' }) reportCount!: number;
  @Column({ type: 'int' }) reporterCount!: number;
  @TimeColumn() openedAt!: Date;
}

export type Action =
  | { kind: 'remove-message'; conversationId: string; seq: number }
  | { kind: 'end-pulse'; pulseId: string }
  | { kind: 'suspend'; userId: string; removesMessages?: boolean }
  | { kind: 'restore' | 'delete-account'; userId: string };

/** What the operator's command has asked the running server to do. */
@Entity('moderation_orders')
export class QueuedAction {
  @IdColumn({ primary: true }) id!: string;
  @Column({ type: 'simple-json' }) action!: Action;
  /** Null once it has been handled. */
  @TimeColumn({ nullable: true }) dueAt!: Date | null;
  @Column({ type: 'varchar', length: 200, nullable: true }) refusal!: string | null;
}

/** An account's messages in one conversation, which are being removed batch by batch. */
@Entity('moderation_sweeps')
export class Sweep {
  @PrimaryGeneratedColumn({ type: 'int' }) id!: number;
  @IdColumn() conversationId!: string;
  @IdColumn() senderId!: string;
  /** It works backwards, and has come this far. */
  @Column({ type: 'int' }) beforeSeq!: number;
  @TimeColumn() dueAt!: Date;
}

const removals = ['remove-messages', 'remove-photo', 'remove-card', 'end-pulse'] as const;
export type Removal = (typeof removals)[number];

export const suspensionTerms = ['suspend-day', 'suspend-week', 'suspend'] as const;
export type SuspensionTerm = (typeof suspensionTerms)[number];

/** The ways to settle a case. */
export const verdicts = ['dismiss', 'remove-message', ...removals, ...suspensionTerms] as const;
export type Verdict = (typeof verdicts)[number];

/** It holds no message text, since it is kept for longer than the evidence. */
@Entity('moderation_log')
@Index('moderation_log_accusedId', ['accusedId'])
@Index('moderation_log_deleteAt', ['deleteAt'])
export class LogEntry {
  @PrimaryGeneratedColumn({ type: 'int' }) id!: number;
  @AsciiColumn(20) action!: Verdict | Action['kind'] | 'grant' | 'revoke' | 'lapse';
  /** Null for the operator's commands and the server's own doing. */
  @IdColumn({ nullable: true }) actorId!: string | null;
  /** As it was then. */
  @Column({ type: 'varchar', length: 40 }) actorName!: string;
  @IdColumn({ nullable: true }) accusedId!: string | null;
  /** Whom or what it was about, as the reporters saw them. Null if nobody did. */
  @Column({ type: 'varchar', length: 200, nullable: true }) subject!: string | null;
  /** They saw an alias, a withdrawn name, or a pulse, whose creator is hidden. */
  @FlagColumn() isAnonymous!: boolean;
  @EnumColumn([...reportReasons], { nullable: true }) reason!: ReportReason | null;
  @Column({ type: 'int' }) closedReports!: number;
  @Column({ type: 'varchar', length: 500 }) note!: string;
  @TimeColumn() createdAt!: Date;
  @TimeColumn() deleteAt!: Date;
}

@Entity('moderators')
export class Moderator {
  @IdColumn({ primary: true, references: 'users' }) userId!: string;
  /** When they were appointed, or last signed in to the page. */
  @TimeColumn() lastUsedAt!: Date;
  /** When they are to be texted about urgent reports, if they are. */
  @TimeColumn({ nullable: true }) alertAt!: Date | null;
  /** No text goes out before this. */
  @TimeColumn() quietUntil!: Date;
}

/** A browser that is signed in to the page. The app's tokens don't open it, nor its own the API. */
@Entity('moderator_sessions')
export class ModeratorSession {
  @AsciiColumn(64, { primary: true }) tokenHash!: string;
  @IdColumn({ references: 'users' }) userId!: string;
  @TimeColumn() expiresAt!: Date;
}

export const moderationEntities = [
  Report,
  ReportedPhoto,
  Case,
  QueuedAction,
  Sweep,
  LogEntry,
  Moderator,
  ModeratorSession,
];
