import { cascade, ID, TablesMigration, TIME } from './tablesMigration';

export class AiMigration extends TablesMigration {
  readonly name = 'Ai1799280000004';

  protected readonly tables = {
    ai_requests: `
      id ${ID} NOT NULL PRIMARY KEY,
      userId ${ID} NOT NULL,
      kind ENUM('catchup', 'draft', 'pollOptions') NOT NULL,
      createdAt ${TIME} NOT NULL,
      KEY ai_requests_user (userId, createdAt),
      KEY ai_requests_createdAt (createdAt),
      ${cascade('AiRequest', 'userId', 'users')}`,
  };
}
