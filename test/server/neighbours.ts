import type { User } from '../../apps/server/src/people/entities';
import { acceptWave, openCard, pendingWave } from './meet';
import { lonelySpot } from './pulses';
import type { TestServer } from './testServer';

/** Two members with open cards, where no other test's cards are. */
export async function neighbours(server: TestServer, profile: Partial<User> = {}) {
  const spot = lonelySpot();
  const [ana, ben] = await Promise.all([
    server.member({ displayName: 'Ana Silva', pulseVisibility: 'alias', ...profile }),
    server.member({ displayName: 'Ben Okoro', pulseVisibility: 'alias', ...profile }),
  ]);
  const [anaCard, benCard] = await Promise.all([
    openCard(ana, spot, {
      interests: ['film', 'liveMusic'],
      line: `Dumplings ${ana.id.slice(0, 6)}`,
    }),
    openCard(ben, spot, { interests: ['liveMusic'], languages: ['de'] }),
  ]);
  return { spot, ana, ben, anaCard, benCard };
}

/** Neighbours, once Ben has accepted Ana's wave. */
export async function acquaintances(server: TestServer, profile?: Partial<User>) {
  const pair = await neighbours(server, profile);
  const wave = await pendingWave(pair.ana, { cardId: pair.benCard.id });
  return { ...pair, id: await acceptWave(pair.ben, wave.id) };
}
