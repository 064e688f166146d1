import { createHmac } from 'node:crypto';
import { DAY_MS, HOUR_MS, SECOND_MS, type IceConfig } from '@hereabouts/contracts';
import { z } from 'zod';
import { keyedHash } from '../auth/keyedHash';

/** A phone that changes network signs in to the relay again, so this must outlast a long call. */
const CREDENTIAL_MS = 6 * HOUR_MS;

/** How the two devices of a call reach each other. */
export interface IcePolicy {
  /** Keeps people who are not each other's contacts from learning each other's IP address. */
  relayStrangers: boolean;
  servers(userId: string, now: number): IceConfig['iceServers'];
}

const turnUrl = z
  .string()
  .regex(
    /^turns?:([\w.-]+|\[[\da-f:]+\])(:\d+)?(\?transport=(udp|tcp))?$/,
    'expected addresses such as turn:HOST:3478,turns:HOST:5349'
  );

export const turnSettingsSchema = z.object({
  TURN_URLS: z
    .string()
    .transform(text => text.match(/[^\s,]+/g) ?? [text])
    .pipe(z.array(turnUrl)),
  TURN_SECRET: z.string().min(32, "expected coturn's static-auth-secret, of 32 characters or more"),
});

/** A coturn with `use-auth-secret`, which also answers STUN on its plain port. */
export function coturnPolicy(settings: z.infer<typeof turnSettingsSchema>): IcePolicy {
  const { TURN_URLS: urls, TURN_SECRET: secret } = settings;
  const hosts = new Set(urls.flatMap(url => /^turn:([^?]+)/.exec(url)?.[1] ?? []));
  const stunServers = [...hosts].map(host => ({ urls: [`stun:${host}`] }));
  return {
    relayStrangers: true,
    servers(userId, now) {
      // coturn counts `user-quota` by this name, so all of a member's calls share it. It also logs
      // the name beside IP addresses, so it is a pseudonym that changes each day.
      const pseudonym = keyedHash(secret, `${Math.floor(now / DAY_MS)} ${userId}`);
      const username = `${Math.floor((now + CREDENTIAL_MS) / SECOND_MS)}:${pseudonym}`;
      const credential = createHmac('sha1', secret).update(username).digest('base64');
      return [...stunServers, { urls, username, credential }];
    },
  };
}
