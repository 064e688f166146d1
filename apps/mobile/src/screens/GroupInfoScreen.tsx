import { EmptyState, Screen } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversation } from '../chat/hooks';
import { ParticipantList } from '../chat/ParticipantList';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { GroupDetails } from '../groups/GroupDetails';
import { LeaveGroup } from '../groups/LeaveGroup';
import type { ScreenProps } from '../routes';

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>): ReactElement {
  const { t } = useTranslation('people');
  const group = useConversation(route.params.conversationId);
  return (
    <Screen header={<ScreenHeader title={t('group.info')} />}>
      {group ? (
        <ParticipantList
          conversation={group}
          header={<GroupDetails group={group} />}
          footer={<LeaveGroup group={group} />}
        />
      ) : (
        <EmptyState icon="account-group-outline" tone="muted" title={t('group.gone')} />
      )}
    </Screen>
  );
}
