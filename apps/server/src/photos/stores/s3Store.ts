import { SECOND_MS } from '@hereabouts/contracts';
import { S3mini } from 's3mini';
import type { FileStore } from './fileStore';

const TIMEOUT_MS = 10 * SECOND_MS;

/** `address` is `https://KEY:SECRET@HOST/BUCKET?region=REGION`. */
export function s3Store(address: string): FileStore {
  const { origin, pathname, username, password, searchParams } = new URL(address);
  const bucket = new S3mini({
    endpoint: origin + pathname,
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    region: searchParams.get('region') ?? 'us-east-1',
    requestAbortTimeout: TIMEOUT_MS,
  });
  return {
    async put(name, bytes) {
      await bucket.putObject(name, bytes);
    },
    async get(name) {
      const content = await bucket.getObjectArrayBuffer(name);
      return content ? new Uint8Array(content) : undefined;
    },
    async remove(name) {
      await bucket.deleteObject(name);
    },
  };
}
