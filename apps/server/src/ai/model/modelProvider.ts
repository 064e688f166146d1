import { z } from 'zod';
import type { AiProvider } from '../provider';
import { createCompletions } from './completions';
import { draftPrompt } from './draftPrompt';
import { optionsPrompt } from './optionsPrompt';
import { modelSettingsSchema } from './settings';
import { summaryPrompt } from './summaryPrompt';

/** The provider for the model at `AI_BASE_URL`, or none when that is not set. */
export function modelProviderFromEnv(
  env: Record<string, string | undefined>
): AiProvider | undefined {
  if (!env.AI_BASE_URL) return undefined;
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data: settings, error } = modelSettingsSchema.safeParse(given);
  if (error) throw new Error(`The AI settings are not valid:\n${z.prettifyError(error)}`);

  const complete = createCompletions(settings);
  const context = settings.AI_CONTEXT_TOKENS;
  return {
    draft: async (task, signal) =>
      Object.values(await complete(draftPrompt(task, context), signal)),
    summarise: async (task, signal) =>
      (await complete(summaryPrompt(task, context), signal)).summary,
    listOptions: async (task, signal) =>
      (await complete(optionsPrompt(task, context), signal)).options,
  };
}
