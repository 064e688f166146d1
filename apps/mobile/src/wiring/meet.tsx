import { t } from '../i18n';
import { describeMeetLine } from '../meet/conversation/describeMeetLine';
import { MeetBanner, MeetEndedPreview, MeetSubtitle } from '../meet/conversation/MeetBanner';
import { MeetClosingCard } from '../meet/conversation/MeetClosingCard';
import { MeetPanel, PlanMenuItem } from '../meet/conversation/MeetPanel';
import { PlanProvider } from '../meet/conversation/PlanSheet';
import { SafetyButton } from '../meet/conversation/SafetyButton';
import { startMeet } from '../meet/start';
import { useWavesWaiting } from '../meet/queries';
import { WaveMenuItem, WaveToSomeone } from '../meet/waves/pulseSlots';
import { WaveProvider } from '../meet/waves/WaveProvider';
import { WavesSetting } from '../meet/waves/WavesSetting';
import { MeetCardScreen } from '../screens/MeetCardScreen';
import { WavesScreen } from '../screens/WavesScreen';
import type { AppFeature } from './AppFeature';

export const meetFeature: AppFeature = {
  start: startMeet,
  screens: {
    MeetCard: { component: MeetCardScreen, options: { animation: 'slide_from_bottom' } },
    Waves: { component: WavesScreen },
  },
  tabBadges: { Nearby: useWavesWaiting },
  Provider: WaveProvider,
  settingsRows: { privacy: WavesSetting },
  chat: {
    describeSystemLine: describeMeetLine,
    Provider: PlanProvider,
    ComposerPanel: MeetPanel,
    ComposerMenuItems: PlanMenuItem,
    ParticipantMenuItems: WaveMenuItem,
    ClosingActions: WaveToSomeone,
    kinds: {
      meet: {
        Subtitle: MeetSubtitle,
        InfoButton: SafetyButton,
        Banner: MeetBanner,
        ClosingCard: MeetClosingCard,
        EndedPreview: MeetEndedPreview,
        rowTag: () => t('meet:tag'),
      },
    },
  },
};
