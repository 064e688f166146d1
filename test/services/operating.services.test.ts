import { once } from 'node:events';
import { request } from 'node:http';
import { authEndpoints, meEndpoints, serviceEndpoints } from '@hereabouts/contracts';
import { beforeAll, expect, test } from 'vitest';
import { ApiClient } from '../../dev/client/apiClient';
import { SocketClient } from '../../dev/client/socketClient';
import { nearbyOf, pulseWith, SPOT } from '../server/pulses';
import { npmRun, signUp, startServer, type Settings } from './deployment';
import { startKannel, type Kannel } from './kannel';
import { usePrograms } from './programs';
import { REQUIRED_SETTINGS } from './settings';
import { startMariaDb } from './stores';

const programs = usePrograms();
let kannel: Kannel;
let settings: Settings;
let unmigratedStart: unknown;

beforeAll(async () => {
  kannel = await startKannel(programs);
  const database = await startMariaDb(programs);
  settings = { ...REQUIRED_SETTINGS, DATABASE_URL: database.url, KANNEL_URL: kannel.url };
  unmigratedStart = await npmRun({ ...settings, PORT: '0' }, 'start').catch(failure => failure);
  await npmRun({ DATABASE_URL: database.url }, 'migrate');
});

test('the server refuses to start without its settings or its migrations', async () => {
  const { code, stderr } = await npmRun({}, 'start').catch(failure => failure);
  expect(code).toBe(1);
  for (const name of Object.keys(REQUIRED_SETTINGS)) expect(stderr).toContain(name);
  expect(unmigratedStart).toMatchObject({
    code: 1,
    stderr: 'The database is not up to date. Run: npm run migrate\n',
  });
});

test('a member signs up through Kannel and talks, and the log holds nothing private', async () => {
  const server = await startServer(programs, { ...settings, LOG_LEVEL: 'debug' });
  const ada = await signUp(server.url, kannel, '+447400123456');
  const socket = await SocketClient.open(server.url, ada.token);
  await socket.say(await pulseWith(ada, []), 'Meet me by the fountain');
  expect(await nearbyOf(ada, SPOT)).toHaveLength(1);
  expect(await ada.call(serviceEndpoints.about)).toMatchObject({ aiAvailable: false });
  expect((await fetch(`${server.url}/dev/codes/+447400123456`)).status).toBe(404);

  await server.stop('SIGTERM');
  expect(server.output).toContain('"route":"post /auth/verify","status":200');
  for (const secret of ['7400123456', ada.token, String(SPOT.lat), 'fountain']) {
    expect(server.output).not.toContain(secret);
  }
  expect(server.output).not.toMatch(new RegExp(`(?<!"pid":)\\b${ada.code}\\b`));
});

test('a code that Kannel refuses, or is not there to take, can be asked for again', async () => {
  const phone = '+447400123457';
  const askAt = ({ url }) =>
    new ApiClient(url).call(authEndpoints.requestCode, { body: { phone } });
  const misconfigured = await startServer(programs, { ...settings, KANNEL_PASSWORD: 'wrong' });
  await expect(askAt(misconfigured)).rejects.toMatchObject({ code: 'sms_failed' });
  await misconfigured.prints(/Kannel answered 403/);
  await misconfigured.stop();

  const server = await startServer(programs, settings);
  await kannel.stop();
  await expect(askAt(server)).rejects.toMatchObject({ code: 'sms_failed' });
  await kannel.start();
  await signUp(server.url, kannel, phone);
  await server.stop('SIGTERM');
  expect(server.output).not.toContain('7400123457');
});

test('metrics are served on their own port only', async () => {
  const server = await startServer(programs, { ...settings, METRICS_PORT: '0' });
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  await fetch(`${server.url}/ready`);
  const [, port] = await server.prints(/"metricsPort":(\d+)/);
  const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  expect(metrics).toContain('duration_seconds_count{route="get /ready",status="200"} 1');
  expect(metrics).toContain('hereabouts_oldest_open_report_age_seconds 0');
  expect(await server.stop('SIGTERM')).toBe(0);
});

test('without Redis, the moderation command still closes sockets at once', async () => {
  const server = await startServer(programs, settings);
  const member = await signUp(server.url, kannel, '+447400123458');
  const closed = once((await SocketClient.open(server.url, member.token)).raw, 'close');
  const { DATABASE_URL } = settings;
  expect(await npmRun({ DATABASE_URL }, 'moderate', 'suspend', member.id)).toBe('Done.\n');
  await expect(member.call(meEndpoints.get)).rejects.toMatchObject({ code: 'unauthorized' });
  expect((await closed)[0]).toBe(4401);
  await server.stop();
});

test('on SIGTERM sockets are told to go, and a request under way is finished', async () => {
  const server = await startServer(programs, settings);
  const { token } = await signUp(server.url, kannel, '+447400123459');
  const socket = await SocketClient.open(server.url, token);
  const headers = { authorization: `Bearer ${token}`, expect: '100-continue' };
  const slow = request(`${server.url}/me`, { method: 'PATCH', headers });
  await once(slow, 'continue');

  const exitCode = server.stop('SIGTERM');
  expect((await once(socket.raw, 'close'))[0]).toBe(1001);
  const [response] = await once(slow.end('{"displayName":"Late"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});
