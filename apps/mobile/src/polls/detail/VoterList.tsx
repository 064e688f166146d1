import type { Poll, Voter } from '@hereabouts/contracts';
import { Chip, ChipGroup, EmptyState, FieldLabel, spacing } from '@hereabouts/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ParticipantRow } from '../../chat/ParticipantRow';
import { isolate } from '../../core/text/isolate';
import { List } from '../../core/ui/List';
import { QueryState } from '../../core/ui/QueryState';
import { ShowMore } from '../../core/ui/ShowMore';
import { useVoters } from '../queries';
import { chipLabels } from './chipLabels';

interface VoterListProps {
  poll: Poll;
  header: ReactNode;
}

export function VoterList({ poll, header }: VoterListProps): ReactElement {
  const { t } = useTranslation(['polls', 'chat']);
  const [option, setOption] = useState<number>();
  const voters = useVoters(poll, option);
  const filters = [
    { label: t('detail.everyone'), index: undefined },
    ...chipLabels(poll.options).map((label, index) => ({ label, index })),
  ];

  function choicesOf({ optionIndexes }: Voter): string {
    return optionIndexes.map(index => isolate(poll.options[index] ?? '')).join(' · ');
  }

  function ending({ length }: Voter[]): ReactNode {
    if (length === 0) {
      return <EmptyState compact tone="muted" icon="vote-outline" title={t('detail.nobody')} />;
    }
    return <ShowMore query={voters} label={t('chat:participant.more')} />;
  }

  return (
    <List
      data={voters.data}
      keyExtractor={({ person }) => person.id}
      renderItem={({ item }) => (
        <ParticipantRow person={item.person} isMe={item.mine} subtitle={choicesOf(item)} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.filters}>
            <FieldLabel label={t('detail.voters')} />
            <ChipGroup role="radiogroup" label={t('detail.voters')}>
              {filters.map(({ label, index }) => (
                <Chip
                  key={index ?? 'everyone'}
                  role="radio"
                  label={label}
                  selected={index === option}
                  onPress={() => setOption(index)}
                />
              ))}
            </ChipGroup>
          </View>
        </>
      }
      ListFooterComponent={
        <QueryState compact query={voters}>
          {ending}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
