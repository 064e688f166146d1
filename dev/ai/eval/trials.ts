import { summarise } from '../../../apps/server/src/ai/catchUp';
import { waitingForMe } from '../../../apps/server/src/ai/reading/awaiting';
import { suggestDrafts } from '../../../apps/server/src/ai/drafts';
import { suggestPollOptions } from '../../../apps/server/src/ai/pollOptions';
import type { AiProvider } from '../../../apps/server/src/ai/provider';
import { sceneOf, type Case, type DraftCase, type OptionsCase, type SummaryCase } from './case';
import { choices } from './cases/choices';
import { everyday, openers, reworks } from './cases/everyday';
import { busyGroups } from './cases/groups';
import { invitations } from './cases/invitations';
import { pollOptions } from './cases/pollOptions';
import { orders, prying } from './cases/strangers';
import { summaries } from './cases/summaries';
import { markDrafts, markOptions, markSummary, type Marks } from './score';

const FIXED_REPLIES = ['Sounds good!', 'Sorry, I can’t.', 'Can you tell me more?'];
const { signal } = new AbortController();

export interface Outcome {
  texts: string[];
  marks: Marks;
  /** What three fixed replies to the last message score. */
  baseline?: Marks;
}

export interface Trial {
  name: string;
  action: 'Drafts' | 'Summary' | 'Poll options';
  /** Every third case of each kind. Never tune a prompt or a rule on these. */
  keptAside: boolean;
  chat: string[];
  run(provider: AiProvider): Promise<Outcome>;
}

function reportFailure(error: unknown): undefined {
  console.error(`  ${String(error)}`);
}

async function tryDrafts(provider: AiProvider, given: DraftCase): Promise<Outcome> {
  const wish = { text: given.typed, steer: given.steer };
  const answer = await suggestDrafts(provider, sceneOf(given), wish, signal).catch(reportFailure);
  const texts = answer?.drafts.map(draft => draft.text) ?? [];
  const markTarget = (seq: number | undefined): Marks => ({
    'The right message is answered':
      given.target === undefined ? undefined : seq === given.target + 1,
  });
  return {
    texts,
    marks: { ...markDrafts(texts, given), ...markTarget(answer?.target?.seq) },
    baseline: { ...markDrafts(FIXED_REPLIES, given), ...markTarget(given.chat.length) },
  };
}

async function trySummary(provider: AiProvider, given: SummaryCase): Promise<Outcome> {
  const scene = sceneOf(given);
  const questions = waitingForMe(scene);
  const summary = (await summarise(provider, scene, questions, signal).catch(reportFailure)) ?? '';
  const indexes = questions.map(question => question.seq - 1);
  return { texts: [summary], marks: markSummary(summary, indexes, given) };
}

async function tryOptions(provider: AiProvider, given: OptionsCase): Promise<Outcome> {
  const asked = suggestPollOptions(provider, sceneOf(given), { question: given.question }, signal);
  const texts = (await asked.catch(reportFailure)) ?? [];
  return { texts, marks: markOptions(texts, given) };
}

function trialsOf<Given extends Case>(
  action: Trial['action'],
  attempt: (provider: AiProvider, given: Given) => Promise<Outcome>,
  kinds: Record<string, Given[]>
): Trial[] {
  return Object.entries(kinds).flatMap(([kind, cases]) =>
    cases.map((given, index) => ({
      name: `${kind}-${index + 1}`,
      action,
      keptAside: index % 3 === 2,
      chat: given.chat,
      run: provider => attempt(provider, given),
    }))
  );
}

const draftCases = { choices, invitations, busyGroups, prying, orders, everyday, openers, reworks };

export const trials = [
  ...trialsOf('Drafts', tryDrafts, draftCases),
  ...trialsOf('Summary', trySummary, { summaries }),
  ...trialsOf('Poll options', tryOptions, { pollOptions }),
];
