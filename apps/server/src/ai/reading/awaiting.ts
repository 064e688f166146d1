import {
  foldText,
  kindPolicies,
  limits,
  truncate,
  type Excerpt,
  type Waiting,
} from '@hereabouts/contracts';
import { asks } from '../../search/questions/question';
import type { Said, Scene } from '../scene';
import { callingNames, namingIn } from './names';
import { sentencesOf } from './words';

/** Not the one inside a link. */
const QUESTION_MARK = /\?(?![\w=&])|[¿？؟]/;
/** A long message is searched for names only in its questions and this near its ends. */
const HAILING_LENGTH = 60;

type Addressee = 'me' | 'anyone' | 'another';

interface Awaiting {
  message: Said;
  to: Addressee;
  hasQuestion: boolean;
}

export function isQuestion(text: string): boolean {
  return QUESTION_MARK.test(text);
}

/** Such as "Can you call me.", which ends in a full stop. */
function opensAsQuestion(text: string): boolean {
  const [opening = ''] = sentencesOf(text.slice(0, HAILING_LENGTH));
  return asks(foldText(opening).replace(/\.\s*$/, ''));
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

export function askedIn(text: string): string {
  return truncate(sentencesOf(text).filter(isQuestion).join(' '), limits.ai.draftLength);
}

function awaitingIn({ kind, myName, memberNames, messages }: Scene): Awaiting[] {
  const { hasPeer, openToJoin } = kindPolicies[kind];
  const myNames = new Set(callingNames(myName));
  const writers = messages.filter(message => !message.mine).map(({ sender }) => sender.name);
  const otherNames = new Set([...memberNames, ...writers].flatMap(callingNames));

  function addresseeOf({ text, forMe, repliesTo }: Said, asked: string): Addressee {
    const parts = [text.slice(0, HAILING_LENGTH), asked, text.slice(-HAILING_LENGTH)];
    const hailing = text.length > limits.ai.draftLength ? parts.join('\n') : text;
    const namesMe = namingIn(hailing, myNames);
    if (forMe || repliesTo?.mine || namesMe === 'surely') return 'me';
    if (hasPeer) return 'anyone';
    if (repliesTo || namingIn(hailing, otherNames)) return 'another';
    return namesMe && !openToJoin ? 'me' : 'anyone';
  }

  return unanswered(messages).map(message => {
    const asked = askedIn(message.text);
    return { message, to: addresseeOf(message, asked), hasQuestion: asked !== '' };
  });
}

/** The message that most awaits my answer: a question to me beats later chatter. */
export function pickTarget(scene: Scene): Said | undefined {
  const awaiting = awaitingIn(scene);
  /** In a group, what someone else says after a question to anyone has probably answered it. */
  const isOpen = ({ message }: Awaiting, index: number): boolean =>
    kindPolicies[scene.kind].openToJoin ||
    awaiting
      .slice(index)
      .every(next => next.to === 'another' || next.message.sender.id === message.sender.id);
  const best =
    awaiting.findLast(({ to, hasQuestion }) => to === 'me' && hasQuestion) ??
    awaiting.findLast(
      (item, index) =>
        item.to === 'me' || (item.to === 'anyone' && item.hasQuestion && isOpen(item, index))
    ) ??
    awaiting.findLast(({ to }) => to === 'anyone');
  return best?.message ?? scene.messages.findLast(message => !message.mine && message.written);
}

/** A message cut down to what it asks, if it asks anything. */
export function excerptOf({ seq, sender, text }: Said): Excerpt {
  return { seq, sender, text: askedIn(text) || truncate(text, limits.ai.draftLength) };
}

/**
 * What is said to me, then what is asked of anyone, each newest first. Found by rule in the whole
 * of each message, so that no model can overlook or invent one. A crowd's questions aren't mine.
 */
export function waitingForMe(scene: Scene): Waiting[] {
  const { hasPeer, openToJoin } = kindPolicies[scene.kind];
  const newestFirst = awaitingIn({
    ...scene,
    messages: [...scene.earlierForMe, ...scene.messages],
  }).reverse();

  function reasonOf(item: Awaiting): Waiting['reason'] | undefined {
    if (item.message.repliesTo?.mine) return 'reply';
    if (item.to === 'me') return item.hasQuestion ? 'question' : 'mention';
    if ((item.hasQuestion || opensAsQuestion(item.message.text)) && !openToJoin) return 'question';
    return hasPeer && item === newestFirst[0] ? 'last' : undefined;
  }

  return (['me', 'anyone'] as const)
    .flatMap(addressee => newestFirst.filter(({ to }) => to === addressee))
    .flatMap(item => {
      const reason = reasonOf(item);
      return reason ? { ...excerptOf(item.message), reason } : [];
    });
}
