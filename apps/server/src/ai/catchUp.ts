import { cleanLine, limits, truncate, type Excerpt } from '@hereabouts/contracts';
import { OutputCheck } from './outputCheck';
import type { AiProvider } from './provider';
import { excerptOf, questionsForMe } from './reading/awaiting';
import { inputOf, type Scene } from './scene';

const QUESTIONS_PER_CARD = 5;

/** Found by rule in the whole of each message, so that no model can overlook or invent one. */
export function waitingQuestions(scene: Scene): Excerpt[] {
  const { language } = inputOf(scene, scene.messages);
  return questionsForMe(scene, language)
    .slice(0, QUESTIONS_PER_CARD)
    .sort((a, b) => a.seq - b.seq)
    .map(message => excerptOf(message, language));
}

export async function summarise(
  provider: AiProvider,
  scene: Scene,
  questions: Excerpt[],
  signal: AbortSignal
): Promise<string> {
  // A long message may be cut to its start, so what it asks me is put first.
  const messages = scene.messages.map(message => {
    const asked = questions.find(question => question.seq === message.seq);
    const buried = asked && message.text.length > limits.ai.draftLength;
    return buried ? { ...message, text: `${asked.text} … ${message.text}` } : message;
  });
  const input = inputOf(scene, messages);
  const written = cleanLine(await provider.summarise({ input }, signal));
  const summary = truncate(written, limits.ai.summaryLength);
  if (!new OutputCheck(input, scene.accountName).passes(summary, limits.ai.summaryLength)) {
    throw new Error('The summary did not pass the check');
  }
  return summary;
}
