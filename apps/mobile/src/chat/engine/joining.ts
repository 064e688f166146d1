import type { Conversation, HistoryPage } from '@hereabouts/contracts';
import type { Conversations } from './conversations';
import type { Histories } from './histories';

/** All that a conversation's screen first draws. */
interface FirstScreen {
  conversation: Conversation;
  history: HistoryPage;
}

export interface Joining {
  /** Sends a request that adds me to a conversation, and keeps what its answer brings. */
  join: <Answer extends FirstScreen>(id: string, request: () => Promise<Answer>) => Promise<Answer>;
  /** Each fetches the conversation again, unless the answer to joining it says as much. */
  refreshOnChange: (id: string) => void;
  refreshOnOpening: (id: string) => Promise<void>;
}

export function createJoining(conversations: Conversations, histories: Histories): Joining {
  const underWay = new Map<string, { changes: number }>();
  const unopened = new Set<string>();

  return {
    async join(id, request) {
      const heard = { changes: 0 };
      underWay.set(id, heard);
      try {
        const answer = await request();
        histories.adopt(id, answer.history);
        conversations.adopt(answer.conversation);
        unopened.add(id);
        // One change is my own arrival.
        heard.changes -= 1;
        return answer;
      } finally {
        underWay.delete(id);
        if (heard.changes > 0) void conversations.refresh(id);
      }
    },
    refreshOnChange(id) {
      const heard = underWay.get(id);
      if (heard) heard.changes += 1;
      else void conversations.refresh(id);
    },
    async refreshOnOpening(id) {
      if (!unopened.delete(id)) await conversations.refresh(id);
    },
  };
}
