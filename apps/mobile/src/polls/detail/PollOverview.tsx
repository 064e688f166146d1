import { MINUTE_MS, pollEndpoints, type Poll } from '@hereabouts/contracts';
import { Banner, Button, spacing } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmRequest } from '../../core/ui/ConfirmRequest';
import { useNow, useTimeLeft } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { formatDayAndTime, formatDuration } from '../../core/text/time';
import { applyNews } from '../cache';
import { BallotCard } from '../card/BallotCard';
import { Turnout } from '../card/Turnout';
import { useBallot } from '../useBallot';

interface PollOverviewProps {
  poll: Poll;
  faded: boolean;
}

export function PollOverview({ poll, faded }: PollOverviewProps): ReactElement {
  const { t } = useTranslation('polls');
  const { api, queryClient } = useServices();
  const ballot = useBallot(poll, poll, faded);
  const [closing, setClosing] = useState(false);
  const canWithdraw = ballot.open && !!ballot.standing?.myVote.length;
  const canClose = ballot.open && poll.canClose;

  async function close({ id }: Poll): Promise<void> {
    applyNews(queryClient, poll, await api.call(pollEndpoints.close, { params: { id } }));
  }

  return (
    <View style={styles.overview}>
      <BallotCard ballot={ballot} faded={faded}>
        <Turnout ballot={ballot} />
      </BallotCard>
      {ballot.open && poll.closesAt !== null && <TimeLeft closesAt={poll.closesAt} />}
      {poll.anonymous && (
        <Banner
          tone="muted"
          icon="incognito"
          title={t('detail.anonymous')}
          subtitle={t('detail.anonymousBody')}
        />
      )}
      {(canWithdraw || canClose) && (
        <View style={styles.actions}>
          {canWithdraw && (
            <Button
              variant="secondary"
              size="small"
              label={t('detail.withdraw')}
              onPress={() => ballot.vote([])}
              style={styles.action}
            />
          )}
          {canClose && (
            <Button
              variant="secondary"
              size="small"
              label={t('detail.close')}
              onPress={() => setClosing(true)}
              style={styles.action}
            />
          )}
        </View>
      )}
      <ConfirmRequest
        subject={closing ? poll : null}
        title={t('detail.closeTitle')}
        body={t('detail.closeBody')}
        confirmLabel={t('detail.close')}
        request={close}
        onClose={() => setClosing(false)}
      />
    </View>
  );
}

function TimeLeft({ closesAt }: { closesAt: string }): ReactElement {
  const { t } = useTranslation('polls');
  const duration = formatDuration(useTimeLeft(Date.parse(closesAt)));
  const time = formatDayAndTime(closesAt, useNow(MINUTE_MS));
  return (
    <Banner
      icon="timer-sand"
      title={t('detail.timeLeft', { duration })}
      subtitle={t('deadline.at', { time })}
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
