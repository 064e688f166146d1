import { connectDatabase } from '../app';
import type { Database } from '../db/database';
import { blaming, OperatorProblem } from './entry';

export async function openMigratedDatabase(url: string): Promise<Database> {
  const db = await blaming('DATABASE_URL', connectDatabase(url));
  if (await db.source.showMigrations()) {
    throw new OperatorProblem('The database is not up to date. Run: npm run migrate');
  }
  return db;
}
