import type { Conversation } from '@hereabouts/contracts';
import { EmptyState, SearchField, spacing } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ParticipantList } from '../chat/ParticipantList';
import { isolate } from '../core/text/isolate';
import { arrangeMembers } from './arrangeMembers';
import { GroupDetails } from './GroupDetails';
import { LeaveGroup } from './LeaveGroup';

/** Fewer people are taken in at a glance. */
const SEARCH_FROM = 8;

interface GroupMembersProps {
  group: Conversation;
}

/** The body of Group info. A search hides the rest, so that its results show above the keyboard. */
export function GroupMembers({ group }: GroupMembersProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const [query, setQuery] = useState('');
  const searching = query !== '';
  return (
    <ParticipantList
      conversation={group}
      arrange={members => arrangeMembers(members, group.me.id, query)}
      header={
        <>
          {!searching && <GroupDetails group={group} />}
          {(searching || group.participantCount >= SEARCH_FROM) && (
            <View style={styles.search}>
              <SearchField
                label={t('group.search')}
                clearLabel={t('common:clear')}
                value={query}
                onChangeText={setQuery}
              />
            </View>
          )}
        </>
      }
      empty={
        <EmptyState
          compact
          tone="muted"
          icon="account-search-outline"
          title={t('group.noMatch', { query: isolate(query.trim()) })}
        />
      }
      footer={!searching && <LeaveGroup group={group} />}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
