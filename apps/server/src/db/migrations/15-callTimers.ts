import type { MigrationInterface, QueryRunner } from 'typeorm';
import { alterOnce, TIME } from './tablesMigration';

export class CallTimersMigration implements MigrationInterface {
  readonly name = 'CallTimers1799280000015';

  async up(runner: QueryRunner): Promise<void> {
    await alterOnce(
      runner,
      'calls',
      `ADD connectedAt ${TIME} NULL, ADD durationMs BIGINT NULL, ADD lost TINYINT NOT NULL`
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE calls DROP connectedAt, DROP durationMs, DROP lost');
  }
}
