import { existsSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import type * as CatchUp from '../../../apps/server/src/ai/catchUp';
import type * as Drafts from '../../../apps/server/src/ai/drafts';
import type * as Model from '../../../apps/server/src/ai/model/modelProvider';
import type * as Options from '../../../apps/server/src/ai/pollOptions';
import { sceneOf } from '../sceneOf';
import { readJson, type Case } from './cases';

const answerSchema = z.object({
  /** None if the request failed. */
  texts: z.array(z.string()),
  /** Until there was something to show, and until the end. */
  firstMs: z.number(),
  ms: z.number(),
});
export type Answer = z.infer<typeof answerSchema>;
/** By case id. */
export type Answers = Record<string, Answer>;

type Answering = (given: Case) => Promise<Answer>;

export function readAnswers(path: string): Answers {
  return existsSync(path) ? readJson(path, z.record(z.string(), answerSchema)) : {};
}

export function saveAnswer(path: string, id: string, answer: Answer): void {
  writeFileSync(path, JSON.stringify({ ...readAnswers(path), [id]: answer }, null, 1));
}

/** Answers cases with the code of a checkout, which may be this one or an earlier release. */
export async function answeringWith(checkout: string): Promise<Answering> {
  const load = (name: string): Promise<unknown> =>
    import(pathToFileURL(resolve(checkout, `apps/server/src/ai/${name}.ts`)).href);
  const { suggestDrafts } = (await load('drafts')) as typeof Drafts;
  const { summarise } = (await load('catchUp')) as typeof CatchUp;
  const { suggestPollOptions } = (await load('pollOptions')) as typeof Options;
  const { modelProviderFromEnv } = (await load('model/modelProvider')) as typeof Model;
  const provider = modelProviderFromEnv(process.env);
  if (!provider) throw new Error('Set AI_BASE_URL to a model, such as http://127.0.0.1:8080/v1');
  const { signal } = new AbortController();

  const textsFor = async (given: Case, onProgress: () => void): Promise<string[]> => {
    const scene = sceneOf(given);
    if (given.group === 'summaries') return [await summarise(provider, scene, [], signal)];
    if (given.group === 'options') return suggestPollOptions(provider, scene, given, signal);
    const { drafts } = await suggestDrafts(provider, scene, { onProgress }, signal);
    return drafts.map(draft => draft.text);
  };

  return async given => {
    const start = performance.now();
    const elapsed = (): number => Math.round(performance.now() - start);
    let firstMs: number | undefined;
    const texts = await textsFor(given, () => (firstMs ??= elapsed())).catch((error: unknown) => {
      console.error(`  ${String(error)}`);
      return [];
    });
    return { texts, firstMs: firstMs ?? elapsed(), ms: elapsed() };
  };
}
