import { Column, Entity, Index } from 'typeorm';
import { AsciiColumn, IdColumn, TimeColumn } from '../db/columns';

@Entity('sessions')
@Index('sessions_tokenHash', ['tokenHash'], { unique: true })
export class Session {
  @IdColumn({ primary: true }) id!: string;
  @AsciiColumn(64) tokenHash!: string;
  @IdColumn({ references: 'users' }) userId!: string;
  @TimeColumn() createdAt!: Date;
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
export class Suspension {
  @AsciiColumn(64, { primary: true }) phoneKey!: string;
  @IdColumn({ references: 'users' }) userId!: string;
  @TimeColumn() createdAt!: Date;
}

export const authEntities = [Session, SignIn, Suspension];
