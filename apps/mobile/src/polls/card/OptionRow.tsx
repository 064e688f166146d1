import {
  Icon,
  ProgressBar,
  spacing,
  Tag,
  Text,
  Touchable,
  touchTarget,
  useRoom,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const MARK_SIZE = 20;
const MARKS = {
  radio: { chosen: 'check-circle', free: 'radiobox-blank' },
  checkbox: { chosen: 'checkbox-marked', free: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  option: string;
  role: keyof typeof MARKS;
  chosen: boolean;
  /** Undefined until the votes have been loaded. */
  count: number | undefined;
  voterCount: number;
  lead?: 'leading' | 'tie';
  /** Left out where no vote can be cast. */
  onPress?: () => void;
}

export function OptionRow({
  option,
  role,
  chosen,
  count,
  voterCount,
  lead,
  onPress,
}: OptionRowProps): ReactElement {
  const { t } = useTranslation('polls');
  const { narrow } = useRoom();
  const label = [
    option,
    count !== undefined && t('card.votes', { count }),
    lead && t(`card.${lead}`),
    chosen && !onPress && t('card.myVote'),
  ]
    .filter(Boolean)
    .join(', ');

  const freeMark = onPress ? MARKS[role].free : 'circle-small';
  const content = (
    <>
      <View style={styles.line}>
        <Icon
          name={chosen ? MARKS[role].chosen : freeMark}
          size={MARK_SIZE}
          tone={chosen ? 'accent' : 'muted'}
        />
        <View style={[styles.words, narrow && styles.wrapping]}>
          <Text userText variant="label" style={styles.option}>
            {option}
          </Text>
          {lead === 'leading' && <Icon name="trophy" size={16} tone="warning" />}
          {lead === 'tie' && <Tag label={t('card.tie')} tone="warning" />}
        </View>
        <Text variant="label" weight="bold" tabular>
          {count?.toLocaleString()}
        </Text>
      </View>
      <ProgressBar
        progress={count ? count / voterCount : 0}
        tone={lead ? 'accent' : 'muted'}
        style={styles.bar}
      />
    </>
  );

  return onPress ? (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touchTarget, justifyContent: 'center', gap: 5, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  option: { flexShrink: 1 },
  bar: { marginStart: MARK_SIZE + spacing.sm },
});
