import {
  Banner,
  Button,
  EmptyState,
  onDemand,
  Sheet,
  SkeletonRows,
  Text,
} from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../../chat/ChatContext';
import { useConversations } from '../../chat/hooks';
import { useHasLasted } from '../../core/services/hooks';
import { AiNotice } from '../AiNotice';
import { SLOW_ANSWER_MS } from '../queries';
import { useCatchUpQuery, useRetrySummaries, type ShownCard } from './queries';
import { SummaryCard } from './SummaryCard';

const MOST_SKELETONS = 4;

interface CatchUpSheetProps {
  backlog: string[];
  visible: boolean;
  onClose: () => void;
}

function notSummarised({ summary, messageCount, messagesLeftOut }: ShownCard): number {
  return messagesLeftOut + (summary === null ? messageCount : 0);
}

export const CatchUpSheet = onDemand(MountedCatchUpSheet, props => props.visible);

function MountedCatchUpSheet({ backlog, visible, onClose }: CatchUpSheetProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const navigation = useNavigation();
  const chat = useChat();
  const conversations = useConversations();
  const { data, error, isFetching, refetch } = useCatchUpQuery(backlog, visible);
  const retry = useRetrySummaries();

  const cards = (data?.items ?? []).flatMap(card => {
    const conversation = conversations.find(({ id }) => id === card.conversationId);
    return conversation && conversation.lastReadSeq < card.throughSeq ? { card, conversation } : [];
  });
  const working = isFetching || cards.some(({ card }) => card.awaits);
  const slow = useHasLasted(SLOW_ANSWER_MS, working);
  const sharedError = cards.every(({ card }) => card.error) ? cards[0]?.card.error : undefined;
  const uncovered = cards.reduce((sum, { card }) => sum + notSummarised(card), 0);
  const leftOut = data?.conversationsLeftOut ?? 0;
  const caution = cards.some(({ card }) => card.summary) ? t('catchUp.caution') : undefined;

  function readAll(): void {
    for (const { card } of cards) chat.markRead(card.conversationId, card.throughSeq);
    onClose();
  }

  function openConversation(conversationId: string, seq?: number): void {
    onClose();
    navigation.navigate('Conversation', { conversationId, seq });
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      closeLabel={t('common:close')}
      title={t('catchUp.title')}
      subtitle={working ? t(slow ? 'catchUp.slow' : 'catchUp.loading') : caution}
      footer={
        cards.length > 0 && (
          <>
            {uncovered > 0 && (
              <Text variant="meta" tone="muted" align="center">
                {t('catchUp.uncovered', { count: uncovered })}
              </Text>
            )}
            <Button icon="check-all" label={t('catchUp.readAll')} onPress={readAll} />
          </>
        )
      }
    >
      {isFetching && (
        <SkeletonRows
          variant="card"
          label={t('common:loading')}
          count={Math.min(backlog.length, MOST_SKELETONS)}
        />
      )}
      {error && !isFetching && (
        <AiNotice
          large
          action="catchup"
          error={error}
          failedTitle={t('catchUp.failed')}
          onRetry={() => void refetch()}
        />
      )}
      {sharedError !== undefined && (
        <AiNotice
          action="catchup"
          error={sharedError}
          failedTitle={t('catchUp.failed')}
          onRetry={() => retry()}
        />
      )}
      {cards.map(({ card, conversation }) => (
        <SummaryCard
          key={conversation.id}
          card={card}
          conversation={conversation}
          showsSummary={sharedError === undefined}
          onOpen={seq => openConversation(conversation.id, seq)}
        />
      ))}
      {leftOut > 0 && (
        <Banner
          tone="muted"
          icon="information-outline"
          title={t('catchUp.leftOut', { count: leftOut })}
        />
      )}
      {data && cards.length + leftOut === 0 && (
        <EmptyState compact icon="check-all" title={t('catchUp.done')} />
      )}
    </Sheet>
  );
}
