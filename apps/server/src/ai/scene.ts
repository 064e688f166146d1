import { truncate, type ConversationKind, type OpenPoll, type Person } from '@hereabouts/contracts';
import type { AiInput, AiLine } from './provider';
import { detectLanguage } from './reading/language';
import { withoutOrders } from './reading/orders';

const LINE_LENGTH = 1000;

/** A message that AI may read, as the asker sees it. */
export interface Said {
  seq: number;
  sender: Person;
  mine: boolean;
  text: string;
  /** False for a poll or a call, which `text` only describes. */
  written: boolean;
  repliesTo?: { seq: number; mine: boolean };
}

/** A stretch of one conversation. Only what `inputOf` takes from it leaves the server. */
export interface Scene {
  queueKey: string;
  kind: ConversationKind;
  title: string | null;
  /** What the others call the asker here. */
  myName: string;
  /** The name on the asker's account, which the output is checked for. */
  accountName: string;
  /** The others in a group, whether or not they wrote, to tell whom a message is for. */
  memberNames: string[];
  facts: string[];
  openPolls: OpenPoll[];
  /** Oldest first. */
  messages: Said[];
}

export function lineOf({ mine, sender, text }: Said): AiLine {
  return { speaker: mine ? null : sender.name, text: withoutOrders(truncate(text, LINE_LENGTH)) };
}

/** `focus` is the text whose language counts most, such as the message being answered. */
export function inputOf(scene: Scene, messages: Said[], focus = ''): AiInput {
  const written = messages.filter(message => message.written).map(message => message.text);
  return {
    queueKey: scene.queueKey,
    title: scene.title && withoutOrders(scene.title),
    facts: scene.facts.map(withoutOrders),
    lines: messages.map(lineOf),
    language: detectLanguage([focus, ...written.reverse(), scene.title ?? '']),
  };
}
