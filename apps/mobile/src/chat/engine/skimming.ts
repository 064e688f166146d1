import {
  alertLevelOf,
  kindPolicies,
  limits,
  type Conversation,
  type ServerEventOf,
} from '@hereabouts/contracts';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { together, type Unsubscribe } from '../../api/signal';
import type { Socket } from '../../api/socket';
import type { Conversations } from './conversations';
import type { Histories } from './histories';
import { put, type ChatStore } from './state';
import { withDigest, withLifetime } from './summary';

/** So few changes are worth fetching unasked, to be readable without signal. */
const FEW_CHANGES = 10;

export interface Skimming {
  /** Whether its history is let fall behind. The list is still right, and deletions still come. */
  expectsGaps: (id: string) => boolean;
  /** Fetches the list, and with it whatever a lost connection has cost. */
  refreshList: () => Promise<void>;
  /** `histories.sync`, unless that would fetch the talk that skimming has saved. */
  keepUp: (id: string) => void;
  /** Tells the server, if other conversations are now to be skimmed. */
  update: () => void;
  listen: () => Unsubscribe;
}

interface SkimmingOptions {
  store: ChatStore;
  socket: Socket;
  foreground: StoreApi<boolean>;
  conversations: Conversations;
  histories: Histories;
}

/** Asks for less of the pulses that are not on screen and whose ordinary messages raise no alert. */
export function createSkimming(options: SkimmingOptions): Skimming {
  const { store, socket, foreground, conversations, histories } = options;
  let skimmed = new Set<string>();
  let connection = { hasCaughtUp: false };

  const expectsGaps = (id: string): boolean => connection.hasCaughtUp && skimmed.has(id);
  const tellServer = (): boolean => socket.send({ type: 'skim', conversationIds: [...skimmed] });

  function canSkim(conversation: Conversation): boolean {
    const isShown = foreground.getState() && histories.isHeld(conversation.id);
    return (
      kindPolicies[conversation.kind].openToJoin && alertLevelOf(conversation) !== 'all' && !isShown
    );
  }

  function update(): void {
    const wanted = Object.values(store.getState().conversations).filter(canSkim);
    const before = skimmed;
    skimmed = new Set(wanted.slice(0, limits.skimming.conversations).map(({ id }) => id));
    if (shallow(before, skimmed)) return;
    tellServer();
    for (const id of before) if (!skimmed.has(id) && histories.isKept(id)) void histories.sync(id);
  }

  function changesBehind(id: string): number {
    const state = store.getState();
    return (state.conversations[id]?.rev ?? 0) - (state.histories[id]?.syncedRev ?? 0);
  }

  function keepUp(id: string): void {
    const state = store.getState();
    const isOwed = !expectsGaps(id) || id in state.historyErrors;
    if (isOwed || changesBehind(id) <= FEW_CHANGES) return void histories.sync(id);
    const mayShowOldNames = state.histories[id]?.epoch !== state.conversations[id]?.epoch;
    if (mayShowOldNames) put(store, 'histories', id, undefined);
  }

  function receiveDigest(digest: ServerEventOf<'message.digest'>): void {
    const id = digest.message.conversationId;
    conversations.update(id, held => withLifetime(withDigest(held, digest), digest.lifetime));
    const history = store.getState().histories[id];
    // The last digest comes once the server hears that skimming has ended.
    if (!skimmed.has(id)) return void histories.sync(id);
    // Its newest page will open sooner than all that it has missed.
    const isFarBehind = changesBehind(id) > limits.conversation.historyPage;
    if (history && history.syncedRev !== null && isFarBehind && !histories.isHeld(id)) {
      put(store, 'histories', id, { ...history, syncedRev: null });
    }
  }

  async function refreshList(): Promise<void> {
    const askedOn = connection;
    await conversations.refreshAll();
    if (!store.getState().listError) askedOn.hasCaughtUp = true;
  }

  return {
    expectsGaps,
    keepUp,
    update,
    refreshList,
    listen() {
      update();
      return together([
        store.subscribe((state, previous) => {
          if (state.conversations !== previous.conversations) update();
        }),
        foreground.subscribe(update),
        socket.on('message.digest', receiveDigest),
        socket.onResync(() => {
          connection = { hasCaughtUp: false };
          if (skimmed.size > 0) tellServer();
          void refreshList();
        }),
      ]);
    },
  };
}
