import { SECOND_MS } from '@hereabouts/contracts';
import type { Unsubscribe } from '../device';

const STARTING_MS = 2 * SECOND_MS;

/**
 * On Android the location library checks the phone's settings before it starts a watch, and does not
 * say when it has. A watch that is stopped meanwhile starts anyway, and keeps the GPS on for good.
 */
export function stopOnceStarted(stop: () => void): Unsubscribe {
  let started = false;
  let wanted = true;
  setTimeout(() => {
    started = true;
    if (!wanted) stop();
  }, STARTING_MS);
  return () => {
    wanted = false;
    if (started) stop();
  };
}
