import { EmptyState, Screen } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversation } from '../chat/hooks';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { GroupMembers } from '../groups/GroupMembers';
import type { ScreenProps } from '../routes';

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>): ReactElement {
  const { t } = useTranslation('people');
  const group = useConversation(route.params.conversationId);
  return (
    <Screen header={<ScreenHeader title={t('group.info')} />}>
      {group ? (
        <GroupMembers group={group} />
      ) : (
        <EmptyState icon="account-group-outline" tone="muted" title={t('group.gone')} />
      )}
    </Screen>
  );
}
