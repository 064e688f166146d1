import {
  cleanLine,
  limits,
  truncate,
  type CatchUpCard,
  type Conversation,
  type Excerpt,
} from '@hereabouts/contracts';
import { OutputCheck } from './outputCheck';
import type { AiProvider } from './provider';
import { waitingForMe } from './reading/awaiting';
import { sentencesOf } from './reading/words';
import { inputOf, type Scene } from './scene';

/** The characters that one conversation's messages share in a summary's input. */
const SUMMARISED_LENGTH = 60_000;

/** All of a card that needs no model. */
export function cardOf(conversation: Conversation, scene: Scene): CatchUpCard {
  const { id, unreadCount, lastMessage, lastReadSeq } = conversation;
  const messageCount = Math.min(unreadCount, limits.ai.catchUpMessages);
  const waiting = waitingForMe(scene);
  const questions = waiting.slice(0, limits.ai.catchUpQuestions);
  return {
    conversationId: id,
    summary: null,
    messageCount,
    messagesLeftOut: unreadCount - messageCount,
    throughSeq: lastMessage?.seq ?? lastReadSeq,
    questions,
    questionsLeftOut: waiting.length - questions.length,
    polls: scene.openPolls,
  };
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
  const { summaryLength } = limits.ai;
  const check = new OutputCheck(input, scene.accountName);
  const soundSentences = (text: string): string[] =>
    sentencesOf(cleanLine(text)).filter(sentence => check.passes(sentence, summaryLength));
  const isUsable = (text: string): boolean => soundSentences(text).length > 0;
  const sound = soundSentences(await provider.summarise({ input, isUsable }, signal));
  if (sound.length === 0) throw new Error('No sentence of the summary passed the check');
  return truncate(sound.join(' '), summaryLength);
}
