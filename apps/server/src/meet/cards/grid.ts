import { EARTH_RADIUS_M, limits, type Position } from '@hereabouts/contracts';

// Bands of latitude, each cut into as many cells as fit along its edge nearer the pole. So no side
// of any cell is shorter than `cellM`.

const { cellM } = limits.meet;
const ROWS = Math.floor((Math.PI * EARTH_RADIUS_M) / cellM);
/** More than the cells in any row. */
const STRIDE = 100_000;

function columnsIn(row: number): number {
  const fromPole = (Math.min(row, ROWS - 1 - row) / ROWS) * Math.PI;
  return Math.max(1, Math.floor((2 * Math.PI * EARTH_RADIUS_M * Math.sin(fromPole)) / cellM));
}

/** All that is ever kept, or used, of a position. Each row's first cell straddles longitude 180. */
export function meetCellOf({ lat, lng }: Position): number {
  const row = Math.min(ROWS - 1, Math.floor(((lat + 90) / 180) * ROWS));
  const columns = columnsIn(row);
  return row * STRIDE + (Math.round(((lng + 180) / 360) * columns) % columns);
}

/**
 * A cell and its neighbours. Rows do not line up, so a neighbour is any cell of this row or the
 * next that is less than a cell's width away. Whole numbers keep that exactly mutual.
 */
export function cellsAround(cell: number): number[] {
  const ownRow = Math.floor(cell / STRIDE);
  const ownColumn = cell % STRIDE;
  const own = columnsIn(ownRow);
  const cells = new Set<number>();
  for (let row = Math.max(0, ownRow - 1); row <= Math.min(ROWS - 1, ownRow + 1); row++) {
    const columns = columnsIn(row);
    const reach = Math.max(own, columns);
    const west = Math.floor((ownColumn * columns - reach) / own);
    const east = Math.ceil(((ownColumn + 1) * columns + reach) / own);
    for (let column = west; column < east; column++) {
      cells.add(row * STRIDE + ((column + columns) % columns));
    }
  }
  return [...cells];
}
