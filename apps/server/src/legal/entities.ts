import { Entity } from 'typeorm';
import { IdColumn, TimeColumn } from '../db/columns';

/** Finishing the profile accepts the terms of use. An older account is asked once. */
@Entity('terms_acceptances')
export class TermsAcceptance {
  @IdColumn({ primary: true, references: 'users' }) userId!: string;
  @TimeColumn() acceptedAt!: Date;
}
