import { waveEndpoints, type MeetInterest, type Wave } from '@hereabouts/contracts';
import { Button, radius, spacing, Text, useWholeLine, useTheme } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/ApiError';
import { useConversation } from '../../chat/hooks';
import { useTimeLeft } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { formatDuration } from '../../core/text/time';
import { showToast } from '../../core/feedback/toast';
import { MeetCardView } from '../card/MeetCardView';
import { usePatchStatus } from '../queries';
import { StrangerButton, type Stranger } from '../StrangerMenu';

interface ReceivedWaveProps {
  wave: Wave;
  liked?: MeetInterest[];
  onAccepted: (conversationId: string) => void;
  onMenu: (stranger: Stranger) => void;
}

export function ReceivedWave({ wave, liked, onAccepted, onMenu }: ReceivedWaveProps): ReactElement {
  const { id, person, card } = wave;
  const { t } = useTranslation('meet');
  const { colors } = useTheme();
  const answer = [styles.answer, useWholeLine()];
  const { api } = useServices();
  const patch = usePatchStatus();
  const title = useConversation(wave.pulseId ?? '')?.title;
  const time = formatDuration(useTimeLeft(Date.parse(wave.lapsesAt)));
  const origin = title ? t('waves.inPulse', { title }) : t('waves.inSomePulse');

  function onSettled(_: unknown, error: Error | null): void {
    if (error && !hasErrorCode(error, 'wave_gone')) return;
    patch(({ received }) => ({ received: received.filter(other => other.id !== id) }));
  }
  const accept = useMutation({
    mutationFn: () => api.call(waveEndpoints.accept, { params: { id } }),
    onSuccess: ({ conversationId }) => onAccepted(conversationId),
    onSettled,
  });
  const pass = useMutation({
    mutationFn: () => api.call(waveEndpoints.pass, { params: { id } }),
    onSuccess: () => showToast(t('waves.passed'), 'info'),
    onSettled,
  });

  return (
    <MeetCardView
      person={person}
      details={card}
      newHere={wave.newHere}
      subtitle={card ? undefined : origin}
      liked={liked}
      menu={
        <StrangerButton person={person} target={{ kind: 'wave', waveId: id }} onPress={onMenu} />
      }
    >
      <View style={[styles.opener, { backgroundColor: colors.raised }]}>
        <Text>{`👋 ${t(`openers.${wave.opener}`)}`}</Text>
      </View>
      <View style={styles.answers}>
        <Button
          variant="secondary"
          label={t('waves.pass')}
          loading={pass.isPending}
          disabled={accept.isPending}
          onPress={pass.mutate}
          style={answer}
        />
        <Button
          label={t('waves.accept')}
          loading={accept.isPending}
          disabled={pass.isPending}
          onPress={accept.mutate}
          style={answer}
        />
      </View>
      <Text variant="meta" tone="muted" align="center" tabular>
        {t('waves.terms', { name: wave.me.name, time })}
      </Text>
    </MeetCardView>
  );
}

const styles = StyleSheet.create({
  opener: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
    borderBottomStartRadius: radius.tag,
  },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  answer: { flex: 1 },
});
