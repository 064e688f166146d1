import type { MigrationInterface, QueryRunner } from 'typeorm';
import { alterOnce } from './tablesMigration';

export class PollTurnoutMigration implements MigrationInterface {
  readonly name = 'PollTurnout1799280000011';

  async up(runner: QueryRunner): Promise<void> {
    await alterOnce(runner, 'polls', 'ADD participantCount INT NULL');
    // Polls that have closed already keep the number that they show today.
    await runner.query(
      `UPDATE polls p JOIN conversations c ON c.id = p.conversationId
       SET p.participantCount = c.participantCount WHERE p.state = 'closed'`
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE polls DROP participantCount');
  }
}
