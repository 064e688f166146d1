import { EmptyState, ThemeProvider } from '@hereabouts/design';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useChat } from '../ChatContext';
import type { ComposerProps } from '../composer/composerModel';
import { conversationTitle, hasManyVoices, isClosed } from '../conversationFacts';
import { useKindExtension, type SlotProps } from '../extension';
import { useChatState } from '../hooks';
import { NotLoaded } from '../NotLoaded';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { RowContext, type RowSetting } from './RowContext';
import { buildRows, rowKey, type Row } from './rows';
import { useJumps } from './useJumps';
import { useWithPendingReactions } from './useReact';
import { useUnreadMark } from './useUnreadMark';

/** How often the older part of the history has been let go. */
function useCutCount(fromSeq = 0): number {
  const [last, setLast] = useState({ fromSeq, cuts: 0 });
  if (fromSeq !== last.fromSeq)
    setLast({ fromSeq, cuts: last.cuts + Number(fromSeq > last.fromSeq) });
  return last.cuts;
}

/** The body of a conversation, in whichever state it is. */
export function Messages({ conversation, composer }: ComposerProps): ReactElement {
  const { id, kind, me, othersReadSeq } = conversation;
  const closed = isClosed(conversation);
  const stored = useChatState(state => state.histories[id]);
  const history = useWithPendingReactions(id, stored);
  const unsent = useChatState(
    useShallow(state => state.outbox.filter(({ conversationId }) => conversationId === id))
  );
  const unread = useUnreadMark({ conversation, composer }, history);
  const cuts = useCutCount(history?.fromSeq);
  const rows = useMemo(
    () => buildRows({ history, unsent, unread, me, othersReadSeq }),
    [history, unsent, unread, me, othersReadSeq]
  );

  const list = useRef<FlashListRef<Row>>(null);
  const { leap, highlightedSeq, goTo, goToEnd } = useJumps(id, rows, list);
  useEffect(() => composer.sent.subscribe(goToEnd), [composer, goToEnd]);

  // Held by key, so that the menu follows its message from queued to sent to deleted.
  const [menuKey, setMenuKey] = useState<string>();
  const menuRow = menuKey ? rows.findLast(({ key }) => key === menuKey) : undefined;
  const setting = useMemo<RowSetting>(
    () => ({ kind, closed, goTo, myId: me.id, openMenu: message => setMenuKey(rowKey(message)) }),
    [kind, closed, goTo, me.id]
  );

  if (rows.length === 0) return <NoMessages conversation={conversation} composer={composer} />;
  return (
    <RowContext value={setting}>
      <ThemeProvider drained={closed}>
        <MessageList
          // It picks its starting point once, and copes badly with losing most of its rows.
          key={`${cuts}/${leap ? `leap ${leap.count}` : unread?.seq}`}
          leap={leap}
          onJumpToLatest={goToEnd}
          ref={list}
          conversationId={id}
          rows={rows}
          highlightedSeq={highlightedSeq}
        />
      </ThemeProvider>
      <MessageMenu
        conversation={conversation}
        composer={composer}
        item={menuRow?.kind === 'message' ? menuRow : null}
        onClose={() => setMenuKey(undefined)}
      />
    </RowContext>
  );
}

function NoMessages(slot: SlotProps): ReactElement {
  const { t } = useTranslation('chat');
  const { id, kind } = slot.conversation;
  const { histories } = useChat();
  const { EmptyHint } = useKindExtension(kind);
  const fetched = useChatState(state => typeof state.histories[id]?.syncedRev === 'number');
  const error = useChatState(state => state.historyErrors[id]);

  if (!fetched && slot.conversation.lastMessage) {
    return <NotLoaded shape="bubble" error={error} onRetry={() => histories.sync(id)} />;
  }
  if (EmptyHint) return <EmptyHint {...slot} />;
  const name = conversationTitle(slot.conversation);
  return (
    <EmptyState
      icon="hand-wave-outline"
      title={t('empty.title')}
      body={hasManyVoices(kind) ? t('empty.group') : t('empty.direct', { name })}
    />
  );
}
