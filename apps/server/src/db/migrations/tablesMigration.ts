import type { MigrationInterface, QueryRunner } from 'typeorm';
import { isAlreadyAltered } from '../errors';

export const ASCII = 'CHARACTER SET ascii COLLATE ascii_bin';
export const ID = `CHAR(36) ${ASCII}`;
export const TIME = 'DATETIME(3)';

/** The constraint that `IdColumn({ references })` declares on `entity`. */
export function cascade(entity: string, column: string, table: string): string {
  return `CONSTRAINT fk_${entity}_${column} FOREIGN KEY (${column})
    REFERENCES ${table} (id) ON DELETE CASCADE`;
}

/**
 * MySQL commits each schema change by itself, and an interrupted migration starts again from its top.
 * A statement is made whole or not at all, so one that clashes with its own work is done.
 */
export async function alterOnce(
  runner: QueryRunner,
  table: string,
  changes: string
): Promise<void> {
  try {
    await runner.query(`ALTER TABLE ${table} ${changes}`);
  } catch (error) {
    if (!isAlreadyAltered(error)) throw error;
  }
}

/** A migration that creates tables, in the order given. */
export abstract class TablesMigration implements MigrationInterface {
  /** TypeORM orders migrations by the timestamp that ends their name. */
  abstract readonly name: string;
  protected abstract readonly tables: Record<string, string>;

  async up(runner: QueryRunner): Promise<void> {
    for (const [table, definition] of Object.entries(this.tables)) {
      await runner.query(
        `CREATE TABLE IF NOT EXISTS ${table} (${definition}) ENGINE=InnoDB CHARSET=utf8mb4 COLLATE=utf8mb4_bin`
      );
    }
  }

  async down(runner: QueryRunner): Promise<void> {
    for (const table of Object.keys(this.tables).reverse()) await runner.dropTable(table);
  }
}
