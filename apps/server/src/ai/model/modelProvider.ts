import { hash } from 'node:crypto';
import { limits, SECOND_MS, type Risk } from '@hereabouts/contracts';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { AiInput, AiProvider, ScreenTask, SummaryTask } from '../provider';
import { createCompletions } from './completions';
import { draftsIn } from './draftForms';
import { draftPrompt } from './draftPrompt';
import { optionsPrompt } from './optionsPrompt';
import { createLanes, type Lane } from './queue';
import { screen } from './screening';
import { modelSettingsSchema, type ModelSettings } from './settings';
import { summaryPrompts } from './summaryPrompt';

/** A catch-up asks for up to ten summaries at once, each of far more text than a draft reads. */
const SUMMARY_TIMEOUTS = 4;
/** Ends before the app, and Node's own `fetch`, stop waiting. */
const LONGEST_SUMMARY_MS = limits.ai.waitMs - 10 * SECOND_MS;

/** High enough to give other words than the likeliest, which were of no use. */
const RETRY_TEMPERATURE = 0.8;

const REMEMBERED_SCREENINGS = 10_000;

type Run = <Answer>(
  input: AiInput,
  signal: AbortSignal,
  call: (signal: AbortSignal) => Promise<Answer>
) => Promise<Answer>;

/** Runs calls in a lane, each within `ms`. Time spent waiting for a turn counts too. */
function runner(lane: Lane, ms: number): Run {
  return async ({ queueKey }, signal, call) => {
    // Not AbortSignal.timeout: inside AbortSignal.any, Node 20 may collect it before it fires.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(new Error('The model took too long')), ms);
    try {
      const either = AbortSignal.any([signal, timeout.signal]);
      return await lane(queueKey, either, () => call(either));
    } finally {
      clearTimeout(timer);
    }
  };
}

function createModelProvider(settings: ModelSettings): AiProvider {
  const { AI_CONTEXT_TOKENS: context, AI_TIMEOUT_MS: timeoutMs } = settings;
  const complete = createCompletions(settings);
  const lanes = createLanes(settings.AI_CONCURRENCY);
  const quick = runner(lanes.quick, timeoutMs);
  const slow = runner(lanes.summaries, Math.min(timeoutMs * SUMMARY_TIMEOUTS, LONGEST_SUMMARY_MS));

  const screened = new LRUCache<string, { risk: Risk | undefined }>({ max: REMEMBERED_SCREENINGS });

  /** Asking for other drafts, or in another tone, doesn't wait for the same verdict again. */
  async function screenOnce(
    { input, text }: ScreenTask,
    signal: AbortSignal
  ): Promise<Risk | undefined> {
    // Kept by member, or a quick answer would tell what someone else had been sent.
    const key = hash('sha256', `${input.queueKey} ${text}`);
    const verdict = screened.get(key) ?? {
      risk: await quick(input, signal, timed => screen(text, prompt => complete(prompt, timed))),
    };
    screened.set(key, verdict);
    return verdict.risk;
  }

  async function summarise(task: SummaryTask, signal: AbortSignal): Promise<string> {
    const sentences: string[] = [];
    for (const prompt of summaryPrompts(task, context)) {
      let { summary } = await complete(prompt, signal);
      if (!task.isUsable(summary)) {
        ({ summary } = await complete({ ...prompt, temperature: RETRY_TEMPERATURE }, signal));
      }
      sentences.push(summary.trim().replace(/[\p{L}\p{N}]$/u, '$&.'));
    }
    return [...new Set(sentences)].join(' ');
  }

  return {
    screen: screenOnce,
    draft: (task, signal, onReady) =>
      quick(task.input, signal, async timed => {
        const listener = (written: string): void => onReady(draftsIn(written));
        return draftsIn(
          JSON.stringify(await complete(draftPrompt(task, context), timed, listener))
        );
      }),
    summarise: (task, signal) => slow(task.input, signal, timed => summarise(task, timed)),
    listOptions: (task, signal) =>
      quick(task.input, signal, async timed => {
        const { options } = await complete(optionsPrompt(task, context), timed);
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
