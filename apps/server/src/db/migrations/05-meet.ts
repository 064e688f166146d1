import { cascade, ID, TablesMigration, TIME } from './tablesMigration';

export class MeetMigration extends TablesMigration {
  readonly name = 'Meet1799280000005';

  protected readonly tables = {
    meet_members: `
      userId ${ID} NOT NULL PRIMARY KEY,
      wavesOn TINYINT NOT NULL,
      ${cascade('MeetMember', 'userId', 'users')}`,
    meet_cards: `
      id ${ID} NOT NULL PRIMARY KEY,
      userId ${ID} NOT NULL,
      alias VARCHAR(40) NULL,
      details TEXT NOT NULL,
      minutes SMALLINT NOT NULL,
      cell INT UNSIGNED NOT NULL,
      listed TINYINT NOT NULL,
      expiresAt ${TIME} NOT NULL,
      intentBits TINYINT NOT NULL,
      interestBits INT NOT NULL,
      languageBits BIGINT NOT NULL,
      shuffle INT NOT NULL,
      UNIQUE KEY meet_cards_userId (userId),
      KEY meet_cards_expiresAt (expiresAt),
      KEY meet_cards_ranking
        (cell, listed, intentBits, expiresAt, interestBits, languageBits, shuffle),
      ${cascade('CardRow', 'userId', 'users')}`,
    meet_veils: `
      viewerId ${ID} NOT NULL,
      cardId ${ID} NOT NULL,
      PRIMARY KEY (viewerId, cardId),
      ${cascade('Veil', 'cardId', 'meet_cards')}`,
    meet_waves: `
      id ${ID} NOT NULL PRIMARY KEY,
      senderId ${ID} NOT NULL,
      recipientId ${ID} NOT NULL,
      sender TEXT NOT NULL,
      recipient TEXT NOT NULL,
      pulseId ${ID} NULL,
      opener VARCHAR(16) NOT NULL,
      state ENUM('shown', 'unshown', 'barred', 'withdrawn', 'accepted') NOT NULL,
      lapsesAt ${TIME} NOT NULL,
      KEY meet_waves_lapsesAt (lapsesAt),
      ${cascade('WaveRow', 'senderId', 'users')},
      ${cascade('WaveRow', 'recipientId', 'users')},
      ${cascade('WaveRow', 'pulseId', 'conversations')}`,
    meet_passes: `
      passerId ${ID} NOT NULL,
      passedId ${ID} NOT NULL,
      knownAs ${ID} NOT NULL,
      endsAt ${TIME} NOT NULL,
      PRIMARY KEY (passerId, passedId),
      KEY meet_passes_endsAt (endsAt),
      ${cascade('Pass', 'passerId', 'users')},
      ${cascade('Pass', 'passedId', 'users')}`,
    meet_sides: `
      conversationId ${ID} NOT NULL,
      userId ${ID} NOT NULL,
      face TEXT NOT NULL,
      plan TEXT NULL,
      agreed TINYINT NOT NULL,
      directId ${ID} NULL,
      PRIMARY KEY (conversationId, userId),
      ${cascade('Side', 'conversationId', 'conversations')},
      ${cascade('Side', 'userId', 'users')}`,
  };
}
