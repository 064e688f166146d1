import {
  EARTH_RADIUS_M,
  limits,
  RADIANS_PER_DEGREE,
  type Position,
  type Pulse,
} from '@hereabouts/contracts';

/** Wide enough that a town's members share a few cached cells, and narrow enough to scan. */
const MIN_SIDE_M = 5000;
/** More than the rows of a grid, and than the cells in a row. */
const STRIDE = 2 ** 13;
/** Added to a search, so that rounding loses no pulse that lies on its very edge. */
export const SLACK_M = 1;

/**
 * Each radius has a grid of its own: bands of latitude, each cut into as many roughly square cells
 * as fit around the Earth there. Cell numbers are stored, so changing them needs a migration.
 */
class Grid {
  private readonly rows: number;

  constructor(private readonly radiusM: Pulse['radiusM']) {
    this.rows = Math.floor((Math.PI * EARTH_RADIUS_M) / Math.max(MIN_SIDE_M, 2 * radiusM));
  }

  cellOf({ lat, lng }: Position): number {
    const row = this.rowOf(lat);
    const columns = this.columnsIn(row);
    return this.firstCellOf(row) + (columnOf(lng, columns) % columns);
  }

  /** Every cell that holds a point within the radius of `position`. */
  cellsAround({ lat, lng }: Position): number[] {
    const reach = (this.radiusM + SLACK_M) / EARTH_RADIUS_M;
    const latSpan = reach / RADIANS_PER_DEGREE;
    const coversPole = Math.abs(lat) + latSpan >= 90;
    const widening = Math.min(1, Math.sin(reach) / Math.cos(lat * RADIANS_PER_DEGREE));
    const lngSpan = coversPole ? 180 : Math.asin(widening) / RADIANS_PER_DEGREE;

    const cells: number[] = [];
    for (let row = this.rowOf(lat - latSpan); row <= this.rowOf(lat + latSpan); row++) {
      const columns = this.columnsIn(row);
      const west = columnOf(lng - lngSpan, columns);
      const east = Math.min(columnOf(lng + lngSpan, columns), west + columns - 1);
      for (let column = west; column <= east; column++) {
        cells.push(this.firstCellOf(row) + ((column + columns) % columns));
      }
    }
    return cells;
  }

  private rowOf(lat: number): number {
    return Math.max(0, Math.min(this.rows - 1, Math.floor(((lat + 90) / 180) * this.rows)));
  }

  private columnsIn(row: number): number {
    return Math.floor(2 * this.rows * Math.sin(((row + 0.5) / this.rows) * Math.PI));
  }

  private firstCellOf(row: number): number {
    return (limits.pulse.radiiM.indexOf(this.radiusM) * STRIDE + row) * STRIDE;
  }
}

/** Beyond longitude 180 the count goes on, for the caller to wrap. */
function columnOf(lng: number, columns: number): number {
  return Math.floor(((lng + 180) / 360) * columns);
}

/** The cell under which a pulse is filed. */
export function cellOf(spot: Position, radiusM: Pulse['radiusM']): number {
  return new Grid(radiusM).cellOf(spot);
}

/** The cells of all the pulses that could reach `position`. */
export function cellsReaching(position: Position): number[] {
  const cells: number[] = [];
  for (const radiusM of limits.pulse.radiiM) cells.push(...new Grid(radiusM).cellsAround(position));
  return cells;
}
