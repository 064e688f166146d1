import { pulseEndpoints } from '@hereabouts/contracts';
import { t } from '../i18n';
import { PulseBanner } from '../pulses/conversation/PulseBanner';
import { PulseClosingCard } from '../pulses/conversation/PulseClosingCard';
import {
  LeaveButton,
  PulseEmptyHint,
  PulseInfoButton,
  PulseRowPicture,
  PulseSubtitle,
} from '../pulses/conversation/slots';
import { PreviewProvider } from '../pulses/preview/PreviewProvider';
import { startPulses } from '../pulses/start';
import { PulseAroundMeScreen } from '../screens/PulseAroundMeScreen';
import { PulseComposerScreen } from '../screens/PulseComposerScreen';
import { PulseInfoScreen } from '../screens/PulseInfoScreen';
import type { AppFeature } from './AppFeature';

export const pulsesFeature: AppFeature = {
  start: startPulses,
  Provider: PreviewProvider,
  tabs: { Nearby: PulseAroundMeScreen },
  screens: {
    PulseComposer: { component: PulseComposerScreen, options: { animation: 'slide_from_bottom' } },
    PulseInfo: { component: PulseInfoScreen },
  },
  chat: {
    HeaderActions: LeaveButton,
    kinds: {
      pulse: {
        Subtitle: PulseSubtitle,
        InfoButton: PulseInfoButton,
        Banner: PulseBanner,
        EmptyHint: PulseEmptyHint,
        ClosingCard: PulseClosingCard,
        RowPicture: PulseRowPicture,
        rowTag: () => t('pulses:tag'),
        removal: {
          label: name => (name ? t('pulses:removal.named', { name }) : t('pulses:removal.action')),
          warning: () => t('pulses:removal.warning'),
        },
        removeMessagesOf: (api, params) => api.call(pulseEndpoints.sweep, { params }),
      },
    },
  },
};
