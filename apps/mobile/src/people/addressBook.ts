import { hashPhone, normalizePhone } from '@hereabouts/contracts';
import type { CountryCode } from 'libphonenumber-js';

const ENTRIES_PER_TURN = 50;

// What the phone dials after a pause or a wait, such as an extension or a PIN.
const AFTER_PAUSE = /(?:[,;]|(?<=\d)[pw](?=[pw\d])).*/is;

/**
 * One hash for each distinct number in an address book, reading local numbers as `country`'s.
 * `betweenTurns` is awaited with the share done, so that a long book leaves time to draw.
 */
export async function hashAddressBook(
  entries: string[],
  country: CountryCode | undefined,
  betweenTurns: (progress: number) => Promise<void>
): Promise<string[]> {
  const hashes = new Set<string>();
  for (const [index, entry] of entries.entries()) {
    if (index % ENTRIES_PER_TURN === 0) await betweenTurns(index / entries.length);
    const phone = normalizePhone(entry.replace(AFTER_PAUSE, ''), country);
    if (phone) hashes.add(hashPhone(phone));
  }
  return [...hashes];
}
