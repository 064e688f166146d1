import type { AiAction } from '@hereabouts/contracts';
import { Entity, Index } from 'typeorm';
import { EnumColumn, IdColumn, TimeColumn } from '../db/columns';

/** A request that counts against the hourly limit. Nothing of its content is kept. */
@Entity('ai_requests')
@Index('ai_requests_user', ['userId', 'createdAt'])
@Index('ai_requests_createdAt', ['createdAt'])
export class AiRequest {
  @IdColumn({ primary: true }) id!: string;
  @IdColumn({ references: 'users' }) userId!: string;
  @EnumColumn(['catchup', 'draft', 'pollOptions']) kind!: AiAction;
  @TimeColumn() createdAt!: Date;
}

export const aiEntities = [AiRequest];
