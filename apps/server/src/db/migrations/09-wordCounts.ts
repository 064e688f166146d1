import type { MigrationInterface, QueryRunner } from 'typeorm';

export class WordCountsMigration implements MigrationInterface {
  readonly name = 'WordCounts1799280000009';

  async up(runner: QueryRunner): Promise<void> {
    // The column is there already if an earlier run was interrupted.
    if (!(await runner.hasColumn('name_words', 'wordCount'))) {
      await runner.query('ALTER TABLE name_words ADD wordCount TINYINT NOT NULL DEFAULT 2');
    }
    await runner.query(
      `UPDATE name_words
       SET wordCount = LEAST(LENGTH(allWords) - LENGTH(REPLACE(allWords, ' ', '')), 5)
       WHERE allWords LIKE ' % % %'`
    );
    await runner.query(
      'ALTER TABLE name_words DROP PRIMARY KEY, ADD PRIMARY KEY (wordCount, word, userId)'
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'ALTER TABLE name_words DROP PRIMARY KEY, DROP wordCount, ADD PRIMARY KEY (word, userId)'
    );
  }
}
