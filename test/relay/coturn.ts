import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort, LOOPBACK, Program } from '../services/programs';

/** Playwright's global set-up: a coturn that relays on loopback and nowhere else. */
export default async function startCoturn() {
  const cwd = mkdtempSync(join(tmpdir(), 'hereabouts-'));
  const port = await freePort();
  const secret = randomBytes(16).toString('hex');
  const flags = `-n --realm=hereabouts.test --use-auth-secret --static-auth-secret=${secret}
    --listening-ip=${LOOPBACK} --listening-port=${port} --relay-ip=${LOOPBACK} --relay-threads=1
    --allow-loopback-peers --denied-peer-ip=0.0.0.0-255.255.255.255 --allowed-peer-ip=${LOOPBACK}
    --denied-peer-ip=::ffff:0.0.0.0-::ffff:255.255.255.255 --user-quota=24 --total-quota=4000
    --max-bps=500000 --no-cli --no-tls --no-dtls --no-tcp-relay --log-file=stdout --pidfile=coturn.pid --db=coturn.db`;
  // Into a pipe, coturn would hold its output back.
  const command = ['stdbuf', '-oL', 'turnserver', ...flags.split(/\s+/)];
  const coturn = await new Program(command, /Total General servers/, { cwd }).start();
  process.env.TURN_URLS = `turn:${LOOPBACK}:${port}`;
  process.env.TURN_SECRET = secret;
  return async () => {
    await coturn.stop();
    rmSync(cwd, { recursive: true });
  };
}
