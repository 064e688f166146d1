import { leadersOf } from '@hereabouts/contracts';
import { Card, spacing, Text, touchTarget } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BallotProps } from '../useBallot';
import { OptionRow } from './OptionRow';
import { Outcome } from './Outcome';

interface BallotCardProps extends BallotProps {
  faded: boolean;
  /** The card's last line. */
  children: ReactNode;
}

export function BallotCard({ ballot, faded, children }: BallotCardProps): ReactElement {
  const { t } = useTranslation('polls');
  const { poll, standing, open, vote } = ballot;
  const { question, options, multi, anonymous } = poll;
  const { counts = [], voterCount = 0, myVote = [] } = standing ?? {};
  const leaders = leadersOf({ options, counts });
  const lead = leaders.length > 1 ? 'tie' : 'leading';
  const traits = [
    t('poll'),
    t(multi ? 'card.multi' : 'card.single'),
    anonymous && t('card.anonymous'),
  ];

  function toggle(index: number): void {
    if (myVote.includes(index)) vote(myVote.filter(chosen => chosen !== index));
    else vote(multi ? [...myVote, index] : [index]);
  }

  return (
    <Card testID="poll" padding="none" style={styles.card}>
      <Text variant="tag" tone="muted">
        {traits.filter(Boolean).join(' · ')}
      </Text>
      <Text userText variant="rowTitle" style={styles.question}>
        {question}
      </Text>
      <View role={open && standing && !multi ? 'radiogroup' : 'group'} aria-label={question}>
        {options.map((option, index) => (
          <OptionRow
            key={option}
            option={option}
            role={multi ? 'checkbox' : 'radio'}
            chosen={myVote.includes(index)}
            count={counts[index]}
            voterCount={voterCount}
            lead={leaders.includes(option) ? lead : undefined}
            onPress={open && standing ? () => toggle(index) : undefined}
          />
        ))}
      </View>
      {standing?.state === 'closed' && (
        <Outcome poll={poll} leaders={leaders} hasRunoff={standing.hasRunoff} faded={faded} />
      )}
      <View style={styles.footer}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  question: { marginVertical: spacing.xs },
  footer: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
