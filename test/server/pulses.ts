import {
  EARTH_RADIUS_M,
  pulseEndpoints,
  RADIANS_PER_DEGREE,
  type EndpointInput,
  type NearbyQuery,
  type Position,
  type PulseEntry,
} from '@hereabouts/contracts';
import type { ApiClient } from '../../dev/client/apiClient';

type PulseInput = Partial<EndpointInput<typeof pulseEndpoints.create>['body']>;

export const SPOT = { lat: 51.5007, lng: -0.1246 };

let spots = 0;

/** A place that no other test's pulses reach. */
export function lonelySpot(): Position {
  return { lat: -30, lng: -179 + (++spots % 1400) / 4 };
}

export function north({ lat, lng }: Position, metres: number): Position {
  return { lat: lat + metres / EARTH_RADIUS_M / RADIANS_PER_DEGREE, lng };
}

export function startPulse(creator: ApiClient, input: PulseInput = {}) {
  return creator.call(pulseEndpoints.create, {
    body: { title: 'Taco truck queue', radiusM: 500, lifetimeH: 1, ...SPOT, ...input },
  });
}

export function joinPulse(member: ApiClient, id: string, { lat, lng, as }: PulseEntry = SPOT) {
  return member.call(pulseEndpoints.join, { params: { id }, body: { lat, lng, as } });
}

/** The id of a new pulse that `others` have joined. */
export async function pulseWith(creator: ApiClient, others: ApiClient[], input: PulseInput = {}) {
  const { id } = await startPulse(creator, input);
  for (const member of others) await joinPulse(member, id, { ...SPOT, ...input });
  return id;
}

export function pulseOf(member: ApiClient, id: string) {
  return member.call(pulseEndpoints.get, { params: { id } });
}

export function peekAt(member: ApiClient, id: string, { lat, lng }: Position = SPOT) {
  return member.call(pulseEndpoints.peek, { params: { id }, query: { lat, lng } });
}

export function endPulse(member: ApiClient, id: string) {
  return member.call(pulseEndpoints.end, { params: { id } });
}

/** Every page of the nearby list. */
export async function nearbyOf(member: ApiClient, query: NearbyQuery) {
  let page = await member.call(pulseEndpoints.nearby, { query });
  const pulses = page.items;
  while (page.nextCursor) {
    page = await member.call(pulseEndpoints.nearby, {
      query: { ...query, cursor: page.nextCursor },
    });
    pulses.push(...page.items);
  }
  return pulses;
}
