import type { MigrationInterface, QueryRunner } from 'typeorm';
import { alterOnce } from './tablesMigration';

export class ActivityLogMigration implements MigrationInterface {
  readonly name = 'ActivityLog1799280000017';

  async up(runner: QueryRunner): Promise<void> {
    await alterOnce(runner, 'conversations', 'ADD activityLog VARCHAR(500) NULL');
    // A pulse that has messages must not pass for new. Its chart begins with the next one.
    await runner.query(
      `UPDATE conversations SET activityLog = '{"bars":[],"times":[],"writers":[]}'
       WHERE kind = 'pulse' AND activityCount > 0 AND activityLog IS NULL`
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE conversations DROP activityLog');
  }
}
