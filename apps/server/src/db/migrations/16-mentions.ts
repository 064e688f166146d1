import type { QueryRunner } from 'typeorm';
import { alterOnce, ID, TablesMigration } from './tablesMigration';

export class MentionsMigration extends TablesMigration {
  readonly name = 'Mentions1799280000016';

  protected readonly tables = {
    mentions: `
      conversationId ${ID} NOT NULL,
      userId ${ID} NOT NULL,
      seq INT NOT NULL,
      personId ${ID} NOT NULL,
      PRIMARY KEY (conversationId, userId, seq, personId)`,
  };

  override async up(runner: QueryRunner): Promise<void> {
    // Dropping it is the last step.
    if (!(await runner.hasColumn('participants', 'muted'))) return;
    await super.up(runner);
    await runner.query(
      `REPLACE INTO mentions (conversationId, userId, seq, personId)
       SELECT m.conversationId, quoted.senderId, m.seq, quoted.personId FROM messages m
       JOIN messages quoted ON quoted.conversationId = m.conversationId AND quoted.seq = m.replyToSeq
       JOIN participants p ON p.conversationId = m.conversationId AND p.userId = quoted.senderId
       WHERE m.seq > p.lastReadSeq AND quoted.type IN ('text', 'poll')`
    );
    await alterOnce(runner, 'participants', "ADD alerts ENUM('all', 'mentions', 'none') NULL");
    await runner.query("UPDATE participants SET alerts = 'none' WHERE muted");
    await alterOnce(runner, 'participants', 'DROP muted');
  }

  override async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE participants ADD muted TINYINT NOT NULL AFTER listed');
    await runner.query("UPDATE participants SET muted = 1 WHERE alerts = 'none'");
    await runner.query('ALTER TABLE participants DROP alerts');
    await super.down(runner);
  }
}
