import { z } from 'zod';
import { modelProviderFromEnv } from '../../apps/server/src/ai/model/modelProvider';
import type { AiProvider } from '../../apps/server/src/ai/provider';
import { coturnPolicy, turnSettingsSchema, type IcePolicy } from '../../apps/server/src/calls/ice';
import { linkSettingsSchema } from '../../apps/server/src/pulses/invitations/linkSettings';
import { directCalls } from './directCalls';
import { StartupProblem } from './lifecycle';

const port = z.coerce.number().int().min(0).max(65_535);

const settingsSchema = z.object({
  PORT: port.default(3000),
  PREVIEW_PORT: port.default(5173),
  DATABASE_URL: z
    .url({ protocol: /^mysql$/, error: 'Expected mysql://USER:PASSWORD@HOST:PORT/DATABASE' })
    .optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  ...turnSettingsSchema.partial().shape,
  ...linkSettingsSchema.shape,
});

export type DevSettings = z.infer<typeof settingsSchema> & { model?: AiProvider; ice: IcePolicy };

export function readSettings(environment: NodeJS.ProcessEnv): DevSettings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (!result.success) throw new StartupProblem(z.prettifyError(result.error));
  const { TURN_URLS, TURN_SECRET } = result.data;
  if (!TURN_URLS !== !TURN_SECRET) throw new StartupProblem('Set both TURN_URLS and TURN_SECRET.');
  const ice = TURN_URLS && TURN_SECRET ? coturnPolicy({ TURN_URLS, TURN_SECRET }) : directCalls;
  try {
    return { ...result.data, ice, model: modelProviderFromEnv(environment) };
  } catch (error) {
    throw new StartupProblem((error as Error).message);
  }
}
