import { t } from '../i18n';
import { CheckInBanner } from '../meet/checkIn/CheckInBanner';
import { describeMeetLine } from '../meet/conversation/describeMeetLine';
import {
  MeetBanner,
  MeetEndedPreview,
  MeetSubtitle,
  PlanBanner,
} from '../meet/conversation/MeetBanner';
import { MeetClosingCard } from '../meet/conversation/MeetClosingCard';
import { MeetSheets } from '../meet/conversation/MeetSheets';
import { NextSteps, NextStepsMenu } from '../meet/conversation/NextSteps';
import { SafetyButton } from '../meet/conversation/SafetyButton';
import { startMeet } from '../meet/start';
import { useWavesWaiting } from '../meet/queries';
import { WaveMenuItem, WaveToSomeone } from '../meet/waves/pulseSlots';
import { WaveProvider } from '../meet/waves/WaveProvider';
import { WavesSetting } from '../meet/waves/WavesSetting';
import { CheckInScreen } from '../screens/CheckInScreen';
import { MeetCardScreen } from '../screens/MeetCardScreen';
import { MeetSignScreen } from '../screens/MeetSignScreen';
import { WavesScreen } from '../screens/WavesScreen';
import type { AppFeature } from './AppFeature';

export const meetFeature: AppFeature = {
  start: startMeet,
  screens: {
    MeetCard: { component: MeetCardScreen, options: { animation: 'slide_from_bottom' } },
    Waves: { component: WavesScreen },
    MeetSign: { component: MeetSignScreen, options: { animation: 'fade' } },
    CheckIn: { component: CheckInScreen, options: { animation: 'slide_from_bottom' } },
  },
  tabBadges: { Nearby: useWavesWaiting },
  Provider: WaveProvider,
  settingsRows: { privacy: WavesSetting },
  chat: {
    describeSystemLine: describeMeetLine,
    Provider: MeetSheets,
    ComposerPanel: NextSteps,
    ComposerMenuItems: NextStepsMenu,
    ChatsHeader: CheckInBanner,
    ParticipantMenuItems: WaveMenuItem,
    ClosingActions: WaveToSomeone,
    kinds: {
      direct: { Banner: PlanBanner },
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
