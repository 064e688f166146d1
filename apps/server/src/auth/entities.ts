import {
  reportReasons,
  sessionEndSchema,
  type ReportReason,
  type SessionEnd,
} from '@hereabouts/contracts';
import { Column, Entity, Index } from 'typeorm';
import { AsciiColumn, EnumColumn, IdColumn, TimeColumn } from '../db/columns';

@Entity('sessions')
@Index('sessions_tokenHash', ['tokenHash'], { unique: true })
export class Session {
  @IdColumn({ primary: true }) id!: string;
  @AsciiColumn(64) tokenHash!: string;
  @IdColumn({ references: 'users' }) userId!: string;
  @Column({ type: 'varchar', length: 60, nullable: true }) deviceName!: string | null;
  @TimeColumn() createdAt!: Date;
  /** Null if it is older than this column, and has not been used since. */
  @TimeColumn({ nullable: true }) lastUsedAt!: Date | null;
}

/** Lets a device that was away, or whose answer was lost, learn why its token no longer works. */
@Entity('ended_sessions')
@Index('ended_sessions_tokenHash', ['tokenHash'])
@Index('ended_sessions_forgetAt', ['forgetAt'])
export class EndedSession {
  @IdColumn({ primary: true }) id!: string;
  @AsciiColumn(64) tokenHash!: string;
  /** Set only by a suspension, whose terms the device is told. */
  @IdColumn({ nullable: true }) suspendedId!: string | null;
  @EnumColumn(sessionEndSchema.options) reason!: SessionEnd;
  @TimeColumn() forgetAt!: Date;
}

/** Tells one device of another's sign-in. It outlasts that session, so an intruder cannot erase it. */
@Entity('sign_in_notices')
export class SignInNoticeRow {
  @IdColumn({ primary: true, references: 'sessions' }) recipientId!: string;
  /** The new session's. */
  @IdColumn({ primary: true }) id!: string;
  @Column({ type: 'varchar', length: 60, nullable: true }) deviceName!: string | null;
  @TimeColumn() signedInAt!: Date;
}

/** A number's attempt to sign in. It is known by a keyed hash, since it may never finish. */
@Entity('sign_ins')
@Index('sign_ins_forgetAt', ['forgetAt'])
export class SignIn {
  @AsciiColumn(64, { primary: true }) phoneKey!: string;
  @AsciiColumn(64, { nullable: true }) codeHash!: string | null;
  @TimeColumn({ nullable: true }) sentAt!: Date | null;
  @Column({ type: 'int' }) wrongTries!: number;
  @TimeColumn({ nullable: true }) lockedUntil!: Date | null;
  @TimeColumn() forgetAt!: Date;
}

/** Bars a number rather than an account, so that deleting the account doesn't lift it. */
@Entity('suspensions')
@Index('suspensions_endsAt', ['endsAt'])
export class Suspension {
  @AsciiColumn(64, { primary: true }) phoneKey!: string;
  @IdColumn({ references: 'users' }) userId!: string;
  @EnumColumn([...reportReasons], { nullable: true }) reason!: ReportReason | null;
  @TimeColumn() createdAt!: Date;
  /** Null if it is for good. */
  @TimeColumn({ nullable: true }) endsAt!: Date | null;
}

export const authEntities = [Session, EndedSession, SignInNoticeRow, SignIn, Suspension];
