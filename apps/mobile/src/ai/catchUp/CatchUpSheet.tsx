import { Banner, Button, EmptyState, Sheet, SkeletonRows } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../../chat/ChatContext';
import { useConversations } from '../../chat/hooks';
import { useHasLasted } from '../../core/services/hooks';
import { AiNotice } from '../AiNotice';
import { SLOW_ANSWER_MS, useCatchUpQuery } from '../queries';
import { SummaryCard } from './SummaryCard';

const MOST_SKELETONS = 4;

interface CatchUpSheetProps {
  backlog: string[];
  visible: boolean;
  onClose: () => void;
}

export function CatchUpSheet({ backlog, visible, onClose }: CatchUpSheetProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const navigation = useNavigation();
  const chat = useChat();
  const conversations = useConversations();
  const { data, error, isFetching, refetch } = useCatchUpQuery(backlog, visible);
  const slow = useHasLasted(SLOW_ANSWER_MS, isFetching);

  const cards = (data?.items ?? []).flatMap(card => {
    const conversation = conversations.find(({ id }) => id === card.conversationId);
    return conversation && conversation.lastReadSeq < card.throughSeq ? { card, conversation } : [];
  });
  const summarised = cards.filter(({ card }) => card.summary !== null);
  const leftOut = data?.conversationsLeftOut ?? 0;
  const caution = summarised.length > 0 ? t('catchUp.caution') : undefined;

  function readAll(): void {
    for (const { card } of summarised) chat.markRead(card.conversationId, card.throughSeq);
    onClose();
  }

  function openConversation(conversationId: string): void {
    onClose();
    navigation.navigate('Conversation', { conversationId });
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      closeLabel={t('common:close')}
      title={t('catchUp.title')}
      subtitle={isFetching ? t(slow ? 'catchUp.slow' : 'catchUp.loading') : caution}
      footer={
        summarised.length > 0 && (
          <Button icon="check-all" label={t('catchUp.readAll')} onPress={readAll} />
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
      {cards.map(({ card, conversation }) => (
        <SummaryCard
          key={conversation.id}
          card={card}
          conversation={conversation}
          onOpen={() => openConversation(conversation.id)}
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
