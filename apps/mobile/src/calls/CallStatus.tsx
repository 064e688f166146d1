import { SECOND_MS } from '@hereabouts/contracts';
import {
  pinnedTextScale,
  Text,
  useAnnouncement,
  type TextTone,
  type TextVariant,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useNow } from '../core/services/hooks';
import type { EndedCall, LiveCall } from './engine/state';
import { describePhase, formatElapsed } from './wording';

interface CallStatusProps {
  state: LiveCall | EndedCall;
  variant?: TextVariant;
  tone?: TextTone;
}

/** What a call is doing, or for how long it has been connected. */
export function CallStatus({ state, variant, tone = 'muted' }: CallStatusProps): ReactElement {
  const now = useNow(SECOND_MS);
  const words = describePhase(state);
  useAnnouncement(words);
  return (
    <Text
      role={words ? 'status' : 'timer'}
      variant={variant}
      tone={state.phase === 'reconnecting' ? 'warning' : tone}
      align="center"
      tabular
      maxFontSizeMultiplier={pinnedTextScale}
    >
      {state.phase === 'connected' ? formatElapsed(now - state.since) : words}
    </Text>
  );
}
