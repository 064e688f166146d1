import { Screen } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AbsentConversation } from '../chat/conversation/AbsentConversation';
import { useConversation } from '../chat/hooks';
import { ParticipantList } from '../chat/ParticipantList';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import type { ScreenProps } from '../routes';
import { PulseOverview } from '../pulses/conversation/PulseOverview';
import { SearchRow } from '../search/chats/entrances';

export function PulseInfoScreen({ route }: ScreenProps<'PulseInfo'>): ReactElement {
  const { t } = useTranslation('pulses');
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  if (!conversation) return <AbsentConversation id={conversationId} checked />;
  return (
    <Screen header={<ScreenHeader title={t('info.title')} />}>
      <ParticipantList
        conversation={conversation}
        header={
          <PulseOverview
            conversation={conversation}
            search={<SearchRow conversation={conversation} />}
          />
        }
      />
    </Screen>
  );
}
