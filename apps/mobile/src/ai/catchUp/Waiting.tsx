import { MINUTE_MS, type CatchUpCard } from '@hereabouts/contracts';
import { Icon, radius, spacing, Text, useTheme } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/services/hooks';
import { formatDuration } from '../../core/text/time';
import { personName } from '../../people/person';
import { PersonAvatar } from '../../people/PersonAvatar';

const PICTURE_SIZE = 28;

interface ItemListProps {
  label: string;
  items: { seq: number; picture: ReactNode; text: string; detail: string }[];
}

function ItemList({ label, items }: ItemListProps): ReactElement | null {
  const { colors } = useTheme();
  if (items.length === 0) return null;
  return (
    <View role="group" aria-label={label} style={styles.list}>
      <Text variant="tag" tone="accent">
        {label}
      </Text>
      {items.map(({ seq, picture, text, detail }) => (
        <View key={seq} style={[styles.item, { backgroundColor: colors.background }]}>
          {picture}
          <View style={styles.words}>
            <Text userText variant="secondary" weight="semiBold">
              {text}
            </Text>
            <Text variant="meta" tone="muted">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export function WaitingQuestions({ questions }: Pick<CatchUpCard, 'questions'>): ReactElement {
  const { t } = useTranslation('ai');
  const items = questions.map(({ seq, sender, text }) => ({
    seq,
    picture: <PersonAvatar person={sender} size={PICTURE_SIZE} />,
    text,
    detail: personName(sender),
  }));
  return <ItemList label={t('catchUp.questions')} items={items} />;
}

export function OpenPolls({ polls }: Pick<CatchUpCard, 'polls'>): ReactElement {
  const { t } = useTranslation('ai');
  const now = useNow(MINUTE_MS);
  const items = polls.flatMap(({ seq, question, closesAt, voted }) => {
    const msLeft = closesAt ? Date.parse(closesAt) - now : Infinity;
    if (msLeft <= 0) return [];
    const vote = t(voted ? 'catchUp.voted' : 'catchUp.notVoted');
    return {
      seq,
      picture: <Icon name="poll" tone="accent" size={PICTURE_SIZE} />,
      text: question,
      detail: closesAt ? t('catchUp.closing', { vote, duration: formatDuration(msLeft) }) : vote,
    };
  });
  return <ItemList label={t('catchUp.polls')} items={items} />;
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  words: { flex: 1 },
});
