import { together } from '../api/signal';
import { PinMenuItem } from '../chat/pins/PinMenuItem';
import { startPins } from '../chat/pins/start';
import { BoardProvider } from '../pulses/board/BoardProvider';
import { TipMenuItem, TipNote } from '../pulses/board/messageSlots';
import { CoHostMenuItem } from '../pulses/hosts/CoHostMenuItem';
import { startReportAlerts } from '../pulses/hosts/reported/start';
import { AddTipMenuItem, TipDraftBar } from '../pulses/tips/composerSlots';
import { startTips } from '../pulses/tips/start';
import { PulseEditorScreen } from '../screens/PulseEditorScreen';
import type { AppFeature } from './AppFeature';

/** Good to know, with its pins and tips, and the hosts who look after it. */
export const boardFeature: AppFeature = {
  start: services =>
    together([startPins(services), startTips(services), startReportAlerts(services)]),
  screens: {
    PulseEditor: { component: PulseEditorScreen, options: { animation: 'slide_from_bottom' } },
  },
  chat: {
    Provider: BoardProvider,
    MessageNote: TipNote,
    MessageMenuItems: props => (
      <>
        <TipMenuItem {...props} />
        <PinMenuItem {...props} />
      </>
    ),
    ComposerMenuItems: AddTipMenuItem,
    ComposerDock: TipDraftBar,
    ParticipantMenuItems: CoHostMenuItem,
  },
};
