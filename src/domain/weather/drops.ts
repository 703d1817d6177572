import { difference, type Hour } from './forecast';

export const DROP_HPA = 6;
export const DROP_HOURS = 6;
const JOINING_HOURS = 3;

export interface Drop {
  start: number;
  /** When pressure is lowest. */
  end: number;
  fallHpa: number;
}

export const isLargeFall = (fallHpa: number): boolean => difference(fallHpa, DROP_HPA) >= 0;

/** Windows that overlap or lie close together, joined: each run's first and last index. */
function fallingRuns(points: readonly Hour[]): { first: number; last: number }[] {
  const runs: { first: number; last: number }[] = [];
  points.forEach((point, first) => {
    const last = first + DROP_HOURS;
    if (!isLargeFall(difference(point.pressureHpa, points[last]?.pressureHpa ?? Infinity))) return;
    const run = runs.at(-1);
    if (run && first - run.last <= JOINING_HOURS) run.last = last;
    else runs.push({ first, last });
  });
  return runs;
}

export const lowestOf = (points: readonly Hour[]): Hour =>
  points.reduce((lowest, point) => (point.pressureHpa < lowest.pressureHpa ? point : lowest));

export const highestOf = (points: readonly Hour[], measure: 'pressureHpa' | 'tempC' = 'pressureHpa'): Hour =>
  points.reduce((highest, point) => (point[measure] > highest[measure] ? point : highest));

/** Every drop in the series, earliest first. One starts after any opening hours that are flat or rising. */
export function findDrops(points: readonly Hour[]): Drop[] {
  return fallingRuns(points).flatMap(({ first, last }) => {
    const run = points.slice(first, last + 1);
    const start = run.find(
      ({ pressureHpa }, index) => difference(pressureHpa, run[index + 1]?.pressureHpa ?? Infinity) > 0,
    );
    if (!start) return [];
    const lowest = lowestOf(run);
    return { start: start.at, end: lowest.at, fallHpa: difference(start.pressureHpa, lowest.pressureHpa) };
  });
}

/** The drops of a series that reach into some of its hours. */
export const dropsAmong = (hours: readonly Hour[], points: readonly Hour[]): Drop[] =>
  findDrops(points).filter(
    ({ start, end }) => end > (hours[0]?.at ?? end) && start <= (hours.at(-1)?.at ?? 0),
  );
