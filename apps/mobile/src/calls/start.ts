import { together, type Unsubscribe } from '../api/signal';
import { showError } from '../core/feedback/toast';
import type { Services } from '../core/services/services';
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
    ...startSounds(callMachine, device.calls.audio),
    ...startNotices(callMachine, {
      foreground,
      setNotice: notice => void device.calls.setNotice(notice).catch(showError),
      onPress: listener => device.notifications.onPress(listener),
      isSwitchedOn: () => preferences.getState().notifications,
    }),
  ]);
}
