import { AccountsMigration } from './01-accounts';

export const migrations = [AccountsMigration];
