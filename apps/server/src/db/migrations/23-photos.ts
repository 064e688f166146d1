import type { QueryRunner } from 'typeorm';
import { alterOnce, ID, TablesMigration, TIME } from './tablesMigration';

export class PhotosMigration extends TablesMigration {
  readonly name = 'Photos1799280000023';
  protected readonly tables = {
    photos: `
      id ${ID} NOT NULL PRIMARY KEY,
      userId ${ID} NOT NULL,
      conversationId ${ID} NULL,
      seq INT NULL,
      width INT NOT NULL,
      height INT NOT NULL,
      thumbHash VARCHAR(40) NOT NULL,
      deleteAt ${TIME} NULL,
      KEY photos_message (conversationId, seq),
      KEY photos_userId (userId),
      KEY photos_deleteAt (deleteAt)`,
    reported_photos: `
      id ${ID} NOT NULL PRIMARY KEY,
      jpeg MEDIUMBLOB NOT NULL,
      deleteAt ${TIME} NOT NULL,
      KEY reported_photos_deleteAt (deleteAt)`,
  };

  override async up(runner: QueryRunner): Promise<void> {
    await super.up(runner);
    await alterOnce(runner, 'conversations', 'ADD photosOff TINYINT NOT NULL DEFAULT 0');
  }

  override async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE conversations DROP photosOff');
    await super.down(runner);
  }
}
