import { ID, TablesMigration, TIME } from './tablesMigration';

export class ModerationMigration extends TablesMigration {
  readonly name = 'Moderation1799280000008';

  protected readonly tables = {
    reports: `
      id ${ID} NOT NULL PRIMARY KEY,
      reporterId ${ID} NOT NULL,
      accusedId ${ID} NOT NULL,
      target TEXT NOT NULL,
      reason ENUM('spam', 'harassment', 'hate', 'sexual', 'danger', 'underage', 'other') NOT NULL,
      note VARCHAR(500) NOT NULL,
      evidence MEDIUMTEXT NOT NULL,
      photo MEDIUMBLOB NULL,
      dismissed TINYINT NOT NULL,
      createdAt ${TIME} NOT NULL,
      deleteAt ${TIME} NOT NULL,
      KEY reports_deleteAt (deleteAt),
      KEY reports_accusedId (accusedId)`,
    moderation_orders: `
      id ${ID} NOT NULL PRIMARY KEY,
      action TEXT NOT NULL,
      dueAt ${TIME} NULL,
      refusal VARCHAR(200) NULL`,
  };
}
