import type { EntityManager } from 'typeorm';

interface ExportedFile {
  /** Its path in the archive. */
  name: string;
  input: string | Uint8Array | AsyncIterable<string | Uint8Array>;
}

/**
 * The files of one member's data. Each is read only when the download reaches it. Add nothing that
 * the member could not see in the app, such as the account behind an alias.
 */
export class DataExport {
  private readonly sources: (() => AsyncIterable<ExportedFile>)[] = [];

  constructor(
    readonly manager: EntityManager,
    readonly userId: string
  ) {}

  addFiles(source: () => AsyncIterable<ExportedFile>): void {
    this.sources.push(source);
  }

  addJson(name: string, read: () => Promise<unknown>): void {
    this.addFiles(async function* () {
      yield { name: `${name}.json`, input: JSON.stringify(await read(), null, 2) };
    });
  }

  /** The member's id fills the query's one placeholder. */
  addQuery(name: string, sql: string): void {
    this.addJson(name, () => this.manager.query(sql, [this.userId]));
  }

  async *files(): AsyncIterable<ExportedFile> {
    for (const source of this.sources) yield* source();
  }
}
