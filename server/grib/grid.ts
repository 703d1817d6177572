import type { Place } from '../forecast/forecaster';

/** A regular grid, stored row by row. Columns run east; rows run north or south. */
export interface Grid {
  columns: number;
  rows: number;
  firstLat: number;
  lastLat: number;
  firstLon: number;
  lastLon: number;
}

export interface Neighbour {
  cell: number;
  weight: number;
}

/** In cells. Absorbs the rounding of a grid's corners, which GRIB stores in millionths of a degree. */
const SLACK = 1e-4;

const eastward = (from: number, to: number) => (((to - from) % 360) + 360) % 360;

/** The one or two whole positions around `position`, with their weights. */
function between(position: number): [index: number, weight: number][] {
  const nearest = Math.round(position);
  if (Math.abs(position - nearest) < SLACK) return [[nearest, 1]];
  const low = Math.floor(position);
  return [
    [low, low + 1 - position],
    [low + 1, position - low],
  ];
}

/** The cells for a bilinear interpolation, or null outside the grid. */
export function neighbours(grid: Grid, { lat, lon }: Place): Neighbour[] | null {
  // A global grid may repeat its first column as its last.
  const lonStep = (eastward(grid.firstLon, grid.lastLon) || 360) / (grid.columns - 1);
  const latStep = (grid.lastLat - grid.firstLat) / (grid.rows - 1);
  const columnsInCircle = Math.round(360 / lonStep);
  const rows = between((lat - grid.firstLat) / latStep);
  const columns = between(eastward(grid.firstLon, lon) / lonStep).map(
    ([column, weight]) => [column % columnsInCircle, weight] as const,
  );
  if (rows.some(([row]) => row < 0 || row >= grid.rows) || columns.some(([column]) => column >= grid.columns))
    return null;
  return rows.flatMap(([row, rowWeight]) =>
    columns.map(([column, weight]) => ({ cell: row * grid.columns + column, weight: rowWeight * weight })),
  );
}
