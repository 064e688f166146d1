import { MINUTE_MS, type CatchUpCard } from '@hereabouts/contracts';
import {
  Button,
  Icon,
  radius,
  spacing,
  Text,
  Touchable,
  touchTarget,
  useTheme,
} from '@hereabouts/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/services/hooks';
import { formatDuration } from '../../core/text/time';
import { personName } from '../../people/person';
import { PersonAvatar } from '../../people/PersonAvatar';

const PICTURE_SIZE = 28;
const SHOWN_AT_FIRST = 5;

interface ListProps {
  card: CatchUpCard;
  /** Opens the conversation, at a message if one is given. */
  onOpen: (seq?: number) => void;
}

interface ItemListProps extends Pick<ListProps, 'onOpen'> {
  label: string;
  items: { seq: number; picture: ReactNode; text: string; detail: string }[];
  /** How many more there are, which only the conversation shows. */
  leftOut?: number;
}

function ItemList({ label, items, leftOut = 0, onOpen }: ItemListProps): ReactElement | null {
  const { t } = useTranslation('ai');
  const { colors } = useTheme();
  const [unfolded, setUnfolded] = useState(false);
  if (items.length === 0) return null;
  const shown = unfolded ? items : items.slice(0, SHOWN_AT_FIRST);
  const more = items.length - shown.length + leftOut;
  return (
    <View role="group" aria-label={label} style={styles.list}>
      <Text variant="tag" tone="accent">
        {label}
      </Text>
      {shown.map(({ seq, picture, text, detail }) => (
        <Touchable
          key={seq}
          accessibilityHint={t('catchUp.openHint')}
          onPress={() => onOpen(seq)}
          style={[styles.item, { backgroundColor: colors.background }]}
        >
          {picture}
          <View style={styles.words}>
            <Text userText variant="secondary" weight="semiBold" numberOfLines={3}>
              {text}
            </Text>
            <Text variant="meta" tone="muted">
              {detail}
            </Text>
          </View>
          <Icon name="chevron-right" tone="muted" size={20} />
        </Touchable>
      ))}
      {more > 0 && (
        <Button
          size="small"
          variant="ghost"
          label={t(unfolded ? 'catchUp.moreInside' : 'catchUp.more', { count: more })}
          onPress={() => (unfolded ? onOpen() : setUnfolded(true))}
        />
      )}
    </View>
  );
}

export function WaitingForMe({ card, onOpen }: ListProps): ReactElement {
  const { t } = useTranslation('ai');
  const items = card.questions.map(({ seq, sender, text, reason }) => ({
    seq,
    picture: <PersonAvatar person={sender} size={PICTURE_SIZE} />,
    text,
    detail: t(`catchUp.reasons.${reason}`, { name: personName(sender) }),
  }));
  return (
    <ItemList
      label={t('catchUp.questions')}
      items={items}
      leftOut={card.questionsLeftOut}
      onOpen={onOpen}
    />
  );
}

export function OpenPolls({ card, onOpen }: ListProps): ReactElement {
  const { t } = useTranslation('ai');
  const now = useNow(MINUTE_MS);
  const items = card.polls.flatMap(({ seq, question, closesAt, voted }) => {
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
  return <ItemList label={t('catchUp.polls')} items={items} onOpen={onOpen} />;
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
  words: { flex: 1 },
});
