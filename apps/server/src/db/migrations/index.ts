import { AccountsMigration } from './01-accounts';
import { ConversationsMigration } from './02-conversations';

export const migrations = [AccountsMigration, ConversationsMigration];
