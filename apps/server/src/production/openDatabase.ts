import { connectDatabase } from '../app';
import type { Database } from '../db/database';
import { blaming, OperatorProblem } from './entry';

export async function openMigratedDatabase(url: string, poolSize?: number): Promise<Database> {
  const db = await blaming('DATABASE_URL', connectDatabase(url, poolSize));
  if (await db.source.showMigrations()) {
    throw new OperatorProblem('The database is not up to date. Run: npm run migrate');
  }
  return db;
}
