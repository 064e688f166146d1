import { limits, SECOND_MS } from '@hereabouts/contracts';
import { z } from 'zod';
import type { AiInput, AiLine, AiProvider, DraftTask, SummaryTask } from '../provider';
import { createCompletions } from './completions';
import { draftPrompt, withoutStrays } from './draftPrompt';
import { examplesIn } from './examples';
import { optionsPrompt } from './optionsPrompt';
import { createLanes, type Lane } from './queue';
import { modelSettingsSchema, type ModelSettings } from './settings';
import { summaryPrompts } from './summaryPrompt';

/** A catch-up asks for up to ten summaries at once, each of far more text than a draft reads. */
const SUMMARY_TIMEOUTS = 4;
/** Ends before the app, and Node's own `fetch`, stop waiting. */
const LONGEST_SUMMARY_MS = limits.ai.waitMs - 10 * SECOND_MS;

type Call<Task, Answer> = (task: Task, signal: AbortSignal) => Promise<Answer>;

/** Time spent waiting for a turn counts too. */
function within<Task extends { input: AiInput }, Answer>(
  ms: number,
  lane: Lane,
  call: Call<Task, Answer>
): Call<Task, Answer> {
  return async (task, signal) => {
    // Not AbortSignal.timeout: inside AbortSignal.any, Node 20 may collect it before it fires.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(new Error('The model took too long')), ms);
    try {
      const either = AbortSignal.any([signal, timeout.signal]);
      return await lane(task.input.queueKey, either, () => call(task, either));
    } finally {
      clearTimeout(timer);
    }
  };
}

function createModelProvider(settings: ModelSettings): AiProvider {
  const { AI_CONTEXT_TOKENS: context, AI_TIMEOUT_MS: timeoutMs } = settings;
  const complete = createCompletions(settings);
  const lanes = createLanes(settings.AI_CONCURRENCY);

  async function draft(task: DraftTask, signal: AbortSignal): Promise<string[]> {
    // Asked to answer an order, a model may agree to it even unread.
    if (task.situation === 'order') return examplesIn(task.input.language).order.slice(1);
    return withoutStrays(Object.values(await complete(draftPrompt(task, context), signal)), task);
  }

  /** A long backlog is summarised stretch by stretch, and then those summaries are. */
  async function summarise({ input }: SummaryTask, signal: AbortSignal): Promise<string> {
    const lines: AiLine[] = [];
    for (const prompt of summaryPrompts({ input }, context)) {
      const { summary } = await complete(prompt, signal);
      lines.push({ speaker: `Part ${lines.length + 1}`, text: summary });
    }
    if (lines.length > 1) return summarise({ input: { ...input, lines } }, signal);
    return lines[0]?.text ?? '';
  }

  return {
    draft: within(timeoutMs, lanes.quick, draft),
    summarise: within(
      Math.min(timeoutMs * SUMMARY_TIMEOUTS, LONGEST_SUMMARY_MS),
      lanes.summaries,
      summarise
    ),
    listOptions: within(timeoutMs, lanes.quick, async (task, signal) => {
      const { options } = await complete(optionsPrompt(task, context), signal);
      return options;
    }),
  };
}

/** The provider for the model at `AI_BASE_URL`, or none when that is not set. */
export function modelProviderFromEnv(
  env: Record<string, string | undefined>
): AiProvider | undefined {
  if (!env.AI_BASE_URL) return undefined;
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data: settings, error } = modelSettingsSchema.safeParse(given);
  if (error) throw new Error(`The AI settings are not valid:\n${z.prettifyError(error)}`);
  return createModelProvider(settings);
}
