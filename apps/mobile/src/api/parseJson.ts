import type { z } from 'zod';

/** Undefined unless `text` is JSON that fits `schema`. */
export function parseJson<Schema extends z.ZodType>(
  text: string,
  schema: Schema
): z.output<Schema> | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
