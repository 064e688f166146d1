import { Text, Touchable } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MessageCardProps } from '../../chat/extension';
import { useServices } from '../../core/services/services';
import { standingQuery } from '../queries';
import { useBallot, type ShownPoll } from '../useBallot';
import { BallotCard } from './BallotCard';
import { Footnote, Turnout } from './Turnout';

/** Why there are no votes to show, by the query's `fetchStatus`. */
const ABSENCE = { fetching: 'loading', paused: 'offline', idle: 'failed' } as const;

export function PollCard({ message, closed }: MessageCardProps<'poll'>): ReactElement | null {
  const { pollId: id, conversationId, text: question, poll } = message;
  if (!id || !question || !poll) return null;
  return <LiveCard poll={{ id, conversationId, question, ...poll }} faded={closed} />;
}

interface LiveCardProps {
  poll: ShownPoll;
  faded: boolean;
}

function LiveCard({ poll, faded }: LiveCardProps): ReactElement {
  const { t } = useTranslation(['polls', 'common']);
  const navigation = useNavigation();
  const { data, fetchStatus, refetch } = useQuery(standingQuery(useServices(), poll));
  const ballot = useBallot(poll, data, faded);
  const absence = data ? undefined : ABSENCE[fetchStatus];
  const { id: pollId, conversationId } = poll;

  return (
    <BallotCard ballot={ballot} faded={faded}>
      {absence ? <Footnote>{t(`card.${absence}`)}</Footnote> : <Turnout ballot={ballot} />}
      {absence === 'failed' ? (
        <Link label={t('common:tryAgain')} onPress={() => void refetch()} />
      ) : (
        <Link
          label={t('card.details')}
          onPress={() => navigation.navigate('PollDetail', { conversationId, pollId })}
        />
      )}
    </BallotCard>
  );
}

interface LinkProps {
  label: string;
  onPress: () => void;
}

function Link({ label, onPress }: LinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="meta" weight="semiBold" tone="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'flex-end', justifyContent: 'center' },
});
