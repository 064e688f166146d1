import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { S3mini } from 's3mini';
import { freePort, LOOPBACK, type Programs } from './programs';

const hex = (bytes: number) => randomBytes(bytes).toString('hex');

/** An S3-compatible server with one empty bucket. */
export async function startGarage({ directory, start }: Programs) {
  const [api, rpc] = [`${LOOPBACK}:${await freePort()}`, `${LOOPBACK}:${await freePort()}`];
  const config = `${directory}/garage.toml`;
  writeFileSync(
    config,
    `metadata_dir = "${directory}/garage/meta"
     data_dir = "${directory}/garage/data"
     db_engine = "sqlite"
     replication_factor = 1
     rpc_bind_addr = "${rpc}"
     rpc_public_addr = "${rpc}"
     rpc_secret = "${hex(32)}"
     [s3_api]
     s3_region = "garage"
     api_bind_addr = "${api}"`
  );
  const program = await start(['garage', '-c', config, 'server'], /S3 API server listening/);
  const garage = (command: string) =>
    execFileSync('garage', ['-c', config, ...command.split(' ')], {
      encoding: 'utf8',
      stdio: 'pipe',
    });

  const [accessKeyId, secretAccessKey] = [`GK${hex(12)}`, hex(32)];
  garage(`layout assign --zone here --capacity 1G ${garage('node id --quiet').slice(0, 16)}`);
  garage('layout apply --version 1');
  garage('bucket create photos');
  garage(`key import --yes ${accessKeyId} ${secretAccessKey}`);
  garage(`bucket allow --read --write photos --key ${accessKeyId}`);

  const bucket = new S3mini({
    accessKeyId,
    secretAccessKey,
    endpoint: `http://${api}/photos`,
    region: 'garage',
  });
  return Object.assign(program, {
    url: `http://${accessKeyId}:${secretAccessKey}@${api}/photos?region=garage`,
    files: async () => (await bucket.listObjects())?.map(({ Key }) => Key),
  });
}
