import type { Database } from '../../apps/server/src/db/database';
import { MovableClock } from '../server/movableClock';

// The clock's offset is kept with the data, so that a restart never sends time backwards.

export async function loadClock({ manager }: Database): Promise<MovableClock> {
  await manager.query('CREATE TABLE IF NOT EXISTS dev_clock (id INT PRIMARY KEY, offsetMs DOUBLE)');
  const [kept] = await manager.query<{ offsetMs: number }[]>('SELECT offsetMs FROM dev_clock');
  const clock = new MovableClock();
  clock.advance(kept?.offsetMs ?? 0);
  return clock;
}

export async function saveClock({ manager }: Database, clock: MovableClock): Promise<void> {
  await manager.query('REPLACE INTO dev_clock VALUES (1, ?)', [clock.offsetMs]);
}
