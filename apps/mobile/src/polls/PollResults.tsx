import { leadersOf } from '@hereabouts/contracts';
import { Button, ListRow, radius, useTheme } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SlotProps } from '../chat/extension';
import { usePolls } from './queries';
import { describeResult } from './wording';

const SHOWN_AT_FIRST = 2;

/** What was decided, for the closing card of a conversation that has faded. */
export function PollResults({ conversation }: SlotProps): ReactElement | null {
  const { t } = useTranslation('polls');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const conversationId = conversation.id;
  const { data: polls, hasNextPage, fetchNextPage, isFetchingNextPage } = usePolls(conversationId);
  const [expanded, setExpanded] = useState(false);
  if (!polls?.length) return null;

  const shown = expanded ? polls : polls.slice(0, SHOWN_AT_FIRST);
  return (
    <View style={[styles.results, { backgroundColor: colors.background }]}>
      {shown.map(poll => (
        <ListRow
          key={poll.id}
          chevron
          icon="poll"
          title={describeResult(leadersOf(poll))}
          subtitle={poll.question}
          onPress={() => navigation.navigate('PollDetail', { conversationId, pollId: poll.id })}
        />
      ))}
      {(shown.length < polls.length || hasNextPage) && (
        <Button
          variant="ghost"
          size="small"
          label={t('result.more')}
          loading={isFetchingNextPage}
          onPress={() => (expanded ? void fetchNextPage() : setExpanded(true))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { borderRadius: radius.input, overflow: 'hidden' },
});
