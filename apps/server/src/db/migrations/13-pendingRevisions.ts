import { cascade, ID, TablesMigration } from './tablesMigration';

export class PendingRevisionsMigration extends TablesMigration {
  readonly name = 'PendingRevisions1799280000013';

  protected readonly tables = {
    pending_revisions: `
      conversationId ${ID} NOT NULL,
      seq INT NOT NULL,
      rev INT NOT NULL,
      PRIMARY KEY (conversationId, seq),
      ${cascade('PendingRevision', 'conversationId', 'conversations')}`,
  };
}
