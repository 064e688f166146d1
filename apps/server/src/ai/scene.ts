import {
  truncate,
  type ConversationKind,
  type DraftSource,
  type OpenPoll,
  type Person,
} from '@hereabouts/contracts';
import type { AiInput, AiLine } from './provider';
import { detectLanguage } from './reading/language';

const LINE_LENGTH = 1500;

/** A message that AI may read, as the asker sees it. */
export interface Said {
  seq: number;
  sender: Person;
  mine: boolean;
  text: string;
  /** False for a poll or a call, which `text` only describes. */
  written: boolean;
  /** It replies to me or mentions me. */
  forMe?: boolean;
  repliesTo?: { seq: number; mine: boolean };
}

/** A stretch of one conversation. Only what `inputOf` takes from it leaves the server. */
export interface Scene {
  queueKey: string;
  kind: ConversationKind;
  amongStrangers: boolean;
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
  /** Unread replies and mentions from before the stretch, oldest first. */
  earlierForMe: Said[];
  /** In a pulse: looks up what was said about a question at any time. */
  findSource?: (question: Said) => Promise<DraftSource | undefined>;
}

function lineOf({ mine, sender, text }: Said): AiLine {
  return { speaker: mine ? null : sender.name, text: truncate(text, LINE_LENGTH) };
}

/** `focus` is the text whose language counts most, such as the message being answered. */
export function inputOf(scene: Scene, messages: Said[], focus = ''): AiInput {
  const written = scene.messages.filter(message => message.written).map(message => message.text);
  return {
    queueKey: scene.queueKey,
    title: scene.title,
    facts: scene.facts,
    lines: messages.map(lineOf),
    language: detectLanguage([focus, ...written.reverse(), scene.title ?? '']),
  };
}
