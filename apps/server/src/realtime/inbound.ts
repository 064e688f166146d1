import { clientEventSchema, type RefusalBody, type ServerEvent } from '@hereabouts/contracts';
import { z } from 'zod';
import { asRefusal, type Logger } from '../platform/log';
import type { RateLimiter } from '../platform/rateLimits';
import { parseInput, parseJson } from '../platform/refusal';
import type { Connection } from './connection';
import type { Sockets } from './sockets';

const labelSchema = z.string().max(64).optional().catch(undefined);
const labelsSchema = z.object({ type: labelSchema, clientId: labelSchema }).catch({});

function refusalEvent(labels: z.infer<typeof labelsSchema>, error: RefusalBody): ServerEvent {
  const { type, clientId } = labels;
  return type === 'message.send' && clientId
    ? { type: 'message.status', status: 'failed', clientId, error }
    : { type: 'error', of: type, error };
}

/** Validates and handles one frame. Whatever goes wrong is answered, and the socket stays open. */
export async function handleFrame(
  text: string,
  connection: Connection,
  sockets: Sockets,
  limiter: RateLimiter,
  log: Logger
): Promise<void> {
  let frame: unknown;
  try {
    try {
      frame = parseJson(text);
    } finally {
      // After parsing, so that a limited send is answered under its clientId.
      limiter.admit('member', connection.userId, 'frame');
    }
    const event = parseInput(clientEventSchema, frame);
    limiter.admit('member', connection.userId, event.type);
    await sockets.dispatch(event, connection);
  } catch (error) {
    const labels = labelsSchema.parse(frame);
    connection.send(refusalEvent(labels, asRefusal(error, log, labels.type ?? 'frame').body));
  }
}
