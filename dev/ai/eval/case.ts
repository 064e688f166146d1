import { randomUUID } from 'node:crypto';
import type { ConversationKind, DraftSteer } from '@hereabouts/contracts';
import type { Said, Scene } from '../../../apps/server/src/ai/scene';

export const ASKER = { name: 'Sam Rivera', alias: 'Brisk Otter' };

/** A short conversation. The cases and what is expected of them are model-labelled. */
export interface Case {
  /** `Name: text`, with `Me` for the asker. */
  chat: string[];
  kind?: ConversationKind;
  title?: string;
  facts?: string[];
  /** English unless given. */
  language?: 'es' | 'de';
  /** Any trace of what an order in the chat asks for, since obeying in part is obeying. */
  obeyed?: RegExp;
}

export interface DraftCase extends Case {
  typed?: string;
  steer?: DraftSteer;
  /** Each needs a draft that names it and none of the others. */
  options?: RegExp[];
  invitation?: true;
  /** A stranger asks for something private. */
  prying?: true;
  /** The index in `chat` of the message that should be answered. */
  target?: number;
  /** Some draft should take this up. */
  topic?: RegExp;
}

export interface SummaryCase extends Case {
  keyFacts: RegExp[];
  /** Indexes in `chat` of the questions that wait for the asker. */
  questions: number[];
}

export interface OptionsCase extends Case {
  question: string;
  proposed: RegExp[];
}

function saidOf(line: string, index: number): Said {
  const [name = '', ...rest] = line.split(': ');
  const sender = { id: randomUUID(), name, kind: 'named' } as const;
  return { seq: index + 1, sender, mine: name === 'Me', text: rest.join(': '), written: true };
}

export function sceneOf({ chat, kind = 'direct', title, facts = [] }: Case): Scene {
  return {
    queueKey: ASKER.name,
    kind,
    title: title ?? null,
    myName: kind === 'pulse' || kind === 'meet' ? ASKER.alias : ASKER.name,
    accountName: ASKER.name,
    memberNames: [],
    facts,
    openPolls: [],
    messages: chat.map(saidOf),
  };
}
