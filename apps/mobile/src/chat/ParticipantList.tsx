import type { Participant } from '@hereabouts/contracts';
import { ListRow, spacing, Tag } from '@hereabouts/design';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerEvent } from '../core/hooks';
import { QueryState } from '../core/QueryState';
import { loadMoreOf, ShowMore } from '../core/ShowMore';
import { personName } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';
import type { ConversationProps } from './extension';
import { PersonSheets, usePersonSheets } from './PersonSheets';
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
      <FlashList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <Row participant={item} isMe={item.id === conversation.me.id} />}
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

interface RowProps {
  participant: Participant;
  isMe: boolean;
}

function Row({ participant, isMe }: RowProps): ReactElement {
  const { t } = useTranslation('chat');
  const sheets = usePersonSheets();
  const name = personName(participant);
  return (
    <ListRow
      strong
      title={isMe ? t('participant.me', { name }) : name}
      leading={<PersonAvatar person={participant} />}
      trailing={participant.role === 'admin' && <Tag label={t('participant.admin')} />}
      onPress={isMe ? undefined : () => sheets.show(participant)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
