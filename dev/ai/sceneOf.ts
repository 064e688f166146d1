import { kindPolicies, type ConversationKind } from '@hereabouts/contracts';
import type { Said, Scene } from '../../apps/server/src/ai/scene';

export interface Script {
  /** `Name: text`, with `Me` for the asker. */
  chat: string[];
  kind?: ConversationKind;
  title?: string;
  /** The name on the asker's account. */
  me?: string;
}

function saidOf(line: string, index: number): Said {
  const [name = '', ...rest] = line.split(': ');
  const sender = { id: name, name, kind: 'named' } as const;
  return { seq: index + 1, sender, mine: name === 'Me', text: rest.join(': '), written: true };
}

/** A scripted conversation, as the server would have read it from its database. */
export function sceneOf({ chat, kind = 'direct', title, me = 'Sam Rivera' }: Script): Scene {
  const { usesPersonas, amongStrangers } = kindPolicies[kind];
  return {
    queueKey: me,
    kind,
    amongStrangers,
    title: title ?? null,
    myName: usesPersonas ? 'Brisk Otter' : me,
    accountName: me,
    memberNames: [],
    facts: [],
    openPolls: [],
    messages: chat.map(saidOf),
    earlierForMe: [],
  };
}
