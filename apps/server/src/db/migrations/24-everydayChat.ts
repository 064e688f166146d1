import type { QueryRunner } from 'typeorm';
import { alterOnce, cascade, ID, TablesMigration } from './tablesMigration';

export class EverydayChatMigration extends TablesMigration {
  readonly name = 'EverydayChat1799280000024';
  protected readonly tables = {
    earlier_texts: `
      conversationId ${ID} NOT NULL,
      seq INT NOT NULL,
      rev INT NOT NULL,
      text TEXT NOT NULL,
      PRIMARY KEY (conversationId, seq, rev),
      ${cascade('EarlierText', 'conversationId', 'conversations')}`,
  };

  override async up(runner: QueryRunner): Promise<void> {
    await super.up(runner);
    await alterOnce(
      runner,
      'participants',
      `ADD pinned TINYINT NOT NULL DEFAULT 0, ADD archivedSeq INT NULL,
       ADD markedUnread TINYINT NOT NULL DEFAULT 0`
    );
  }

  override async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE participants DROP pinned, DROP archivedSeq, DROP markedUnread');
    await super.down(runner);
  }
}
