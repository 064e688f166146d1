import type { Participant } from '@hereabouts/contracts';
import { spacing, Tag } from '@hereabouts/design';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerEvent } from '../core/services/hooks';
import { List } from '../core/ui/List';
import { QueryState } from '../core/ui/QueryState';
import { loadMoreOf, ShowMore } from '../core/ui/ShowMore';
import { useChat } from './ChatContext';
import type { ConversationProps } from './extension';
import { HostBadge } from './HostBadge';
import { ParticipantRow } from './ParticipantRow';
import { PersonSheets } from './PersonSheets';
import { useParticipants } from './useParticipants';

interface ParticipantListProps extends ConversationProps {
  /** Sorts or filters the people. All of them are then fetched, so it doesn't suit a crowd. */
  arrange?: (participants: Participant[]) => Participant[];
  /** Shown when `arrange` leaves nobody. */
  empty?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

export function ParticipantList({
  conversation,
  arrange,
  empty,
  header,
  footer,
}: ParticipantListProps): ReactElement {
  const { t } = useTranslation('chat');
  const chat = useChat();
  const query = useParticipants(conversation.id);
  const people = arrange && query.data ? arrange(query.data) : query.data;

  const fetchRest = arrange && loadMoreOf(query);
  useEffect(() => fetchRest?.(), [fetchRest]);

  // A crowd is not told of each arrival, so the count held may be older than this list.
  useEffect(() => void chat.refresh(conversation.id), [chat, conversation.id]);
  useServerEvent('conversation.changed', ({ conversationId }) => {
    if (conversationId === conversation.id) void query.refetch();
  });

  return (
    <PersonSheets conversation={conversation}>
      <List
        data={people}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ParticipantRow
            person={item}
            isMe={item.id === conversation.me.id}
            trailing={
              item.role === 'admin' ? (
                <Tag label={t('participant.admin')} />
              ) : (
                item.host && <HostBadge person={item} />
              )
            }
          />
        )}
        onEndReached={loadMoreOf(query)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<>{header}</>}
        ListFooterComponent={
          <>
            {people?.length === 0 && empty}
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
