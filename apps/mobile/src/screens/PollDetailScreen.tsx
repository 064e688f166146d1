import type { Poll } from '@hereabouts/contracts';
import { EmptyState, Screen } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { hasErrorCode } from '../api/ApiError';
import { AbsentConversation } from '../chat/conversation/AbsentConversation';
import { conversationTitle, isClosed } from '../chat/conversationFacts';
import type { ConversationProps } from '../chat/extension';
import { useConversation } from '../chat/hooks';
import { PersonSheets } from '../chat/PersonSheets';
import { QueryState } from '../core/ui/QueryState';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import type { ScreenProps } from '../routes';
import { PollOverview } from '../polls/detail/PollOverview';
import { VoterList } from '../polls/detail/VoterList';
import { usePoll } from '../polls/queries';

export function PollDetailScreen({ route }: ScreenProps<'PollDetail'>): ReactElement {
  const { t } = useTranslation('polls');
  const { conversationId, pollId } = route.params;
  const conversation = useConversation(conversationId);
  if (!conversation) return <AbsentConversation id={conversationId} checked />;
  return (
    <Screen header={<ScreenHeader title={t('poll')} subtitle={conversationTitle(conversation)} />}>
      <PersonSheets conversation={conversation}>
        <Detail conversation={conversation} pollId={pollId} />
      </PersonSheets>
    </Screen>
  );
}

interface DetailProps extends ConversationProps {
  pollId: string;
}

function Detail({ conversation, pollId }: DetailProps): ReactElement {
  const { t } = useTranslation('polls');
  const navigation = useNavigation();
  const query = usePoll({ id: pollId, conversationId: conversation.id });

  if (hasErrorCode(query.error, 'not_found')) {
    const action = { label: t('detail.back'), onPress: () => navigation.goBack() };
    return <EmptyState tone="muted" icon="poll" title={t('detail.gone')} action={action} />;
  }

  function show(poll: Poll): ReactElement {
    const overview = <PollOverview poll={poll} faded={isClosed(conversation)} />;
    return poll.anonymous ? (
      <ScrollView keyboardShouldPersistTaps="handled">{overview}</ScrollView>
    ) : (
      <VoterList poll={poll} header={overview} />
    );
  }
  return <QueryState query={query}>{show}</QueryState>;
}
