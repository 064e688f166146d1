import { limits, truncate } from '@hereabouts/contracts';
import { Banner, Button, spacing } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShownPoll } from '../useBallot';
import { describeResult } from '../wording';

/** By the number of leading options. */
const LOOKS = [
  { icon: 'poll', tone: 'muted' },
  { icon: 'trophy', tone: 'accent' },
] as const;
const TIE_LOOK = { icon: 'scale-balance', tone: 'warning' } as const;

interface OutcomeProps {
  poll: ShownPoll;
  leaders: string[];
  hasRunoff: boolean;
  faded: boolean;
}

export function Outcome({ poll, leaders, hasRunoff, faded }: OutcomeProps): ReactElement {
  const { t } = useTranslation('polls');
  const navigation = useNavigation();
  const isTie = leaders.length > 1;

  function startRunoff(): void {
    const { id, conversationId, anonymous } = poll;
    const question = truncate(
      t('runoff.question', { question: poll.question }),
      limits.poll.questionLength
    );
    const runoff = { runoffOf: id, question, options: leaders, anonymous };
    navigation.navigate('PollComposer', { conversationId, runoff });
  }

  return (
    <View style={styles.outcome}>
      <Banner
        {...(LOOKS[leaders.length] ?? TIE_LOOK)}
        title={isTie ? t('result.tied') : describeResult(leaders)}
        subtitle={hasRunoff ? t('runoff.started') : undefined}
      />
      {isTie && !hasRunoff && !faded && (
        <Button variant="secondary" size="small" label={t('runoff.start')} onPress={startRunoff} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: spacing.sm, marginTop: spacing.sm },
});
