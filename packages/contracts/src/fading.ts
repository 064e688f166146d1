import { z } from 'zod';
import { timeSchema } from './common';
import { limits } from './limits';

const { extensionMs, quietMs, maxAgeMs, readOnlyMs, goingQuietMs, lastMinutesMs } = limits.fading;

export const lifetimeSchema = z
  .object({
    state: z.enum(['active', 'faded', 'ended']),
    /** The deadline that binds: the lifetime earned, two quiet hours, the 24-hour limit, an end. */
    cause: z.enum(['expiry', 'quiet', 'limit', 'ended']),
    expiresAt: timeSchema,
    lastActivityAt: timeSchema,
    /** When it will fade, or did. */
    fadesAt: timeSchema,
  })
  .meta({ id: 'Lifetime' });
export type Lifetime = z.infer<typeof lifetimeSchema>;

/** All that the fading rule needs, in epoch milliseconds. */
export interface LifeFacts {
  createdAt: number;
  expiresAt: number;
  lastActivityAt: number;
  endedAt: number | null;
  /** Pulses do; meet chats last their day however quiet they are. */
  fadesWhenQuiet: boolean;
}

export type LifeStage = 'lively' | 'goingQuiet' | 'lastMinutes' | 'faded';

function quietAt(life: LifeFacts): number {
  return life.fadesWhenQuiet ? life.lastActivityAt + quietMs : Infinity;
}

export function fadesAt(life: LifeFacts): number {
  return life.endedAt ?? Math.min(life.expiresAt, quietAt(life));
}

/** The first millisecond without life: expiry bites after its deadline, quiet on it. */
export function closedFrom(life: LifeFacts): number {
  return life.endedAt ?? Math.min(life.expiresAt + 1, quietAt(life));
}

export function isAlive(life: LifeFacts, now: number): boolean {
  return life.endedAt === null && now < closedFrom(life);
}

/** The life of a conversation once a text or poll is accepted at `now`. */
export function afterActivity(life: LifeFacts, now: number): LifeFacts {
  const earned = Math.min(life.expiresAt + extensionMs, life.createdAt + maxAgeMs);
  return {
    ...life,
    // A plan can keep a meet chat open beyond the limit.
    expiresAt: Math.max(life.expiresAt, earned),
    lastActivityAt: Math.max(life.lastActivityAt, now),
  };
}

function causeOf(life: LifeFacts): Lifetime['cause'] {
  if (life.endedAt !== null) return 'ended';
  if (quietAt(life) <= life.expiresAt) return 'quiet';
  return life.expiresAt >= life.createdAt + maxAgeMs ? 'limit' : 'expiry';
}

export function lifetimeAt(life: LifeFacts, now: number): Lifetime {
  const closedState = life.endedAt === null ? 'faded' : 'ended';
  return {
    state: isAlive(life, now) ? 'active' : closedState,
    cause: causeOf(life),
    expiresAt: new Date(life.expiresAt).toISOString(),
    lastActivityAt: new Date(life.lastActivityAt).toISOString(),
    fadesAt: new Date(fadesAt(life)).toISOString(),
  };
}

/** When a conversation that fades at `fadeTime` is gone, on the server and on every phone. */
export function deletesAt(fadeTime: number): number {
  return fadeTime + readOnlyMs;
}

export function lifeStage(msLeft: number): LifeStage {
  if (msLeft <= 0) return 'faded';
  if (msLeft < lastMinutesMs) return 'lastMinutes';
  return msLeft <= goingQuietMs ? 'goingQuiet' : 'lively';
}
