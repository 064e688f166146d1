import type { QueryRunner } from 'typeorm';
import { alterOnce, cascade, ID, TablesMigration, TIME } from './tablesMigration';

export class GoodToKnowMigration extends TablesMigration {
  readonly name = 'GoodToKnow1799280000014';

  protected readonly tables = {
    pins: `
      conversationId ${ID} NOT NULL,
      seq INT NOT NULL,
      userId ${ID} NOT NULL,
      personId ${ID} NOT NULL,
      pinnedAt ${TIME} NOT NULL,
      PRIMARY KEY (conversationId, seq),
      ${cascade('PinRow', 'conversationId', 'conversations')}`,
    tips: `
      conversationId ${ID} NOT NULL,
      seq INT NOT NULL,
      makerId ${ID} NOT NULL,
      confirmations INT NOT NULL,
      doubterId ${ID} NULL,
      fadesAt ${TIME} NOT NULL,
      ended TINYINT NOT NULL,
      version INT NOT NULL,
      announceAt ${TIME} NULL,
      PRIMARY KEY (conversationId, seq),
      KEY tips_maker (makerId, fadesAt),
      KEY tips_announceAt (announceAt),
      ${cascade('TipRow', 'conversationId', 'conversations')}`,
    tip_answers: `
      conversationId ${ID} NOT NULL,
      seq INT NOT NULL,
      userId ${ID} NOT NULL,
      stillTrue TINYINT NOT NULL,
      answeredAt ${TIME} NOT NULL,
      addedTimeAt ${TIME} NULL,
      PRIMARY KEY (conversationId, seq, userId),
      ${cascade('TipAnswer', 'conversationId', 'conversations')}`,
  };

  override async up(runner: QueryRunner): Promise<void> {
    await super.up(runner);
    await alterOnce(
      runner,
      'personas',
      `ADD host TINYINT NOT NULL DEFAULT 0, ADD number INT NULL,
       ADD readsAs VARCHAR(191) NULL, ADD KEY personas_readsAs (conversationId, readsAs),
       ADD KEY personas_host (host, conversationId)`
    );
  }

  override async down(runner: QueryRunner): Promise<void> {
    // The foreign key's own index gave way to `personas_readsAs`, and has to come back.
    await runner.query('ALTER TABLE personas DROP FOREIGN KEY fk_Persona_conversationId');
    await runner.query(
      `ALTER TABLE personas DROP KEY personas_readsAs, DROP KEY personas_host,
       DROP host, DROP number, DROP readsAs,
       ADD ${cascade('Persona', 'conversationId', 'conversations')}`
    );
    await super.down(runner);
  }
}
