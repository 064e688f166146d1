import { z } from 'zod';
import { reportReasons } from './reportReasons';

export const idSchema = z.guid().toLowerCase();
export const timeSchema = z.iso.datetime({ offset: true });
export const seqSchema = z.int32().nonnegative();

export const idParams = z.object({ id: idSchema });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Without the `enum`, the OpenAPI document lists only the first of them. */
export function oneOfNumbers<Value extends number>(values: readonly Value[]): z.ZodLiteral<Value> {
  return z.literal(values).meta({ enum: values });
}

/** Reads a value from a newer server as `fallback`. The OpenAPI generator cannot describe `catch`. */
function lenient<Value>(schema: z.ZodType<Value>, fallback: Value): z.ZodType<Value> {
  return z.preprocess(value => (schema.safeParse(value).success ? value : fallback), schema);
}

/** A number in a path or query. Unlike plain coercion, it does not read a blank as zero. */
export function numberParam(schema: z.ZodNumber): z.ZodType<number, number> {
  return z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema
  ) as z.ZodType<number, number>;
}

/** Why a session was ended by someone other than its own device. */
export const sessionEndSchema = z.enum(['accountDeleted', 'signedOutElsewhere', 'suspended']);
export type SessionEnd = z.infer<typeof sessionEndSchema>;

const suspensionNoticeSchema = z.object({
  /** Null if none was recorded. */
  reason: lenient(z.enum(reportReasons).nullable(), null),
  /** Null if it is for good. */
  endsAt: timeSchema.nullable(),
  /** To be quoted in an appeal. */
  reference: z.string(),
});
export type SuspensionNotice = z.infer<typeof suspensionNoticeSchema>;

/** Why a request or event was refused. Codes are listed in `errorCatalog`. */
export const refusalSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    retryAt: timeSchema.optional(),
    /** Those of the request's `userIds` who cannot be put in the group. */
    userIds: z.array(idSchema).optional(),
    /** Why a conversation that was mine is not found. */
    reason: z.enum(['left', 'removed']).optional(),
    /** Why a token that was mine is `unauthorized`. */
    sessionEnd: lenient(sessionEndSchema.optional(), undefined).optional(),
    /** The suspension behind `account_suspended` or an ended session, while it is in force. */
    suspension: suspensionNoticeSchema.optional(),
  })
  .meta({ id: 'Refusal' });
export type RefusalBody = z.infer<typeof refusalSchema>;

export type ErrorTable = Record<string, { status: number; message: string }>;
