import { EmptyState, Screen } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatState } from '../chat/hooks';
import { isArchived } from '../chat/list/arrangement';
import { ChatList } from '../chat/list/ChatList';
import { ScreenHeader } from '../core/ui/ScreenHeader';

export function ArchivedChatsScreen(): ReactElement {
  const { t } = useTranslation('everyday');
  const hasAny = useChatState(state => Object.values(state.conversations).some(isArchived));
  return (
    <Screen header={<ScreenHeader title={t('archive.title')} />}>
      {hasAny ? (
        <ChatList archived />
      ) : (
        <EmptyState
          icon="archive-outline"
          title={t('archive.emptyTitle')}
          body={t('archive.emptyBody')}
        />
      )}
    </Screen>
  );
}
