import {
  cleanLine,
  cleanText,
  HOUR_MS,
  pulseEndpoints,
  type AppearanceChoice,
  type Pulse,
  type PulseChoices,
} from '@hereabouts/contracts';
import { useChat } from '../../chat/ChatContext';
import { useCreateOnce, type FormFields } from '../../core/queries/useCreateOnce';
import { formatDuration } from '../../core/text/time';
import { t } from '../../i18n';
import { formatDistance } from '../distance';
import { useEnterPulse } from '../useEnterPulse';

interface Start {
  clientId: string;
  values: PulseChoices;
  as: AppearanceChoice;
  /** Whether the member has agreed to a position that may be further off than the radius. */
  anyway: boolean;
}

interface PulseStarter {
  submit: (start: FormFields<Start>, onStarted: (pulse: Pulse) => void) => void;
  isPending: boolean;
  error: Error | null;
  reset: () => void;
}

function differenceOf(pulse: Pulse, { values }: FormFields<Start>): string | null {
  const asAsked =
    pulse.title === cleanLine(values.title) &&
    (pulse.description ?? '') === cleanText(values.description ?? '') &&
    pulse.radiusM === values.radiusM &&
    pulse.lifetimeH === values.lifetimeH;
  if (asAsked) return null;
  return t('pulses:composer.startedEarlier', {
    radius: formatDistance(pulse.radiusM),
    lifetime: formatDuration(pulse.lifetimeH * HOUR_MS),
  });
}

export function useStartPulse(): PulseStarter {
  const chat = useChat();
  const start = useEnterPulse(
    async (api, position, { values, as, clientId }: Start) => {
      const pulse = await api.call(pulseEndpoints.create, {
        body: { ...values, ...position, as, clientId },
      });
      await chat.refresh(pulse.id);
      return pulse;
    },
    ({ values, anyway }) => (anyway ? Infinity : values.radiusM)
  );
  return { ...start, submit: useCreateOnce(start, differenceOf) };
}
