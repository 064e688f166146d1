import { Entity, Index } from 'typeorm';
import { AsciiColumn, IdColumn, TimeColumn } from '../db/columns';

@Entity('sessions')
@Index('sessions_tokenHash', ['tokenHash'], { unique: true })
export class Session {
  @IdColumn({ primary: true }) id!: string;
  @AsciiColumn(64) tokenHash!: string;
  @IdColumn({ references: 'users' }) userId!: string;
  @TimeColumn() createdAt!: Date;
}

export const authEntities = [Session];
