import { useEffect, useState } from 'react';
import { useServices } from '../core/services';

const DRAW_DISTANCE = 250;
/** About as long as a screen takes to slide in. */
const ARRIVAL_MS = 400;

/** How far beyond its edges a list draws rows: not at all, until those in view are on screen. */
export function useDrawDistance(): number {
  const { clock } = useServices();
  const [distance, setDistance] = useState(0);
  useEffect(() => clock.after(ARRIVAL_MS, () => setDistance(DRAW_DISTANCE)), [clock]);
  return distance;
}
