import { SECOND_MS, type Conversation, type HistoryPage } from '@hereabouts/contracts';
import type { Timers } from '../../api/clock';
import type { Conversations } from './conversations';
import type { Histories } from './histories';

/** The socket tells of my arrival before the answer is sent, but either can get here first. */
const ARRIVAL_LAG_MS = SECOND_MS;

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

export function createJoining(
  conversations: Conversations,
  histories: Histories,
  clock: Timers
): Joining {
  const underWay = new Map<string, { changes: number }>();
  const unannounced = new Set<string>();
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
        if (heard.changes < 0) unannounced.add(id);
        clock.after(ARRIVAL_LAG_MS, () => unannounced.delete(id));
        return answer;
      } finally {
        underWay.delete(id);
        if (heard.changes > 0) void conversations.refresh(id);
      }
    },
    refreshOnChange(id) {
      const heard = underWay.get(id);
      if (heard) heard.changes += 1;
      else if (!unannounced.delete(id)) void conversations.refresh(id);
    },
    async refreshOnOpening(id) {
      if (!unopened.delete(id)) await conversations.refresh(id);
    },
  };
}
