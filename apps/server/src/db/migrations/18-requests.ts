import type { QueryRunner } from 'typeorm';
import { alterOnce, cascade, ID, TablesMigration, TIME } from './tablesMigration';

/** Conversations that exist already count as accepted. */
export class RequestsMigration extends TablesMigration {
  readonly name = 'Requests1799280000018';
  protected readonly tables = {
    group_invitations: `
      conversationId ${ID} NOT NULL,
      userId ${ID} NOT NULL,
      invitedBy ${ID} NOT NULL,
      lapsesAt ${TIME} NOT NULL,
      PRIMARY KEY (conversationId, userId),
      KEY group_invitations_lapsesAt (lapsesAt),
      ${cascade('GroupInvitationRow', 'conversationId', 'conversations')},
      ${cascade('GroupInvitationRow', 'userId', 'users')}`,
  };

  override async up(runner: QueryRunner): Promise<void> {
    await super.up(runner);
    await alterOnce(runner, 'participants', `ADD requestFrom ${ID} NULL`);
  }

  override async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE participants DROP requestFrom');
    await super.down(runner);
  }
}
