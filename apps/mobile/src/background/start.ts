import { together, type Unsubscribe } from '../api/signal';
import { isLive } from '../calls/engine/state';
import type { CallServices } from '../calls/start';

/** Keeps the session running in a pocket if the member wants that, and makes it cheap there. */
export function startBackground(services: CallServices): Unsubscribe {
  const { callMachine, device, foreground, preferences, socket, ticker } = services;

  function switchService(): void {
    const { notifications, stayConnected = false } = preferences.getState();
    device.stayConnected?.setOn(notifications && stayConnected);
  }

  function rest(): void {
    const resting = !foreground.getState() && !isLive(callMachine.store.getState());
    socket.setResting(resting);
    ticker.setResting(resting);
  }

  switchService();
  rest();
  return together([
    preferences.subscribe(switchService),
    foreground.subscribe(inFront => inFront && switchService()),
    foreground.subscribe(rest),
    callMachine.store.subscribe(rest),
    () => device.stayConnected?.setOn(false),
  ]);
}
