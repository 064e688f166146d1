import { cleanLine, limits, truncate, type Excerpt } from '@hereabouts/contracts';
import { OutputCheck } from './outputCheck';
import type { AiProvider } from './provider';
import { excerptOf, questionsForMe } from './reading/awaiting';
import { sentencesOf } from './reading/words';
import { inputOf, type Scene } from './scene';

const QUESTIONS_PER_CARD = 5;
/** The characters that one conversation's messages share in a summary's input. */
const SUMMARISED_LENGTH = 60_000;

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
  const length = Math.floor(SUMMARISED_LENGTH / scene.messages.length);
  // A long message is cut to its start, so what it asks me is put first.
  const messages = scene.messages.map(message => {
    const asked = questions.find(question => question.seq === message.seq);
    const buried = asked && message.text.length > limits.message.quoteLength;
    const text = buried ? `${asked.text} … ${message.text}` : message.text;
    return { ...message, text: truncate(text, length) };
  });
  const input = inputOf(scene, messages);
  const written = cleanLine(await provider.summarise({ input }, signal));

  const { summaryLength } = limits.ai;
  const check = new OutputCheck(input, scene.accountName);
  const sound = sentencesOf(written).filter(sentence => check.passes(sentence, summaryLength));
  if (sound.length === 0) throw new Error('No sentence of the summary passed the check');
  return truncate(sound.join(' '), summaryLength);
}
