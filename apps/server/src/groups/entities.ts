import { Entity, Index } from 'typeorm';
import { IdColumn, TimeColumn } from '../db/columns';

/** Asks someone who left a group to come back. */
@Entity('group_invitations')
@Index('group_invitations_lapsesAt', ['lapsesAt'])
export class GroupInvitationRow {
  @IdColumn({ primary: true, references: 'conversations' }) conversationId!: string;
  @IdColumn({ primary: true, references: 'users' }) userId!: string;
  @IdColumn() invitedBy!: string;
  @TimeColumn() lapsesAt!: Date;
}

export const groupEntities = [GroupInvitationRow];
