import type { PollTally } from '@hereabouts/contracts';
import { Column, Entity, Index } from 'typeorm';
import { EnumColumn, IdColumn, TimeColumn } from '../db/columns';

/** Its words and its creator are on its message. Change it only under the conversation's lock. */
@Entity('polls')
@Index('polls_message', ['conversationId', 'seq'])
@Index('polls_deadline', ['state', 'closesAt'])
export class PollRow {
  @IdColumn({ primary: true }) id!: string;
  @IdColumn({ references: 'conversations' }) conversationId!: string;
  @Column({ type: 'int' }) seq!: number;
  /** What has been announced. `isPollOpen` tells what is true. */
  @EnumColumn(['open', 'closed']) state!: PollTally['state'];
  @TimeColumn({ nullable: true }) closesAt!: Date | null;
  @Column({ type: 'int' }) version!: number;
  @Column({ type: 'simple-json' }) counts!: number[];
  @Column({ type: 'int' }) voterCount!: number;
  /** The conversation's, at the moment of closing. */
  @Column({ type: 'int', nullable: true }) participantCount!: number | null;
  /** Of the system line that told the result. */
  @Column({ type: 'int', nullable: true }) resultSeq!: number | null;
  @IdColumn({ nullable: true }) runoffId!: string | null;
}

@Entity('votes')
@Index('votes_personId', ['pollId', 'personId'])
export class VoteRow {
  @IdColumn({ primary: true, references: 'polls' }) pollId!: string;
  @IdColumn({ primary: true }) userId!: string;
  /**
   * The persona of the account's first vote here. It stays through changes and withdrawals: one
   * persona leaving the list as another joins it would show them to be one person.
   */
  @IdColumn() personId!: string;
  /** A bit for each chosen option, so 0 once withdrawn. */
  @Column({ type: 'smallint' }) choice!: number;
  @TimeColumn() votedAt!: Date;
}

export function packChoice(optionIndexes: number[]): number {
  return optionIndexes.reduce((bits, index) => bits | (1 << index), 0);
}

export function unpackChoice(bits: number): number[] {
  const indexes: number[] = [];
  for (let index = 0; bits >> index; index++) if ((bits >> index) & 1) indexes.push(index);
  return indexes;
}

export const pollEntities = [PollRow, VoteRow];
