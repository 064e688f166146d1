import { z } from 'zod';
import { parseJson } from '../../api/parseJson';
import type { DeviceStorage } from '../../native/device';

/** Raise it, and convert what must survive, when the meaning of anything stored changes. */
const STORAGE_FORMAT = 1;

const envelopeSchema = z.object({ format: z.literal(STORAGE_FORMAT), value: z.unknown() });

/** JSON kept on the phone until the member signs out. */
export interface Storage {
  /** Undefined if the value is missing, damaged, in another format or does not fit `schema`. */
  read: <Schema extends z.ZodType>(
    key: string,
    schema: Schema
  ) => Promise<z.output<Schema> | undefined>;
  write: (key: string, value: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
  keys: (prefix: string) => Promise<string[]>;
  /** Erases everything and ignores later writes, so that work still under way leaves no trace. */
  wipe: () => Promise<void>;
}

export function createStorage(device: DeviceStorage): Storage {
  let wiped = false;

  return {
    async read(key, schema) {
      const envelope = parseJson((await device.get(key)) ?? 'null', envelopeSchema);
      return envelope && schema.safeParse(envelope.value).data;
    },
    async write(key, value) {
      if (!wiped) await device.set(key, JSON.stringify({ format: STORAGE_FORMAT, value }));
    },
    async remove(key) {
      if (!wiped) await device.remove(key);
    },
    async keys(prefix) {
      return (await device.keys()).filter(key => key.startsWith(prefix));
    },
    async wipe() {
      wiped = true;
      await device.clear();
    },
  };
}
