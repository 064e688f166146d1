import { Entity } from 'typeorm';
import { IdColumn, TimeColumn } from '../db/columns';

/** Finishing the profile accepts the terms of use. */
@Entity('terms_acceptances')
export class TermsAcceptance {
  @IdColumn({ primary: true, references: 'users' }) userId!: string;
  @TimeColumn() acceptedAt!: Date;
}
