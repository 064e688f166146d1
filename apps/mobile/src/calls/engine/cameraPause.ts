import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../api/signal';
import { during, openSession } from './during';
import type { CallMachine } from './machine';

/** The other person is told that my camera is off, rather than left with a frozen picture. */
export function pauseCameraWhileAway(
  machine: CallMachine,
  foreground: StoreApi<boolean>
): Unsubscribe {
  return during(machine, openSession, session => {
    let wasOn = false;
    return foreground.subscribe(inFront => {
      if (!inFront) wasOn = session.state.getState().cameraOn;
      if (wasOn) session.setCameraOn(inFront);
    });
  });
}
