import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { meEndpoints } from '@hereabouts/contracts';
import { createConnection, type Connection } from 'mysql2/promise';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { directChat, textsOf } from '../../../../test/server/conversations';
import { TestServer } from '../../../../test/server/testServer';
import { expectRefusal } from '../../../../test/server/useServer';
import { LOOPBACK, usePrograms } from '../../../../test/services/programs';
import { startMariaDb } from '../../../../test/services/stores';
import { connectDatabase } from '../app';
import { isUnavailable } from './errors';

const programs = usePrograms();
const CERTIFICATE = `${programs.directory}/certificate.pem`;
const KEY = `${programs.directory}/key.pem`;
let server: TestServer;
let admin: Connection;

beforeAll(async () => {
  const request = `req -x509 -newkey rsa:2048 -nodes -subj /CN=db -addext subjectAltName=IP:${LOOPBACK}`;
  execFileSync('openssl', [...request.split(' '), '-out', CERTIFICATE, '-keyout', KEY], {
    stdio: 'pipe',
  });
  const { url } = await startMariaDb(programs, [`--ssl-cert=${CERTIFICATE}`, `--ssl-key=${KEY}`]);
  admin = await createConnection({ uri: url, multipleStatements: true });
  // Not root, who may write to a read-only server and exceed its connections.
  await admin.query('CREATE USER app@localhost; GRANT ALL ON `hereabouts%`.* TO app@localhost');
  vi.stubEnv('DATABASE_URL', url.replace('root', 'app'));
  server = new TestServer();
  await server.start();
});

afterAll(async () => {
  await server.stop();
  await admin.end();
});

async function anotherProcess(url = server.databaseUrl) {
  const db = await connectDatabase(url);
  onTestFinished(() => db.close());
  return db;
}

const readiness = async () => (await fetch(`${server.url}/ready`)).status;

async function connectionIds() {
  const [rows] = await admin.query(
    "SELECT id FROM information_schema.processlist WHERE user = 'app'"
  );
  return rows.map(({ id }) => id);
}

test("TLS checks the certificate against the address's host, an IP address too", async () => {
  const url = `${server.databaseUrl}?ca=${CERTIFICATE}`;
  const db = await anotherProcess(url);
  const [cipher] = await db.manager.query("SHOW STATUS LIKE 'Ssl_cipher'");
  expect(cipher.Value).not.toBe('');
  await expect(connectDatabase(url.replace(LOOPBACK, 'localhost'))).rejects.toThrow(
    'does not match'
  );
});

test('a process that falls silent loses its locks, and a send that met them can be repeated', async () => {
  const [ada, ben] = await server.members(2);
  const chat = await directChat(ada, ben);
  const frozen = (await anotherProcess()).source.createQueryRunner();
  await frozen.startTransaction();
  await frozen.query('SELECT id FROM conversations WHERE id = ? FOR UPDATE', [chat]);

  const clientId = randomUUID();
  await expectRefusal(ada.socket.say(chat, 'Hello?', { clientId }), 'unavailable');
  await expect
    .poll(() => ada.socket.attempt(chat, 'Hello?', { clientId }))
    .toMatchObject({ status: 'sent' });
  expect(await textsOf(ben, chat)).toEqual(['Hello?']);
  await expect(frozen.commitTransaction()).rejects.toSatisfy(isUnavailable);
});

test('a database that turns read-only counts as down, and no connection to it is kept', async () => {
  const ada = await server.member();
  const rename = () => ada.call(meEndpoints.update, { body: { displayName: 'Ada' } });
  const before = await connectionIds();
  await admin.query('SET GLOBAL read_only = ON');
  await expectRefusal(rename(), 'unavailable');
  expect(await readiness()).toBe(503);
  await expect
    .poll(async () => (await connectionIds()).filter(id => before.includes(id)))
    .toEqual([]);
  await expect((await anotherProcess()).checkWritable()).rejects.toMatchObject({
    code: 'DATABASE_READ_ONLY',
  });

  await admin.query('SET GLOBAL read_only = OFF');
  await expect.poll(readiness).toBe(200);
  await rename();
});

test('eight busy processes fit into the default number of connections', async () => {
  const others = await Promise.all(Array.from({ length: 7 }, () => anotherProcess()));
  const slowSend = { reads: [['DO SLEEP(0.5)', []]], decide: async () => ({ writes: [] }) };
  const rush = [server.db, ...others].flatMap(db => {
    db.lifeline.watch();
    return Array.from({ length: 25 }, () => [
      db.manager.query('DO SLEEP(1)'),
      db.transactExpress(slowSend),
    ]).flat();
  });
  expect((await Promise.allSettled(rush)).filter(({ reason }) => reason)).toEqual([]);
});

test("running out of a user's connections is an outage, not a fault of ours", async () => {
  await admin.query(
    'CREATE USER few@localhost WITH MAX_USER_CONNECTIONS 1; GRANT ALL ON `hereabouts%`.* TO few@localhost'
  );
  const error = await connectDatabase(server.databaseUrl.replace('app', 'few')).catch(
    error => error
  );
  expect([error.errno, isUnavailable(error)]).toEqual([1226, true]);
});
