import { spacing, Tag } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerEvent } from '../core/services/hooks';
import { List } from '../core/ui/List';
import { QueryState } from '../core/ui/QueryState';
import { loadMoreOf, ShowMore } from '../core/ui/ShowMore';
import type { ConversationProps } from './extension';
import { ParticipantRow } from './ParticipantRow';
import { PersonSheets } from './PersonSheets';
import { useParticipants } from './useParticipants';

interface ParticipantListProps extends ConversationProps {
  header?: ReactNode;
  footer?: ReactNode;
}

export function ParticipantList({
  conversation,
  header,
  footer,
}: ParticipantListProps): ReactElement {
  const { t } = useTranslation('chat');
  const query = useParticipants(conversation.id);

  useServerEvent('conversation.changed', ({ conversationId }) => {
    if (conversationId === conversation.id) void query.refetch();
  });

  return (
    <PersonSheets conversation={conversation}>
      <List
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ParticipantRow
            person={item}
            isMe={item.id === conversation.me.id}
            trailing={item.role === 'admin' && <Tag label={t('participant.admin')} />}
          />
        )}
        onEndReached={loadMoreOf(query)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<>{header}</>}
        ListFooterComponent={
          <>
            <QueryState compact query={query}>
              {() => <ShowMore query={query} label={t('participant.more')} />}
            </QueryState>
            {footer}
          </>
        }
      />
    </PersonSheets>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
