import { setTimeout as pause } from 'node:timers/promises';
import { authEndpoints } from '@hereabouts/contracts';
import { ApiClient, ApiRefusal } from '../client/apiClient';
import { RESIDENTS, type CastName } from '../town/cast';
import { townEndpoints } from '../town/endpoints';
import { Member } from '../town/member';
import { CHARACTERS, PASSER_BY } from './characters';
import { Regulars } from './regulars';
import { Resident } from './resident';

const TURN_MS = 2000;

/** A wave that lapsed, a chat that ended or a limit reached is part of life in the town. */
function shrugOff(error: unknown): void {
  if (!(error instanceof ApiRefusal)) console.warn(`A demo resident failed: ${String(error)}`);
}

/** Gives the function that lets each of them act once. */
export function residentTurns(members: [CastName, Member][]): () => Promise<void> {
  const knownCards = new Set<string>();
  const residents = members.map(
    ([name, member]) => new Resident(member, CHARACTERS[name] ?? PASSER_BY, knownCards)
  );
  const regulars = new Regulars(new Map(members));
  return async () => {
    await regulars.answerQuestions().catch(shrugOff);
    // All of their cards are known before anyone looks, so that they never wave at each other.
    for (const resident of residents) await resident.keepUp().catch(shrugOff);
    for (const resident of residents) await resident.lookAround().catch(shrugOff);
  };
}

/** Brings the residents to life. Gives the way to stop them. */
export async function startResidents(serverUrl: string): Promise<() => Promise<void>> {
  const members = await Promise.all(
    RESIDENTS.map(async (name): Promise<[CastName, Member]> => {
      const { token } = await new ApiClient(serverUrl).call(townEndpoints.signIn, {
        body: { name },
      });
      return [name, await Member.connect(serverUrl, token)];
    })
  );
  const takeTurns = residentTurns(members);
  const stopping = new AbortController();
  const { signal } = stopping;

  async function live(): Promise<void> {
    while (!signal.aborted) {
      await takeTurns();
      await pause(TURN_MS, undefined, { signal }).catch(() => undefined);
    }
  }
  const living = live();

  return async () => {
    stopping.abort();
    await living;
    await Promise.all(
      members.map(([, member]) => member.call(authEndpoints.signOut).catch(shrugOff))
    );
  };
}
