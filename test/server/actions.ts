import { randomUUID } from 'node:crypto';
import { clientEventSchema, type Endpoint } from '@hereabouts/contracts';
import { z } from 'zod';
import type { Member, TestServer } from './testServer';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** A route or a socket event, so that one test can go through them all. */
export interface Action {
  name: string;
  schema: z.ZodType;
  /** Resolves to the code of the refusal, or to 'ok'. */
  attempt(member: Member, input: unknown): Promise<string>;
}

function routeAction(endpoint: Endpoint): Action {
  const { method, path, params, query, body } = endpoint;
  const parts = Object.entries({ params, query, body }).filter(([, schema]) => schema);
  return {
    name: `${method} ${path}`,
    schema: z.object(Object.fromEntries(parts)),
    async attempt(member, input) {
      // Whatever stands in for the query, a URL can carry only its fields.
      const request = input as { query?: object };
      const response = await member.request(endpoint, { ...request, query: { ...request.query } });
      const text = await response.text();
      return response.ok ? 'ok' : JSON.parse(text).error.code;
    },
  };
}

export async function attemptFrame({ socket }: Member, frame: string | Buffer) {
  const before = socket.received.length;
  socket.raw.send(frame);
  await socket.settle();
  const refusal = socket.received.slice(before).find(event => 'error' in event);
  return refusal?.error.code ?? 'ok';
}

async function attemptEvent(member: Member, input: unknown) {
  const { data: event } = clientEventSchema.safeParse(input);
  if (event?.type !== 'message.send') return attemptFrame(member, JSON.stringify(input));
  // A send is answered after its commit, which a pong may overtake.
  const status = await member.socket.attempt(event.conversationId, event.text, event);
  return status.status === 'failed' ? status.error.code : 'ok';
}

/** Every route that the server has and every event of the contracts. */
export function actionsOf(server: TestServer): Action[] {
  return [
    ...server.app.platform.http.endpoints.map(routeAction),
    ...clientEventSchema.options.map(schema => ({
      name: schema.shape.type.value,
      schema,
      attempt: attemptEvent,
    })),
  ];
}

/** Made-up values, one for each alternative. Optional fields are left out, but for ids and a text. */
function samples(schema: JsonSchema, id: string): unknown[] {
  const alternatives = schema.oneOf ?? schema.anyOf;
  if (alternatives) return alternatives.flatMap(alternative => samples(alternative, id));
  if (schema.enum || 'const' in schema) return [schema.enum?.[0] ?? schema.const];
  switch (schema.type) {
    case 'object':
      return Object.entries((schema.properties ?? {}) as Record<string, JsonSchema>)
        .filter(
          ([key, field]) =>
            schema.required?.includes(key) || key === 'text' || /"uuid"/.test(JSON.stringify(field))
        )
        .reduce<object[]>(
          (objects, [key, field]) => {
            const values = samples(field, key === 'clientId' ? randomUUID() : id);
            if (key === 'photoId') values.unshift(undefined);
            return objects.flatMap(object => values.map(value => ({ ...object, [key]: value })));
          },
          [{}]
        );
    case 'array': {
      const length = Math.max(schema.minItems ?? 0, 1);
      return [Array.from({ length }, () => samples(schema.items as JsonSchema, id)[0])];
    }
    case 'string':
      if (schema.format === 'uuid') return [id];
      if (schema.format === 'date-time') return ['2030-06-01T18:00:00Z'];
      return [schema.format ? 'a'.repeat(64) : sampleText(schema)];
    case 'boolean':
      return [true];
    case 'null':
      return [null];
    default:
      return [Math.max(schema.minimum ?? 1, 1)];
  }
}

let texts = 0;

/** Distinct digits, which also pass for a code or, where there is room, a phone number. */
function sampleText({ maxLength }: JsonSchema) {
  return `${maxLength === 64 ? '+447500' : ''}${100_000 + ++texts}`;
}

/** Valid inputs for `action`, with `id` wherever an id goes. */
export function inputsFor(action: Action, id: string): object[] {
  const shape = z.toJSONSchema(action.schema, {
    io: 'input',
    unrepresentable: 'any',
    // Without the names of shared schemas, which would turn them into references.
    metadata: z.registry(),
  });
  const inputs = samples(shape, id).filter(input => action.schema.safeParse(input).success);
  if (inputs.length === 0) throw new Error(`Teach samples() a valid input for ${action.name}`);
  return inputs as object[];
}
