import { createConnection } from 'mysql2/promise';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { SocketClient } from '../../dev/client/socketClient';
import { fetchPhoto, filesIn, sendPhoto, uploadPhoto } from '../server/photos';
import { pulseWith } from '../server/pulses';
import { npmRun, signUp, startServer, type Settings } from './deployment';
import { startGarage } from './garage';
import { startKannel, type Kannel } from './kannel';
import { usePrograms } from './programs';
import { REQUIRED_SETTINGS } from './settings';
import { startMariaDb } from './stores';

const PHOTOS = 50;

const programs = usePrograms();
let kannel: Kannel;
let common: Settings;
let members = 0;

beforeAll(async () => {
  const database = await startMariaDb(programs);
  kannel = await startKannel(programs);
  common = {
    ...REQUIRED_SETTINGS,
    DATABASE_URL: database.url,
    KANNEL_URL: kannel.url,
    RATE_LIMIT_SCALE: '100',
  };
  await npmRun(common, 'migrate');
});

async function expectPurgeToOutliveKill(store: Settings, files: () => Promise<string[]>) {
  const server = await startServer(programs, { ...common, ...store });
  const db = await createConnection(common.DATABASE_URL);
  onTestFinished(async () => void (await Promise.all([server.stop(), db.end()])));
  const client = await signUp(server.url, kannel, `+44740012345${members++}`);
  const member = Object.assign(client, {
    socket: await SocketClient.open(server.url, client.token),
  });
  const [doomed, lasting] = [await pulseWith(member, []), await pulseWith(member, [])];
  const kept = await sendPhoto(member, lasting);
  for (let sent = 0; sent < PHOTOS; sent++) await sendPhoto(member, doomed);
  await uploadPhoto(member, doomed);
  await member.socket.close();
  expect(await files()).toHaveLength(PHOTOS + 2);

  // Slowed down, so that the kill falls between the first file's going and the last's.
  await db.query('CREATE TRIGGER slowly BEFORE DELETE ON photos FOR EACH ROW DO SLEEP(0.1)');
  await db.query(
    "UPDATE conversations SET fadeCheckAt = NULL, purgeAt = '2020-01-01' WHERE id = ?",
    [doomed]
  );
  await expect.poll(async () => (await files()).length).toBeLessThan(PHOTOS + 2);
  await server.stop('SIGKILL');
  expect((await files()).length).toBeGreaterThan(1);

  await db.query('DROP TRIGGER slowly');
  await server.start();
  await expect.poll(files).toEqual([`${kept.id}.jpg`]);
  expect((await fetchPhoto(member, kept.id)).headers.get('content-type')).toBe('image/jpeg');
}

test('a purge that is killed halfway leaves no file in the folder', async () => {
  const PHOTOS_DIR = `${programs.directory}/photos`;
  await expectPurgeToOutliveKill({ PHOTOS_DIR }, async () => filesIn(PHOTOS_DIR));
});

test('nor on an S3-compatible server, whose wrong address stops the start', async () => {
  const garage = await startGarage(programs);
  await expectPurgeToOutliveKill({ PHOTOS_S3_URL: garage.url }, garage.files);

  const PHOTOS_S3_URL = garage.url.replace('/photos', '/missing');
  await expect(startServer(programs, { ...common, PHOTOS_S3_URL })).rejects.toThrow(
    'PHOTOS_S3_URL'
  );
});
