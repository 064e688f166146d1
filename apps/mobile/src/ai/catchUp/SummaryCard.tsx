import type { CatchUpCard, Conversation } from '@hereabouts/contracts';
import { Card, ListRow, Skeleton, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { conversationTitle } from '../../chat/conversationFacts';
import { ConversationPicture } from '../../chat/ConversationPicture';
import { AiNotice } from '../AiNotice';
import { useRetrySummary } from '../queries';
import { OpenPolls, WaitingQuestions } from './Waiting';

interface SummaryCardProps {
  card: CatchUpCard;
  conversation: Conversation;
  onOpen: () => void;
}

function FailedSummary({ conversationId }: Pick<CatchUpCard, 'conversationId'>): ReactElement {
  const { t } = useTranslation('ai');
  const { mutate, error, isPending } = useRetrySummary(conversationId);
  if (isPending) return <Skeleton height={40} />;
  return (
    <AiNotice action="catchup" error={error} failedTitle={t('catchUp.failed')} onRetry={mutate} />
  );
}

export function SummaryCard({ card, conversation, onOpen }: SummaryCardProps): ReactElement {
  const { t } = useTranslation('ai');
  const { summary, messageCount, messagesLeftOut } = card;
  const title = conversationTitle(conversation);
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
        onPress={onOpen}
      />
      <View style={styles.body}>
        {summary === null ? (
          <FailedSummary conversationId={conversation.id} />
        ) : (
          <Text userText variant="label">
            {summary}
          </Text>
        )}
        <WaitingQuestions questions={card.questions} />
        <OpenPolls polls={card.polls} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
