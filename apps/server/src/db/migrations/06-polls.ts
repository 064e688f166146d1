import { cascade, ID, TablesMigration, TIME } from './tablesMigration';

export class PollsMigration extends TablesMigration {
  readonly name = 'Polls1799280000006';

  protected readonly tables = {
    polls: `
      id ${ID} NOT NULL PRIMARY KEY,
      conversationId ${ID} NOT NULL,
      seq INT NOT NULL,
      state ENUM('open', 'closed') NOT NULL,
      closesAt ${TIME} NULL,
      version INT NOT NULL,
      counts TEXT NOT NULL,
      voterCount INT NOT NULL,
      resultSeq INT NULL,
      runoffId ${ID} NULL,
      KEY polls_message (conversationId, seq),
      KEY polls_deadline (state, closesAt),
      ${cascade('PollRow', 'conversationId', 'conversations')}`,
    votes: `
      pollId ${ID} NOT NULL,
      userId ${ID} NOT NULL,
      personId ${ID} NOT NULL,
      choice SMALLINT NOT NULL,
      votedAt ${TIME} NOT NULL,
      PRIMARY KEY (pollId, userId),
      KEY votes_personId (pollId, personId),
      ${cascade('VoteRow', 'pollId', 'polls')}`,
  };
}
