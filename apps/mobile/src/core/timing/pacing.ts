import type { Timers } from '../../api/clock';

/** Runs at once, and then at most every `ms` for each key. The last call is never dropped. */
export function throttle<Key = void>(
  timers: Timers,
  ms: number,
  run: (key: Key) => void
): (key: Key) => void {
  const calledWhileResting = new Map<Key, boolean>();

  return function call(key: Key): void {
    if (calledWhileResting.has(key)) {
      calledWhileResting.set(key, true);
      return;
    }
    calledWhileResting.set(key, false);
    timers.after(ms, () => {
      const again = calledWhileResting.get(key);
      calledWhileResting.delete(key);
      if (again) call(key);
    });
    run(key);
  };
}

/**
 * One run at a time for each key. Calls made during a run share a single further run, since the
 * running one may have asked too early for them. `run` must not reject.
 */
export function coalesce<Key = void>(
  run: (key: Key) => Promise<void>
): (key: Key) => Promise<void> {
  const runs = new Map<Key, { current: Promise<void>; next?: Promise<void> }>();

  return function call(key: Key): Promise<void> {
    const running = runs.get(key);
    if (running) return (running.next ??= running.current.then(() => call(key)));
    const current = run(key).finally(() => runs.delete(key));
    runs.set(key, { current });
    return current;
  };
}
