import { SECOND_MS } from '@hereabouts/contracts';

const FIRST_MS = SECOND_MS;
const LONGEST_MS = 30 * SECOND_MS;

/** The wait before retry number `attempt`, from 0. Jitter keeps a crowd from retrying in step. */
export function backoffMs(attempt: number, random: () => number = Math.random): number {
  const ceiling = Math.min(FIRST_MS * 2 ** attempt, LONGEST_MS);
  return Math.round((ceiling / 2) * (1 + random()));
}
