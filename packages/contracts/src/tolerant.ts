import { z } from 'zod';
import { conversationSchema, type Conversation } from './conversations';
import { messageEnvelopeSchema, messageSchema, type Message } from './messages';
import { personSchema, type Person } from './person';

const anyPersonSchema = personSchema.or(
  personSchema
    .pick({ id: true, name: true })
    .transform((person): Person => ({ ...person, kind: 'alias' }))
);

/** An unreadable message keeps its place and revision, so that the history has no gap to mend. */
const anyMessageSchema = messageSchema.or(
  messageEnvelopeSchema
    .pick({
      id: true,
      conversationId: true,
      seq: true,
      rev: true,
      mine: true,
      forMe: true,
      createdAt: true,
      clientId: true,
      silent: true,
    })
    .extend({
      sender: anyPersonSchema,
      deleted: messageEnvelopeSchema.shape.deleted.catch('removed'),
    })
    .transform((envelope): Message => ({ ...envelope, type: 'unknown', text: null }))
);

const knownConversationSchema = conversationSchema.extend({
  lastMessage: anyMessageSchema.nullable(),
  alerts: conversationSchema.shape.alerts.catch(undefined),
  // A list that 1.0.0 stored has none.
  mentionCount: conversationSchema.shape.mentionCount.default(0),
});

/** An unreadable conversation stays in the list, or the app would take it for deleted. */
const anyConversationSchema = knownConversationSchema.or(
  knownConversationSchema
    .omit({ kind: true, role: true })
    .extend({
      peer: anyPersonSchema.nullable(),
      me: anyPersonSchema,
      lifetime: conversationSchema.shape.lifetime.catch(null),
    })
    .transform((facts): Conversation => ({ ...facts, kind: 'unknown', role: 'member' }))
);

/** In lists of these, such as a poll's options and counts, each item is known by its position. */
function isPlainValue(schema: z.core.$ZodType): boolean {
  return schema instanceof z.ZodString || schema instanceof z.ZodNumber;
}

function loosen(schema: z.core.$ZodType): z.core.$ZodType {
  if (schema === messageSchema) return anyMessageSchema;
  if (schema === conversationSchema) return anyConversationSchema;
  if (schema instanceof z.ZodOptional) return z.optional(loosen(schema.unwrap()));
  if (schema instanceof z.ZodNullable) return z.nullable(loosen(schema.unwrap()));
  if (schema instanceof z.ZodUnion) return z.union(schema.options.map(loosen));
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<z.core.$ZodType>(schema.shape);
    return z.object(Object.fromEntries(fields.map(([name, field]) => [name, loosen(field)])));
  }
  if (schema instanceof z.ZodArray && !isPlainValue(schema.element)) {
    return z
      .array(z.catch(loosen(schema.element), undefined))
      .transform(items => items.filter(item => item !== undefined));
  }
  return schema;
}

const tolerantSchemas = new WeakMap<z.ZodType, z.ZodType>();

/**
 * The schema as an app reads it, since its server may be newer than it is. A message or
 * conversation that does not fit becomes an `unknown` one, and any other list loses only the items
 * that do not fit.
 */
export function tolerant<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  const either = tolerantSchemas.get(schema) ?? z.union([schema, z.lazy(() => loosen(schema))]);
  tolerantSchemas.set(schema, either);
  return either as z.ZodType<Value>;
}
