import { together, type Unsubscribe } from '../api/signal';
import { showError } from '../core/feedback/toast';
import type { Services } from '../core/services/services';
import { followCallScreen } from './engine/callScreen';
import { pauseCameraWhileAway } from './engine/cameraPause';
import type { CallMachine } from './engine/machine';
import { startNotices } from './engine/notices';
import { startSounds } from './engine/sounds';

export interface CallServices extends Services {
  callMachine: CallMachine;
}

export function startCalls({
  callMachine,
  device,
  foreground,
  preferences,
}: CallServices): Unsubscribe {
  return together([
    callMachine.start(),
    // Before the notices, since the one for a ring opens the app on a locked phone.
    followCallScreen(callMachine, isUp => device.calls.setOverLockScreen(isUp)),
    ...(device.calls.media.filmsInBackground
      ? []
      : [pauseCameraWhileAway(callMachine, foreground)]),
    ...startSounds(callMachine, device.calls.audio),
    ...startNotices(callMachine, {
      foreground,
      setNotice: notice => void device.calls.setNotice(notice).catch(showError),
      onPress: listener => device.notifications.onPress(listener),
      isSwitchedOn: () => preferences.getState().notifications,
    }),
  ]);
}
