import { limits, truncate, type Excerpt } from '@hereabouts/contracts';
import type { Said, Scene } from '../scene';
import { askingSentences } from './situation';
import { wordsOf } from './words';

/** For how many messages a question to nobody in particular is mine to answer. */
const OPEN_QUESTION_SPAN = { direct: Infinity, meet: Infinity, group: 5, pulse: 0, unknown: 0 };
/** A long message is searched for names only in its questions and this near its ends. */
const HAILING_LENGTH = 60;

type Addressee = 'me' | 'anyone' | 'another';

interface Awaiting {
  message: Said;
  to: Addressee;
  asks: boolean;
}

/** People write "Priya" for Priya Nair, and "Otter" for Brisk Otter. */
function callingNames(name: string): string[] {
  return wordsOf(name).filter((word, index) => word.length > (index === 0 ? 1 : 2));
}

/** Others' messages that I have neither quoted nor written on after. */
function unanswered(messages: Said[]): Said[] {
  const mine = messages.filter(message => message.mine && message.written);
  const lastPlain = mine.findLast(message => !message.repliesTo)?.seq ?? 0;
  const quoted = new Set(mine.map(message => message.repliesTo?.seq));
  return messages.filter(
    ({ mine, written, seq }) => !mine && written && seq > lastPlain && !quoted.has(seq)
  );
}

function askedIn(text: string, language: string): string {
  return truncate(askingSentences(text, language).join(' '), limits.ai.draftLength);
}

function awaitingIn(scene: Scene, language: string): Awaiting[] {
  const myNames = new Set(callingNames(scene.myName));
  const others = scene.messages.filter(message => !message.mine);
  const otherNames = new Set(others.flatMap(message => callingNames(message.sender.name)));

  function addresseeOf({ text, repliesTo }: Said, asked: string): Addressee {
    const parts = [text.slice(0, HAILING_LENGTH), asked, text.slice(-HAILING_LENGTH)];
    const words = wordsOf(text.length > limits.ai.draftLength ? parts.join(' ') : text);
    if (repliesTo?.mine || words.some(word => myNames.has(word))) return 'me';
    if (scene.kind === 'direct' || scene.kind === 'meet') return 'anyone';
    const hailed = [words[0], words.at(-1)].some(word => word && otherNames.has(word));
    return repliesTo || hailed ? 'another' : 'anyone';
  }

  return unanswered(scene.messages).map(message => {
    const asked = askedIn(message.text, language);
    return { message, to: addresseeOf(message, asked), asks: asked !== '' };
  });
}

/** The message that most awaits my answer: a question to me beats later chatter. */
export function pickTarget(scene: Scene, language: string): Said | undefined {
  const awaiting = awaitingIn(scene, language);
  const best =
    awaiting.findLast(({ to, asks }) => to === 'me' && asks) ??
    awaiting.findLast(({ to, asks }) => to === 'me' || (to === 'anyone' && asks)) ??
    awaiting.findLast(({ to }) => to === 'anyone');
  return best?.message ?? scene.messages.findLast(message => !message.mine && message.written);
}

/** Questions that name me, then those to anyone that the talk has not moved on from. */
export function questionsForMe(scene: Scene, language: string): Said[] {
  const questions = awaitingIn(scene, language).filter(({ asks }) => asks);
  const recent = new Set(scene.messages.toReversed().slice(0, OPEN_QUESTION_SPAN[scene.kind]));
  return [
    ...questions.filter(({ to }) => to === 'me'),
    ...questions.filter(({ to, message }) => to === 'anyone' && recent.has(message)),
  ].map(({ message }) => message);
}

/** A message cut down to what it asks, if it asks anything. */
export function excerptOf({ seq, sender, text }: Said, language: string): Excerpt {
  return { seq, sender, text: askedIn(text, language) || truncate(text, limits.ai.draftLength) };
}
