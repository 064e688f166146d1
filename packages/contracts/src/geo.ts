import { z } from 'zod';
import { limits } from './limits';

/** The mean radius. */
export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** The distance over the ground. */
export function haversineM(from: Position, to: Position): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = northward * northward + narrowing * eastward * eastward;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A pulse's spot as it is stored. */
export function roundPosition({ lat, lng }: Position): Position {
  const { positionDecimals } = limits.pulse;
  return { lat: Number(lat.toFixed(positionDecimals)), lng: Number(lng.toFixed(positionDecimals)) };
}

/** A distance as members are told it. */
export function roundDistance(distanceM: number): number {
  const { distanceStepM } = limits.pulse;
  return Math.round(distanceM / distanceStepM) * distanceStepM;
}
