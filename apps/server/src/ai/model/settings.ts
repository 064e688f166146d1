import { limits, SECOND_MS } from '@hereabouts/contracts';
import { z } from 'zod';

const count = z.coerce.number().int().positive();

/** The environment variables that say where the operator's model runs. */
export const modelSettingsSchema = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/ }).overwrite(url => url.replace(/\/+$/, '')),
  /** Ollama needs the name; llama.cpp serves the model it was started with. */
  AI_MODEL: z.string().default('default'),
  AI_API_KEY: z.string().optional(),
  AI_CONTEXT_TOKENS: count.min(2048).default(4096),
  AI_CONCURRENCY: count.default(4),
  AI_TIMEOUT_MS: count.max(limits.ai.waitMs).default(30 * SECOND_MS),
});
export type ModelSettings = z.infer<typeof modelSettingsSchema>;
