import { ASCII, cascade, ID, TablesMigration, TIME } from './tablesMigration';

export class AccountsMigration extends TablesMigration {
  readonly name = 'Accounts1799280000001';

  protected readonly tables = {
    users: `
      id ${ID} NOT NULL PRIMARY KEY,
      phone CHAR(20) ${ASCII} NULL,
      phoneHash CHAR(64) ${ASCII} NULL,
      displayName VARCHAR(40) NULL,
      avatarId ${ID} NULL,
      pulseAlias VARCHAR(40) NOT NULL,
      pulseVisibility ENUM('named', 'alias') NOT NULL,
      messagePolicy ENUM('everyone', 'contacts') NOT NULL,
      locationSharing TINYINT NOT NULL,
      aiEnabled TINYINT NOT NULL,
      aiDrafts TINYINT NOT NULL,
      aiCatchUp TINYINT NOT NULL,
      aiPollOptions TINYINT NOT NULL,
      createdAt ${TIME} NOT NULL,
      deletedAt ${TIME} NULL,
      UNIQUE KEY users_phoneHash (phoneHash)`,
    avatars: `
      id ${ID} NOT NULL PRIMARY KEY,
      userId ${ID} NOT NULL,
      jpeg MEDIUMBLOB NOT NULL,
      ${cascade('Avatar', 'userId', 'users')}`,
    name_words: `
      word VARCHAR(24) NOT NULL,
      userId ${ID} NOT NULL,
      allWords VARCHAR(1000) NOT NULL,
      PRIMARY KEY (word, userId),
      ${cascade('NameWord', 'userId', 'users')}`,
    sessions: `
      id ${ID} NOT NULL PRIMARY KEY,
      tokenHash CHAR(64) ${ASCII} NOT NULL,
      userId ${ID} NOT NULL,
      createdAt ${TIME} NOT NULL,
      UNIQUE KEY sessions_tokenHash (tokenHash),
      ${cascade('Session', 'userId', 'users')}`,
    sign_ins: `
      phoneKey CHAR(64) ${ASCII} NOT NULL PRIMARY KEY,
      codeHash CHAR(64) ${ASCII} NULL,
      sentAt ${TIME} NULL,
      wrongTries INT NOT NULL,
      lockedUntil ${TIME} NULL,
      forgetAt ${TIME} NOT NULL,
      KEY sign_ins_forgetAt (forgetAt)`,
    suspensions: `
      phoneKey CHAR(64) ${ASCII} NOT NULL PRIMARY KEY,
      userId ${ID} NOT NULL,
      createdAt ${TIME} NOT NULL,
      ${cascade('Suspension', 'userId', 'users')}`,
    quotas: `
      name CHAR(32) ${ASCII} NOT NULL,
      subject CHAR(64) ${ASCII} NOT NULL,
      uses TEXT NOT NULL,
      emptyAt ${TIME} NOT NULL,
      PRIMARY KEY (name, subject),
      KEY quotas_emptyAt (emptyAt)`,
    contacts: `
      ownerId ${ID} NOT NULL,
      contactUserId ${ID} NOT NULL,
      addedAt ${TIME} NOT NULL,
      PRIMARY KEY (ownerId, contactUserId),
      ${cascade('Contact', 'ownerId', 'users')},
      ${cascade('Contact', 'contactUserId', 'users')}`,
  };
}
