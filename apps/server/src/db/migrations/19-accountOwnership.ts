import type { QueryRunner } from 'typeorm';
import { alterOnce, ASCII, cascade, ID, TablesMigration, TIME } from './tablesMigration';

export class AccountOwnershipMigration extends TablesMigration {
  readonly name = 'AccountOwnership1799280000019';
  protected readonly tables = {
    sign_in_notices: `
      recipientId ${ID} NOT NULL,
      id ${ID} NOT NULL,
      deviceName VARCHAR(60) NULL,
      signedInAt ${TIME} NOT NULL,
      PRIMARY KEY (recipientId, id),
      ${cascade('SignInNoticeRow', 'recipientId', 'sessions')}`,
    ended_sessions: `
      id ${ID} NOT NULL PRIMARY KEY,
      tokenHash CHAR(64) ${ASCII} NOT NULL,
      reason ENUM('accountDeleted', 'signedOutElsewhere') NOT NULL,
      forgetAt ${TIME} NOT NULL,
      KEY ended_sessions_tokenHash (tokenHash),
      KEY ended_sessions_forgetAt (forgetAt)`,
  };

  override async up(runner: QueryRunner): Promise<void> {
    await alterOnce(
      runner,
      'sessions',
      `ADD deviceName VARCHAR(60) NULL, ADD lastUsedAt ${TIME} NULL`
    );
    await alterOnce(
      runner,
      'users',
      `ADD lastUsedAt ${TIME} NULL, ADD wrongAnswers INT NOT NULL,
       ADD formerPhone CHAR(20) ${ASCII} NULL, ADD deleteAt ${TIME} NULL,
       ADD KEY users_deleteAt (deleteAt)`
    );
    // Use was not recorded before. Its last trace is a sign-in, or something that was written.
    await runner.query(
      `UPDATE users u LEFT JOIN (
         SELECT userId, MAX(usedAt) AS usedAt FROM (
           SELECT userId, createdAt AS usedAt FROM sessions
           UNION ALL SELECT senderId, MAX(createdAt) FROM messages
             WHERE type IN ('text', 'poll') GROUP BY senderId
         ) traces GROUP BY userId
       ) latest ON latest.userId = u.id
       SET u.lastUsedAt = COALESCE(latest.usedAt, u.createdAt)`
    );
    await alterOnce(runner, 'users', `MODIFY lastUsedAt ${TIME} NOT NULL`);
    await super.up(runner);
  }

  override async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'ALTER TABLE users DROP lastUsedAt, DROP wrongAnswers, DROP formerPhone, DROP deleteAt'
    );
    await runner.query('ALTER TABLE sessions DROP deviceName, DROP lastUsedAt');
    await super.down(runner);
  }
}
