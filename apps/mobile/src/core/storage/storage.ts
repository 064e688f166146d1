import { z } from 'zod';
import { parseJson } from '../../api/parseJson';
import type { DeviceStorage } from '../../native/device';

/** Describes one value that is kept on the phone. */
export interface StoredItem<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /**
   * The first turns format 1 into format 2, the second 2 into 3, and so on. Append one whenever
   * `schema` would misread or refuse what a released app has stored.
   */
  conversions?: readonly z.ZodType[];
}

const envelopeSchema = z.object({ format: z.int().positive(), value: z.unknown() });

/** JSON kept on the phone until the member signs out. */
export interface Storage {
  /** Undefined if the value is missing, damaged or in a format newer than this app knows. */
  read: <Value>(item: StoredItem<Value>) => Promise<Value | undefined>;
  write: <Value>(item: StoredItem<Value>, value: Value) => Promise<void>;
  remove: (key: string) => Promise<void>;
  keys: (prefix: string) => Promise<string[]>;
  /** Erases everything and ignores later writes, so that work still under way leaves no trace. */
  wipe: () => Promise<void>;
}

export function createStorage(device: DeviceStorage): Storage {
  let wiped = false;

  return {
    async read({ key, schema, conversions = [] }) {
      const stored = parseJson((await device.get(key)) ?? 'null', envelopeSchema);
      if (!stored || stored.format > conversions.length + 1) return undefined;
      return conversions
        .slice(stored.format - 1)
        .reduceRight<typeof schema>((rest, conversion) => conversion.pipe(rest), schema)
        .safeParse(stored.value).data;
    },
    async write({ key, conversions = [] }, value) {
      if (!wiped) await device.set(key, JSON.stringify({ format: conversions.length + 1, value }));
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
