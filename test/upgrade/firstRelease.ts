import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createConnection } from 'mysql2/promise';
import { connectionOptions } from '../../apps/server/src/db/address';

const read = (name: string) => readFileSync(join(import.meta.dirname, '1.0.0', name), 'utf8');

/** Sam's phone, as 1.0.0 left it. */
export const oldPhone: { writtenAt: string; token: string; storage: Record<string, unknown> } =
  JSON.parse(read('phone.json'));

/** By path, what 1.0.0's server answered to Sam at that moment. */
export const oldAnswers: Record<string, object> = JSON.parse(read('answers.json'));

/** Creates the database as 1.0.0 left it. It is not migrated. */
export async function restoreOldDatabase(url: string, moreRows = '') {
  const { database, ...server } = connectionOptions(url);
  const connection = await createConnection({ ...server, multipleStatements: true });
  try {
    const [version] = await connection.query('SELECT VERSION()');
    const engine = JSON.stringify(version).includes('MariaDB') ? 'mariadb' : 'mysql';
    await connection.query(
      'CREATE DATABASE ?? CHARACTER SET utf8mb4 COLLATE utf8mb4_bin; USE ??; SET foreign_key_checks = 0',
      [database, database]
    );
    await connection.query(read(`tables.${engine}.sql`) + read('rows.sql') + moreRows);
  } finally {
    await connection.end();
  }
}
