import { randomBytes } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createApp, type App, type AppDependencies } from '../../apps/server/src/app';
import { Session } from '../../apps/server/src/auth/entities';
import { newSession } from '../../apps/server/src/auth/sessions';
import type { Database } from '../../apps/server/src/db/database';
import { User } from '../../apps/server/src/people/entities';
import { indexName } from '../../apps/server/src/people/nameIndex';
import { newUser } from '../../apps/server/src/people/newUser';
import { LocalBus } from '../../apps/server/src/bus/bus';
import { folderStore } from '../../apps/server/src/photos/stores/folderStore';
import { createLogger } from '../../apps/server/src/platform/log';
import { ApiClient } from '../../dev/client/apiClient';
import { SocketClient } from '../../dev/client/socketClient';
import {
  devDatabaseUrl,
  dropDatabase,
  photoFolderOf,
  prepareDatabase,
} from '../../dev/server/database';
import { directCalls } from '../../dev/server/directCalls';
import { LoggedSms } from '../../dev/server/loggedSms';
import { MovableClock } from '../../dev/server/movableClock';

const START = Date.parse('2030-06-01T12:00:00Z');

export class Member extends ApiClient {
  readonly id: string;
  /** The member's first device, open from the start. */
  socket!: SocketClient;

  constructor(
    baseUrl: string,
    override readonly token: string,
    readonly user: User
  ) {
    super(baseUrl, token);
    this.id = user.id;
  }

  /** Opens the socket of another device, or a new one after a restart. */
  connect() {
    return SocketClient.open(this.baseUrl, this.token);
  }
}

/** The real app on a database of its own, under a clock that moves only when told to. */
export class TestServer {
  readonly clock = new MovableClock({ now: () => START });
  readonly sms = new LoggedSms();
  readonly logLines: string[] = [];
  readonly databaseUrl = devDatabaseUrl(`hereabouts_test_${randomBytes(6).toString('hex')}`);
  readonly photoFolder = photoFolderOf(new URL(this.databaseUrl).pathname.slice(1));
  readonly files = folderStore(this.photoFolder);
  db!: Database;
  app!: App;
  private port = 0;
  private memberCount = 0;

  constructor(private readonly overrides: Partial<AppDependencies> = {}) {}

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  /** A caller without a token. */
  get visitor() {
    return new ApiClient(this.url);
  }

  async start() {
    this.db = await prepareDatabase(this.databaseUrl);
    await this.launch();
  }

  async stop() {
    await this.app.close();
    await this.db.close();
    await dropDatabase(this.databaseUrl);
  }

  /** A new process, in effect, on the same database and port. Sockets must connect again. */
  async restart(downtimeMs = 0) {
    await this.app.close();
    // A whole turn of the event loop, in which fetch learns that its idle connections have closed.
    await nextTurn().then(() => nextTurn());
    this.clock.advance(downtimeMs);
    await this.launch();
  }

  /** Moves the clock and runs what has come due. `clock.advance` alone waits for no job. */
  async advance(ms: number) {
    this.clock.advance(ms);
    await this.app.platform.deadlines.runDue();
  }

  /** A signed-up member with an open socket. */
  async member(profile: Partial<User> = {}) {
    const number = ++this.memberCount;
    const phone = `+4474${String(number).padStart(8, '0')}`;
    const now = this.clock.now();
    const user = { ...newUser(phone, now), displayName: `Member no. ${number}`, ...profile };
    const { token, session } = newSession(user.id, now);
    await this.db.manager.insert(User, user);
    await this.db.manager.insert(Session, session);
    await this.db.transact(({ manager }) => indexName(manager, user.id, user.displayName));
    const member = new Member(this.url, token, user);
    member.socket = await member.connect();
    return member;
  }

  members(count: number, profile: Partial<User> = {}) {
    return Promise.all(Array.from({ length: count }, () => this.member(profile)));
  }

  /** The tables in which any row holds `text`. */
  async tablesHolding(text: string) {
    const holding: string[] = [];
    for (const row of await this.db.manager.query<object[]>('SHOW TABLES')) {
      const table = String(Object.values(row)[0]);
      const rows = await this.db.manager.query<object[]>('SELECT * FROM ??', [table]);
      if (JSON.stringify(rows).includes(text)) holding.push(table);
    }
    return holding;
  }

  private async launch() {
    this.app = createApp({
      db: this.db,
      clock: this.clock,
      bus: new LocalBus(),
      log: createLogger('debug', { write: line => void this.logLines.push(line) }),
      sms: this.sms,
      files: this.files,
      ice: directCalls,
      secret: 'a secret that only the tests know of',
      operatorContact: 'help@hereabouts.example',
      ...this.overrides,
    });
    this.port = await this.app.listen(this.port, '127.0.0.1');
  }
}
