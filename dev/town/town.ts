import { authEndpoints, DAY_MS, MINUTE_MS } from '@hereabouts/contracts';
import { Session } from '../../apps/server/src/auth/entities';
import { newSession } from '../../apps/server/src/auth/sessions';
import { User } from '../../apps/server/src/people/entities';
import { found } from '../../apps/server/src/platform/refusal';
import { ApiRefusal } from '../client/apiClient';
import type { DevServer } from '../server/devServer';
import type { DevSettings } from '../server/settings';
import { CAST, CAST_NAMES, NEWCOMERS, type CastName } from './cast';
import { townEndpoints } from './endpoints';
import { Member } from './member';
import type { Cast, Happening } from './part';
import { townParts } from './parts';
import { reports } from './reports';

/** A number gets ten codes a day, which restarts and the panel must not use up. */
async function sessionWithoutCode(server: DevServer, name: CastName): Promise<string | undefined> {
  const { manager } = server.platform.db;
  const user = await manager.findOneBy(User, { phone: CAST[name].phone });
  if (!user?.displayName) return undefined;
  const { token, session } = newSession(user.id, server.clock.now());
  await manager.insert(Session, session);
  return token;
}

async function signUp(server: DevServer, name: CastName): Promise<Member> {
  const { phone, ...profile } = CAST[name];
  const member = await Member.signUp(server.url, phone, profile);
  const createdAt = new Date(server.clock.now() - (NEWCOMERS.includes(name) ? 0 : 45 * DAY_MS));
  await server.platform.db.manager.update(User, member.id, { createdAt });
  return member;
}

async function gatherCast(server: DevServer): Promise<Cast> {
  const entries = CAST_NAMES.map(async name => {
    const token = await sessionWithoutCode(server, name);
    if (token) return [name, await Member.connect(server.url, token)];
    return [name, await signUp(server, name)];
  });
  return Object.fromEntries(await Promise.all(entries)) as Cast;
}

async function actOut({ clock, platform }: DevServer, happenings: Happening[]): Promise<string[]> {
  const refusals: string[] = [];
  for (const { minutesAgo, act } of happenings.toSorted((a, b) => b.minutesAgo - a.minutesAgo)) {
    clock.advance(-minutesAgo * MINUTE_MS);
    try {
      await act();
    } catch (error) {
      if (!(error instanceof ApiRefusal)) throw error;
      refusals.push(error.message);
    } finally {
      clock.advance(minutesAgo * MINUTE_MS);
    }
  }
  await platform.deadlines.runDue();
  platform.sockets.resync();
  return refusals;
}

/**
 * Makes whatever the demo town lacks, through the public API. It returns what the server refused,
 * which happens once a test login has been used to block somebody or to switch location off.
 */
export async function topUpTown(server: DevServer): Promise<string[]> {
  // A fade that has not been announced would be undone by setting the clock back.
  await server.platform.deadlines.runDue();
  const cast = await gatherCast(server);
  try {
    const happenings = await Promise.all([
      ...townParts.map(part => part(cast)),
      reports(server, cast),
    ]);
    return await actOut(server, happenings.flat());
  } finally {
    await Promise.all(Object.values(cast).map(member => member.call(authEndpoints.signOut)));
  }
}

/** Call it before the server has answered any request: after that, its routes are fixed. */
export function installTownRoutes(server: DevServer, settings: DevSettings): void {
  const { http } = server.platform;
  http.route(townEndpoints.status, () => ({
    clockOffsetMs: server.clock.offsetMs,
    aiCanned: !settings.model,
  }));
  http.route(townEndpoints.signIn, async ({ body }) => ({
    token: found(await sessionWithoutCode(server, body.name)),
  }));

  let underWay: Promise<unknown> | undefined;
  http.route(townEndpoints.topUp, async () => {
    await (underWay ??= topUpTown(server).finally(() => (underWay = undefined)));
  });
}
