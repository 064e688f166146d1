import type { CallMedia, CallOutcome } from '@hereabouts/contracts';
import { Column, Entity, Index } from 'typeorm';
import { EnumColumn, FlagColumn, IdColumn, TimeColumn } from '../db/columns';

/** Whatever changes a call locks its conversation first. */
@Entity('calls')
@Index('calls_purgeAt', ['purgeAt'])
export class Call {
  @IdColumn({ primary: true }) id!: string;
  @IdColumn({ references: 'conversations' }) conversationId!: string;
  @IdColumn() callerId!: string;
  @IdColumn() calleeId!: string;
  @EnumColumn(['audio', 'video']) media!: CallMedia;
  @EnumColumn(['ringing', 'connected', 'ended', 'missed', 'declined', 'busy', 'failed'])
  state!: 'ringing' | 'connected' | CallOutcome;
  @TimeColumn() startedAt!: Date;
  @TimeColumn({ nullable: true }) answeredAt!: Date | null;
  /** When sound began to pass, if a device has said. */
  @TimeColumn({ nullable: true }) connectedAt!: Date | null;
  /** Its length, once that has stopped growing: no sound passes, or it is over. */
  @Column({ type: 'bigint', nullable: true }) durationMs!: number | null;
  @TimeColumn({ nullable: true }) endedAt!: Date | null;
  @FlagColumn() lost!: boolean;
  /** The row outlasts the call only to tell a returning device how it ended. */
  @TimeColumn({ nullable: true }) purgeAt!: Date | null;
}

/** One member's side of a call that is ringing or connected. Having one is being busy. */
@Entity('call_lines')
@Index('call_lines_dueAt', ['dueAt'])
export class CallLine {
  @IdColumn({ primary: true }) userId!: string;
  @IdColumn({ references: 'calls' }) callId!: string;
  /** The device that is in the call. Null for a callee who has not answered. */
  @IdColumn({ nullable: true }) sessionId!: string | null;
  /** That device's socket. Null once it has closed. */
  @IdColumn({ nullable: true }) connectionId!: string | null;
  /** When the call ends, unless the process that holds the socket puts this off. */
  @TimeColumn() dueAt!: Date;
}

export const callEntities = [Call, CallLine];
