import { limits, MINUTE_MS, SECOND_MS, type Lifetime } from '@hereabouts/contracts';
import {
  pinnedTextScale,
  radius,
  spacing,
  Text,
  useLiveRegion,
  useTheme,
} from '@hereabouts/design';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { together } from '../../api/signal';
import { useChatEvent } from '../../chat/hooks';
import { useServices } from '../../core/services/services';
import { formatDuration } from '../../core/text/time';
import { useRising } from '../life/useRising';

const SHOWN_MS = 3 * SECOND_MS;

interface TimeGainedProps {
  conversationId: string;
  cause: Lifetime['cause'];
}

/** Rises onto the banner with what my message did to the countdown, from a minute up. */
export function TimeGained({ conversationId, cause }: TimeGainedProps): ReactElement | null {
  const { t } = useTranslation('pulses');
  const { clock } = useServices();
  const [gain, setGain] = useState<{ gainedMs: number } | null>(null);
  const [present, setPresent] = useState(false);

  useChatEvent('sent', sent => {
    if (sent.conversationId === conversationId && sent.gainedMs >= MINUTE_MS) setGain(sent);
  });

  useEffect(() => {
    if (!gain) return;
    setPresent(true);
    return together([
      clock.after(SHOWN_MS, () => setPresent(false)),
      clock.after(SHOWN_MS + SECOND_MS, () => setGain(null)),
    ]);
  }, [gain, clock]);

  if (!gain) return null;
  // Where the quiet hours come first, the countdown starts again rather than gaining 30 min.
  const words = cause === 'quiet' ? 'reset' : 'gained';
  const time = formatDuration(cause === 'quiet' ? limits.fading.quietMs : gain.gainedMs);
  return (
    <Pill
      text={t(`banner.${words}`, { time })}
      spoken={t(`banner.${words}Spoken`, { time })}
      present={present}
    />
  );
}

interface PillProps {
  text: string;
  spoken: string;
  present: boolean;
}

function Pill({ text, spoken, present }: PillProps): ReactElement {
  const { colors } = useTheme();
  const rising = useRising(present);
  const live = useLiveRegion(spoken);
  return (
    <Animated.View
      accessible
      role="status"
      {...live}
      aria-label={spoken}
      style={[styles.pill, { backgroundColor: colors.success }, rising]}
    >
      <Text maxFontSizeMultiplier={pinnedTextScale} variant="meta" weight="bold" tone="onAccent">
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: -spacing.sm,
    end: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
