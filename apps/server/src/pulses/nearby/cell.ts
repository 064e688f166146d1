import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Position } from '@hereabouts/contracts';
import { SLACK_M } from './grid';
import type { Listing } from './listing';

/** Metres from the centre of the Earth. */
type Point = [x: number, y: number, z: number];

export interface Search {
  readonly origin: Point;
  /** Nothing further away is wanted. It may shrink with each listing considered. */
  readonly reachM: number;
  consider(listing: Listing): void;
}

export function pointOf({ lat, lng }: Position): Point {
  const fromAxis = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    fromAxis * Math.cos(lng * RADIANS_PER_DEGREE),
    fromAxis * Math.sin(lng * RADIANS_PER_DEGREE),
    EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

/** The cached pulses of one grid cell, which all have the same radius. */
export class Cell {
  readonly listings: Listing[] = [];
  /** The listings' points, end to end, so that a scan reads one block of memory. */
  private readonly points: number[] = [];
  private radiusM = 0;

  constructor(readonly readAt: number) {}

  add(listing: Listing): void {
    this.listings.push(listing);
    this.points.push(...pointOf(listing.facts));
    this.radiusM = listing.facts.radiusM;
  }

  /**
   * Hands over the listings that may be near enough. A straight line is never longer than the way
   * over the ground and needs no trigonometry, so it rules out most of them.
   */
  scan(search: Search): void {
    const { listings, points, radiusM } = this;
    const [x, y, z] = search.origin;
    for (let index = 0; index < listings.length; index++) {
      const dx = (points[index * 3] as number) - x;
      const dy = (points[index * 3 + 1] as number) - y;
      const dz = (points[index * 3 + 2] as number) - z;
      const limitM = Math.min(radiusM, search.reachM) + SLACK_M;
      if (dx * dx + dy * dy + dz * dz <= limitM * limitM) {
        search.consider(listings[index] as Listing);
      }
    }
  }
}
