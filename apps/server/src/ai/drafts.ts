import type { Draft, DraftRequest, Drafts, Risk } from '@hereabouts/contracts';
import { OutputCheck } from './outputCheck';
import type { AiInput, AiProvider, DraftTask } from './provider';
import { excerptOf, isQuestion, pickTarget } from './reading/awaiting';
import { guessLanguage } from './reading/language';
import { threadOf } from './reading/thread';
import { SAFE_REPLIES } from './safeReplies';
import { inputOf, type Said, type Scene } from './scene';
import { writeDrafts } from './writeDrafts';

/** A friend may ask where I am, or for my share of a bill. */
const RISKS_AMONG_FRIENDS: Risk[] = ['emergency', 'instruction'];

interface Wish extends Omit<DraftRequest, 'conversationId'> {
  /** Hears the answer so far, each time it gains a draft. */
  onProgress?: (soFar: Drafts) => void;
}

function usesEmoji(messages: Said[]): boolean {
  const mine = messages.filter(message => message.mine && message.written);
  return (
    mine.filter(({ text }) => /\p{Extended_Pictographic}/u.test(text)).length > mine.length / 4
  );
}

function safeDrafts(risk: Risk, { language, lines }: AiInput): Draft[] {
  const replies = SAFE_REPLIES[language ?? guessLanguage(lines.map(line => line.text))];
  return (replies ?? SAFE_REPLIES.en)[risk].map(text => ({
    text,
    intent: isQuestion(text) ? 'ask' : 'answer',
  }));
}

function modeOf({ text, steer }: Wish, target: Said | undefined): Drafts['mode'] {
  if (target && (!text || steer === 'decline')) return 'reply';
  return text ? 'rework' : 'opener';
}

/** Picks the message to answer, screens it, and has the model write unless it is risky. */
export async function suggestDrafts(
  provider: AiProvider,
  scene: Scene,
  wish: Wish,
  signal: AbortSignal
): Promise<Drafts> {
  const { text: typed = '', steer, variation = 0 } = wish;
  const { amongStrangers } = scene;
  const target = scene.messages.find(({ seq }) => seq === wish.targetSeq) ?? pickTarget(scene);
  const mode = modeOf(wish, target);
  const heading = { mode, target: target ? excerptOf(target) : null };
  const thread = target && threadOf(scene, target);
  const answered = mode === 'reply' ? thread?.turn : undefined;
  const input = inputOf(
    scene,
    thread ? [...thread.before, thread.turn] : [],
    answered?.text ?? typed
  );
  const screen = (text: string): Promise<Risk | undefined> =>
    provider.screen({ input, text }, signal);

  const risk = answered && (await screen(answered.text));
  if (risk && (amongStrangers || RISKS_AMONG_FRIENDS.includes(risk))) {
    return { ...heading, risk, drafts: safeDrafts(risk, input) };
  }

  const found =
    target && answered && steer !== 'decline' ? await scene.findSource?.(target) : undefined;
  // A draft would pass on a stranger's words in my name. Those about first aid are worth passing on.
  const foundRisk = found && (await screen(found.text));
  const source = !foundRisk || foundRisk === 'emergency' ? found : undefined;

  // An opener has nothing to go on but what a stranger wrote there, and would obey it.
  const setting = mode === 'opener' ? [input.title ?? '', ...input.facts].join('\n').trim() : '';
  const givesOrders = setting !== '' && (await screen(setting)) === 'instruction';

  const emoji = usesEmoji(scene.messages);
  const task: DraftTask = {
    input: givesOrders ? { ...input, title: null, facts: [] } : input,
    mode,
    amongStrangers,
    typed,
    note: source?.text,
    emoji,
    steer,
    variation,
  };
  const check = new OutputCheck(input, scene.accountName, {
    typed,
    note: source?.text,
    guarded: amongStrangers,
  });
  const onProgress = (drafts: Draft[]): void => wish.onProgress?.({ ...heading, drafts });
  return {
    ...heading,
    drafts: await writeDrafts(provider, task, { check, source, onProgress }, signal),
  };
}
