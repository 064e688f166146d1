import { limits, MINUTE_MS } from '@hereabouts/contracts';
import { spacing, Text } from '@hereabouts/design';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChatState } from '../../chat/hooks';
import { useNow, useTimeLeft } from '../../core/services/hooks';
import { formatDuration, formatTime, isSameDay } from '../../core/text/time';
import type { BallotProps } from '../useBallot';

export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="meta" tone="muted" style={styles.footnote}>
      {children}
    </Text>
  );
}

/** "5 of 6 voted · closes 21:30". */
export function Turnout({ ballot: { poll, standing, open } }: BallotProps): ReactElement {
  const { t } = useTranslation('polls');
  const voters = standing?.voterCount ?? 0;
  const present = useChatState(state => state.conversations[poll.conversationId]?.participantCount);
  // Votes stay when their voters leave.
  const people = Math.max(standing?.participantCount ?? present ?? 0, voters);
  return (
    <Footnote>
      {t('card.voted', { voters: voters.toLocaleString(), people: people.toLocaleString() })}
      {open ? poll.closesAt && <Closes at={poll.closesAt} /> : ` · ${t('card.closed')}`}
    </Footnote>
  );
}

function Closes({ at }: { at: string }): string {
  const { t } = useTranslation('polls');
  const msLeft = useTimeLeft(Date.parse(at));
  const when =
    isSameDay(at, useNow(MINUTE_MS)) && msLeft >= limits.fading.lastMinutesMs
      ? t('card.closes', { time: formatTime(at) })
      : t('card.closesIn', { duration: formatDuration(msLeft) });
  return ` · ${when}`;
}

const styles = StyleSheet.create({
  footnote: { flexShrink: 1, paddingVertical: spacing.sm },
});
