import { useEffect, useState } from 'react';
import { useServices } from '../core/services/services';

const PACE_MS = 400;

/** `value`, changing a few times a second at most. After a lull it changes at once. */
export function usePaced<Value>(value: Value): Value {
  const { clock } = useServices();
  const [shown, setShown] = useState({ value, resting: false });
  if (shown.value !== value && !shown.resting) setShown({ value, resting: true });

  useEffect(() => {
    if (!shown.resting) return undefined;
    return clock.after(PACE_MS, () => setShown({ ...shown, resting: false }));
  }, [clock, shown]);

  return shown.value;
}
