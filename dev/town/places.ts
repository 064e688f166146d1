import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Position } from '@hereabouts/contracts';

export interface Offset {
  northM?: number;
  eastM?: number;
}

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The main stage of a made-up festival in a London park. Every preview phone starts here. */
export const TOWN_CENTRE: Position = { lat: 51.5362, lng: -0.039 };

/** Where a short walk ends. */
export function walk({ northM = 0, eastM = 0 }: Offset, from: Position = TOWN_CENTRE): Position {
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lng: from.lng + eastM / (METRES_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE)),
  };
}
