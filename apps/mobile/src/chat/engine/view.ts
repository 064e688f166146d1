import { createStore } from 'zustand/vanilla';
import type { Timers } from '../../api/clock';
import { throttle } from '../../core/timing/pacing';
import type { ChatStore } from './state';

const PUBLISH_EVERY_MS = 80;

/**
 * A copy of the state that follows it in batches. Screens never see a change half made, and a busy
 * conversation redraws them a dozen times a second at most.
 */
export function createView(store: ChatStore, clock: Timers): ChatStore {
  const view = createStore(() => store.getState());
  const publish = throttle(clock, PUBLISH_EVERY_MS, () => {
    void Promise.resolve().then(() => view.setState(store.getState(), true));
  });
  store.subscribe(() => publish());
  return view;
}
