import type { MigrationInterface, QueryRunner } from 'typeorm';
import { AiMigration } from './04-ai';

/** Moves the last hour's AI requests into the table that counts every other allowance. */
export class AiQuotaMigration implements MigrationInterface {
  readonly name = 'AiQuota1799280000010';

  async up(runner: QueryRunner): Promise<void> {
    // The table is gone already if an earlier run was interrupted at its very end.
    if (!(await runner.hasTable('ai_requests'))) return;
    await runner.query(
      `REPLACE INTO quotas (name, subject, uses, emptyAt)
       SELECT 'ai', userId, JSON_OBJECTAGG(epochMs, amount), MAX(lapsesAt)
       FROM (
         SELECT userId, lapsesAt, COUNT(*) AS amount,
           CAST(TIMESTAMPDIFF(MICROSECOND, '1970-01-01', lapsesAt) DIV 1000 AS CHAR) AS epochMs
         FROM (SELECT userId, createdAt + INTERVAL 1 HOUR AS lapsesAt FROM ai_requests) requests
         GROUP BY userId, lapsesAt
       ) lapses
       GROUP BY userId`
    );
    await runner.query('DROP TABLE ai_requests');
  }

  down(runner: QueryRunner): Promise<void> {
    return new AiMigration().up(runner);
  }
}
