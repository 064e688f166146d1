import { MINUTE_MS, pulseChoicesSchema } from '@hereabouts/contracts';
import { Button, radius, spacing, Text, useWholeLine, useTheme } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { conversationTitle } from '../../chat/conversationFacts';
import type { SlotProps } from '../../chat/extension';
import { formatDuration } from '../../core/text/time';
import { ClosingFrame } from '../life/ClosingFrame';
import { lifetimeOf } from '../life/useLife';
import { usePulse, usePulseActivity } from '../queries';
import { WatchOffer } from '../watch/WatchOffer';

export function PulseClosingCard({
  conversation,
  children,
}: PropsWithChildren<SlotProps>): ReactElement {
  const { t } = useTranslation('pulses');
  const navigation = useNavigation();
  const pulse = usePulse(conversation.id).data;
  const { peopleCount: people, messageCount: messages } = usePulseActivity(conversation).data ?? {};
  const lifetime = lifetimeOf(conversation);

  /** "3 h 22": the minutes' unit would not fit. */
  function lasted(): string {
    const ms = Date.parse(lifetime.fadesAt) - Date.parse(conversation.createdAt);
    const total = Math.round(ms / MINUTE_MS);
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    if (hours === 0 || minutes === 0) return formatDuration(ms);
    return t('closing.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  function startAgain(): void {
    const preset = pulse
      ? pulseChoicesSchema.parse(pulse)
      : { title: conversationTitle(conversation) };
    navigation.navigate('PulseComposer', { preset });
  }

  return (
    <ClosingFrame
      lifetime={lifetime}
      title={t(lifetime.state === 'ended' ? 'closing.ended' : 'closing.faded')}
      reason={t(`reason.${lifetime.cause}`)}
    >
      <View style={styles.figures}>
        <Figure value={lasted()} label={t('closing.lasted')} />
        {people !== undefined && (
          <Figure value={people.toLocaleString()} label={t('closing.people', { count: people })} />
        )}
        {messages !== undefined && (
          <Figure
            value={messages.toLocaleString()}
            label={t('closing.messages', { count: messages })}
          />
        )}
      </View>
      {children}
      <Button variant="secondary" label={t('closing.again')} onPress={startAgain} />
      <WatchOffer />
    </ClosingFrame>
  );
}

interface FigureProps {
  value: string;
  label: string;
}

function Figure({ value, label }: FigureProps): ReactElement {
  const backgroundColor = useTheme().colors.background;
  const wholeLine = useWholeLine();
  return (
    <View accessible style={[styles.figure, wholeLine, { backgroundColor }]}>
      <Text variant="heading" align="center">
        {value}
      </Text>
      <Text variant="meta" tone="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flex: 1, paddingVertical: spacing.sm, borderRadius: radius.input },
});
