import { SECOND_MS, type CallLog, type MessageOf } from '@hereabouts/contracts';
import type { IconName } from '@hereabouts/design';
import type { MessageSummary } from '../chat/extension';
import { errorText } from '../core/feedback/errorText';
import { formatCountdown, formatDuration } from '../core/text/time';
import { t } from '../i18n';
import type { EndedCall, LiveCall } from './engine/state';

export function formatElapsed(ms: number): string {
  return formatCountdown(ms - (ms % SECOND_MS));
}

/** Nothing for a connected call, which shows its timer instead. */
export function describePhase(state: LiveCall | EndedCall): string | undefined {
  const { media, outgoing } = state.call;
  switch (state.phase) {
    case 'connected':
      return undefined;
    case 'incoming':
      return t(`calls:incoming.${media}`);
    case 'preparing':
      return t(`calls:phase.${outgoing ? 'dialing' : 'accepting'}`);
    case 'ended': {
      const text = t(`calls:ending.${state.ending}`);
      return state.durationMs ? withDetail(text, formatElapsed(state.durationMs)) : text;
    }
    default:
      return t(`calls:phase.${state.phase}`);
  }
}

export function adviceFor({ ending, error }: EndedCall): string | undefined {
  // Someone who has been blocked is not told so.
  if (error && error.code !== 'not_delivered') return errorText(error);
  const needsAdvice = ending === 'failed' || ending === 'lost' || ending === 'microphone';
  return needsAdvice ? t(`calls:advice.${ending}`) : undefined;
}

export function withDetail(text: string, detail: string): string {
  return t('calls:withDetail', { text, detail });
}

function iconFor({ media, outcome }: CallLog, mine: boolean): IconName {
  if (outcome === 'failed') return 'phone-alert';
  if (outcome === 'declined') return 'phone-hangup';
  if (outcome !== 'ended') return 'phone-missed';
  if (media === 'video') return 'video';
  return mine ? 'phone-outgoing' : 'phone-incoming';
}

export function summarizeCall({
  call,
  mine,
}: Pick<MessageOf<'call'>, 'call' | 'mine'>): MessageSummary {
  if (!call) return { text: t('calls:screen') };
  const { media, outcome, durationMs } = call;
  const text = outcome === 'ended' ? t(`calls:media.${media}`) : t(`calls:log.${outcome}.${media}`);
  return {
    text: durationMs === undefined ? text : withDetail(text, formatDuration(durationMs)),
    icon: iconFor(call, mine),
    alarming: (outcome === 'missed' || outcome === 'busy') && !mine,
  };
}
