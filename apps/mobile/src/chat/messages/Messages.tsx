import { shownAsReadSeq } from '@hereabouts/contracts';
import { EmptyState, SkeletonRows, ThemeProvider } from '@hereabouts/design';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useChat } from '../ChatContext';
import type { ComposerProps } from '../composer/composerModel';
import { conversationTitle, hasManyVoices, isClosed } from '../conversationFacts';
import { useKindExtension, type SlotProps } from '../extension';
import { useChatState } from '../hooks';
import { useUnseenMentions } from '../mentions/useUnseenMentions';
import { NotLoaded } from '../NotLoaded';
import { LinkOpener } from './LinkOpener';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { LoadingMessages } from './MoreMessages';
import { RowContext, type RowSetting } from './RowContext';
import { buildRows, rowKey, type Row } from './rows';
import { useJumps, type Destination } from './useJumps';
import { useQueuedChanges } from './useQueuedChanges';
import { useReading } from './useReading';
import { useUnreadMark } from './useUnreadMark';

/** How often the older part of the history has been let go. */
function useCutCount(fromSeq = 0): number {
  const [last, setLast] = useState({ fromSeq, cuts: 0 });
  if (fromSeq !== last.fromSeq)
    setLast({ fromSeq, cuts: last.cuts + Number(fromSeq > last.fromSeq) });
  return last.cuts;
}

interface MessagesProps extends ComposerProps {
  destination: Destination;
}

/** The body of a conversation, in whichever state it is. */
export function Messages({ conversation, composer, destination }: MessagesProps): ReactElement {
  const { t } = useTranslation();
  const { id, kind, me } = conversation;
  const readSeq = shownAsReadSeq(conversation);
  const closed = isClosed(conversation);
  const history = useChatState(state => state.histories[id]);
  const unsent = useChatState(
    useShallow(state => state.outbox.filter(({ conversationId }) => conversationId === id))
  );
  const {
    mark: unread,
    skipsAhead,
    markBacklog,
  } = useUnreadMark({ conversation, composer }, history);
  const [readAtOpening] = useState(conversation.lastReadSeq);
  const list = useRef<FlashListRef<Row>>(null);
  const jumps = useJumps({ conversationId: id, listRef: list, destination, startSeq: unread?.seq });
  const { leap, highlightedSeq, awaited, goTo, goToEnd, forgetLeap } = jumps;
  const { shown, unsavedSeqs } = useQueuedChanges(id, jumps.shown);
  const cuts = useCutCount(shown?.fromSeq);
  const rows = useMemo(
    () => buildRows({ history, shown, unsent, unread, me, readSeq, unsavedSeqs }),
    [history, shown, unsent, unread, me, readSeq, unsavedSeqs]
  );
  useEffect(() => composer.sent.subscribe(goToEnd), [composer, goToEnd]);

  const { seqs: mentionSeqs, markSeen } = useUnseenMentions(id, readAtOpening);
  const [nextMention] = mentionSeqs;
  const readUpTo = useReading(id);
  // The end may stand in for unread messages that have yet to load. Only going there reads past them.
  const isStandIn = skipsAhead && !leap;
  const onSeen = useCallback(
    (seqs: number[]) => {
      if (isStandIn) return;
      readUpTo(Math.max(0, ...seqs));
      markSeen(seqs);
    },
    [isStandIn, markSeen, readUpTo]
  );
  const stopAtBacklog = useCallback(() => {
    markBacklog?.();
    forgetLeap();
  }, [forgetLeap, markBacklog]);
  const goToMention = useCallback(() => {
    if (!nextMention) return;
    goTo(nextMention);
    markSeen([nextMention]);
  }, [goTo, markSeen, nextMention]);

  // Held by key, so that the menu follows its message from queued to sent to deleted.
  const [menuKey, setMenuKey] = useState<string>();
  const menuRow = menuKey ? rows.findLast(({ key }) => key === menuKey) : undefined;
  const isRequest = conversation.request !== undefined;
  const setting = useMemo<RowSetting>(
    () => ({
      kind,
      closed,
      isRequest,
      goTo,
      myId: me.id,
      openMenu: message => setMenuKey(rowKey(message)),
    }),
    [kind, closed, isRequest, goTo, me.id]
  );

  // Rows that are about to give way to the destination's would only mislead.
  if (awaited.seq && awaited === destination)
    return <SkeletonRows label={t('loading')} variant="bubble" />;
  if (rows.length === 0) return <NoMessages conversation={conversation} composer={composer} />;
  return (
    <RowContext value={setting}>
      <LinkOpener>
        <ThemeProvider drained={closed}>
          <MessageList
            // It picks its starting point once, and copes badly with losing most of its rows.
            key={`${cuts}/${leap ? `leap ${leap.count}` : `${unread?.seq}+${unread?.count}`}`}
            leap={leap}
            onJumpToLatest={goToEnd}
            ref={list}
            conversationId={id}
            rows={rows}
            fromSeq={shown?.fromSeq ?? 0}
            toSeq={shown?.toSeq}
            onSeen={onSeen}
            onBacklog={markBacklog && stopAtBacklog}
            mentionCount={mentionSeqs.length}
            onJumpToMention={goToMention}
            highlightedSeq={highlightedSeq}
          />
        </ThemeProvider>
        {!!awaited.seq && <LoadingMessages side="earlier" />}
        <MessageMenu
          conversation={conversation}
          composer={composer}
          item={menuRow?.kind === 'message' ? menuRow : null}
          onClose={() => setMenuKey(undefined)}
        />
      </LinkOpener>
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
