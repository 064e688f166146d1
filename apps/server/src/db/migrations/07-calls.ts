import { cascade, ID, TablesMigration, TIME } from './tablesMigration';

export class CallsMigration extends TablesMigration {
  readonly name = 'Calls1799280000007';

  protected readonly tables = {
    calls: `
      id ${ID} NOT NULL PRIMARY KEY,
      conversationId ${ID} NOT NULL,
      callerId ${ID} NOT NULL,
      calleeId ${ID} NOT NULL,
      media ENUM('audio', 'video') NOT NULL,
      state ENUM('ringing', 'connected', 'ended', 'missed', 'declined', 'busy', 'failed') NOT NULL,
      startedAt ${TIME} NOT NULL,
      answeredAt ${TIME} NULL,
      endedAt ${TIME} NULL,
      purgeAt ${TIME} NULL,
      KEY calls_purgeAt (purgeAt),
      ${cascade('Call', 'conversationId', 'conversations')}`,
    call_lines: `
      userId ${ID} NOT NULL PRIMARY KEY,
      callId ${ID} NOT NULL,
      sessionId ${ID} NULL,
      connectionId ${ID} NULL,
      dueAt ${TIME} NOT NULL,
      KEY call_lines_dueAt (dueAt),
      ${cascade('CallLine', 'callId', 'calls')}`,
  };
}
