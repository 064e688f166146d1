import type { Conversation } from '@hereabouts/contracts';
import { Card, ListRow, Skeleton, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { conversationTitle } from '../../chat/conversationFacts';
import { ConversationPicture } from '../../chat/ConversationPicture';
import { AiNotice } from '../AiNotice';
import { useRetrySummaries, type ShownCard } from './queries';
import { OpenPolls, WaitingForMe } from './Waiting';

interface SummaryCardProps {
  card: ShownCard;
  conversation: Conversation;
  /** Off where the sheet says once, for all its cards, why there is none. */
  showsSummary: boolean;
  onOpen: (seq?: number) => void;
}

function Summary({ card }: Pick<SummaryCardProps, 'card'>): ReactElement {
  const { t } = useTranslation('ai');
  const retry = useRetrySummaries();
  if (card.summary !== null) {
    return (
      <Text userText variant="label">
        {card.summary}
      </Text>
    );
  }
  if (card.awaits) {
    return (
      <View role="progressbar" aria-label={t('catchUp.summarising')} style={styles.lines}>
        <Skeleton />
        <Skeleton width="60%" />
      </View>
    );
  }
  return (
    <AiNotice
      action="catchup"
      error={card.error}
      failedTitle={t('catchUp.failed')}
      onRetry={() => retry(card.conversationId)}
    />
  );
}

export function SummaryCard({
  card,
  conversation,
  showsSummary,
  onOpen,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation('ai');
  const { messageCount, messagesLeftOut } = card;
  const title = conversationTitle(conversation);
  const hasBody = showsSummary || card.questions.length + card.polls.length > 0;
  const extent =
    messagesLeftOut > 0
      ? t('catchUp.newestOnly', { covered: messageCount, total: messageCount + messagesLeftOut })
      : t('catchUp.unread', { count: messageCount });

  return (
    <Card padding="none" aria-label={title} testID="summary">
      <ListRow
        strong
        chevron
        leading={<ConversationPicture conversation={conversation} size={36} />}
        title={title}
        subtitle={extent}
        aria-label={t('catchUp.open', { title })}
        onPress={() => onOpen()}
      />
      {hasBody && (
        <View style={styles.body}>
          {showsSummary && <Summary card={card} />}
          <WaitingForMe card={card} onOpen={onOpen} />
          <OpenPolls card={card} onOpen={onOpen} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall as two lines of a summary, so that little moves when it arrives.
  lines: { gap: spacing.sm, paddingVertical: spacing.xs },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
