import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ActivityLogMigration implements MigrationInterface {
  readonly name = 'ActivityLog1799280000017';

  async up(runner: QueryRunner): Promise<void> {
    // The column is there already if an earlier run was interrupted.
    if (!(await runner.hasColumn('conversations', 'activityLog'))) {
      await runner.query('ALTER TABLE conversations ADD activityLog VARCHAR(500) NULL');
    }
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
