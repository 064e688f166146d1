import type { QueryRunner } from 'typeorm';
import { alterOnce, ASCII, cascade, ID, TablesMigration, TIME } from './tablesMigration';

const REASON =
  "ENUM('spam', 'harassment', 'hate', 'sexual', 'danger', 'childSafety', 'underage', 'other')";
const IS_URGENT = "reason IN ('danger', 'underage')";

export class ModeratorsMigration extends TablesMigration {
  readonly name = 'Moderators1799280000022';
  protected readonly tables = {
    moderation_cases: `
      id CHAR(64) ${ASCII} NOT NULL PRIMARY KEY,
      accusedId ${ID} NOT NULL,
      leadReportId ${ID} NOT NULL,
      isUrgent TINYINT NOT NULL,
      reportCount INT NOT NULL,
      reporterCount INT NOT NULL,
      openedAt ${TIME} NOT NULL,
      KEY moderation_cases_queue (isUrgent DESC, reporterCount DESC, openedAt),
      KEY moderation_cases_openedAt (openedAt),
      KEY moderation_cases_accusedId (accusedId)`,
    moderation_sweeps: `
      id INT NOT NULL AUTO_INCREMENT PRIMARY KEY,
      conversationId ${ID} NOT NULL,
      senderId ${ID} NOT NULL,
      beforeSeq INT NOT NULL,
      dueAt ${TIME} NOT NULL`,
    moderation_log: `
      id INT NOT NULL AUTO_INCREMENT PRIMARY KEY,
      action CHAR(20) ${ASCII} NOT NULL,
      actorId ${ID} NULL,
      actorName VARCHAR(40) NOT NULL,
      accusedId ${ID} NULL,
      subject VARCHAR(200) NULL,
      isAnonymous TINYINT NOT NULL,
      reason ${REASON} NULL,
      closedReports INT NOT NULL,
      note VARCHAR(500) NOT NULL,
      createdAt ${TIME} NOT NULL,
      deleteAt ${TIME} NOT NULL,
      KEY moderation_log_accusedId (accusedId),
      KEY moderation_log_deleteAt (deleteAt)`,
    moderators: `
      userId ${ID} NOT NULL PRIMARY KEY,
      lastUsedAt ${TIME} NOT NULL,
      alertAt ${TIME} NULL,
      quietUntil ${TIME} NOT NULL,
      ${cascade('Moderator', 'userId', 'users')}`,
    moderator_sessions: `
      tokenHash CHAR(64) ${ASCII} NOT NULL PRIMARY KEY,
      userId ${ID} NOT NULL,
      expiresAt ${TIME} NOT NULL,
      ${cascade('ModeratorSession', 'userId', 'users')}`,
    terms_acceptances: `
      userId ${ID} NOT NULL PRIMARY KEY,
      acceptedAt ${TIME} NOT NULL,
      ${cascade('TermsAcceptance', 'userId', 'users')}`,
  };

  override async up(runner: QueryRunner): Promise<void> {
    await super.up(runner);
    await alterOnce(runner, 'users', 'ADD needsTerms TINYINT NOT NULL DEFAULT 0');
    await runner.query('UPDATE users SET needsTerms = 1 WHERE displayName IS NOT NULL');
    await alterOnce(
      runner,
      'suspensions',
      `ADD reason ${REASON} NULL, ADD endsAt ${TIME} NULL,
       ADD KEY suspensions_endsAt (endsAt)`
    );
    await alterOnce(
      runner,
      'ended_sessions',
      `ADD suspendedId ${ID} NULL,
       MODIFY reason ENUM('accountDeleted', 'signedOutElsewhere', 'suspended') NOT NULL`
    );
    await alterOnce(
      runner,
      'reports',
      `MODIFY reason ${REASON} NOT NULL, ADD caseId CHAR(64) ${ASCII} NOT NULL,
       ADD notice ENUM('acted', 'dismissed') NULL`
    );
    await runner.query('UPDATE reports SET caseId = SHA2(target, 256)');
    await alterOnce(
      runner,
      'reports',
      `ADD KEY reports_case (caseId, dismissed, reason, createdAt, reporterId),
       ADD KEY reports_notice (reporterId, notice)`
    );
    await runner.query(
      `REPLACE INTO moderation_cases
         (id, accusedId, leadReportId, isUrgent, reportCount, reporterCount, openedAt)
       SELECT caseId, MIN(accusedId), COALESCE(MIN(IF(${IS_URGENT}, id, NULL)), MIN(id)),
         MAX(${IS_URGENT}), COUNT(*), COUNT(DISTINCT reporterId), MIN(createdAt)
       FROM reports WHERE dismissed = 0 GROUP BY caseId`
    );
  }

  override async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'ALTER TABLE reports DROP KEY reports_case, DROP KEY reports_notice, DROP caseId, DROP notice'
    );
    await runner.query('ALTER TABLE ended_sessions DROP suspendedId');
    await runner.query('ALTER TABLE suspensions DROP reason, DROP endsAt');
    await runner.query('ALTER TABLE users DROP needsTerms');
    await super.down(runner);
  }
}
