import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MessageChannel } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../platform/refusal';
import { Turns } from '../platform/turns';
import { readAll } from './body';

const MEBIBYTE = 1024 * 1024;
/** A body up to this size is simply read into memory, and never waits. */
const SMALL_BYTES = MEBIBYTE;
/** How much may be arriving or waiting on disk. */
const DISK_BYTES = { perMember: 112 * MEBIBYTE, total: 2048 * MEBIBYTE };
const IN_MEMORY_AT_ONCE = 2;

interface Upload {
  userId: string;
  /** The most that the chunks can come to. */
  bytes: number;
  chunks: AsyncIterable<Buffer>;
}

/**
 * Receives the bodies that may be large. They arrive on disk, so that a slow sender holds no
 * memory, and members then take turns at having one in memory.
 */
export class Uploads {
  private readonly reservations = new Set<{ userId: string; bytes: number }>();
  private readonly perMember = new Turns(1);
  private readonly inMemory = pLimit(IN_MEMORY_AT_ONCE);

  /** `use` must not keep the body. */
  async receive<Result>(upload: Upload, use: (body: Buffer) => Promise<Result>): Promise<Result> {
    const { userId, bytes, chunks } = upload;
    if (bytes <= SMALL_BYTES) return use(await readAll(chunks));

    const reservation = { userId, bytes };
    this.reservations.add(reservation);
    try {
      if (this.isOverbooked(userId)) throw new Refusal('unavailable');
      return await withTemporaryFile(async file => {
        for await (const chunk of chunks) {
          await file.appendFile(chunk);
          free(chunk);
        }
        async function useInMemory(): Promise<Result> {
          const body = await readFromStart(file);
          return use(body).finally(() => free(body));
        }
        return this.perMember.take(userId, () => this.inMemory(useInMemory));
      });
    } finally {
      this.reservations.delete(reservation);
    }
  }

  private isOverbooked(memberId: string): boolean {
    let [own, total] = [0, 0];
    for (const { userId, bytes } of this.reservations) {
      total += bytes;
      if (userId === memberId) own += bytes;
    }
    return own > DISK_BYTES.perMember || total > DISK_BYTES.total;
  }
}

const { port1: nowhere } = new MessageChannel();
nowhere.close();

/**
 * Gives a buffer's memory back now, by transferring it to a closed port. V8 would let well over
 * 100 MB of them pile up first.
 */
function free({ buffer, byteLength }: Buffer): void {
  const isShared = byteLength < buffer.byteLength;
  if (!isShared) nowhere.postMessage(null, [buffer as ArrayBuffer]);
}

async function withTemporaryFile<Result>(
  use: (file: FileHandle) => Promise<Result>
): Promise<Result> {
  const path = join(tmpdir(), `hereabouts-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    // Without a name the file goes when it is closed, so even a killed process leaves no photo.
    await unlink(path);
    return await use(file);
  } finally {
    await file.close();
  }
}

async function readFromStart(file: FileHandle): Promise<Buffer> {
  const { size } = await file.stat();
  const content = Buffer.allocUnsafe(size);
  const { bytesRead } = await file.read(content, 0, size, 0);
  return content.subarray(0, bytesRead);
}
