import { HOUR, startOfHour } from '../forecast/forecaster';
import type { Field } from './catalogue';
import type { Grid } from './grid';
import type { Model, Quantity } from './quantities';

/** The part of a model run that can be served. Each list of fields is in time order, one to a step. */
export interface Run {
  model: Model;
  issuedAt: number;
  grid: Grid;
  /** The steps that have both pressure and temperature. */
  times: number[];
  fields: Record<Quantity, Field[]>;
}

/** Neither model has wider steps in its first ten days. Across more, a line would hide a drop. */
export const WIDEST_STEP = 6 * HOUR;

export function groupByRun(fields: Field[]): Field[][] {
  const groups = new Map<string, Field[]>();
  for (const field of fields) {
    if (!groups.has(field.runId)) groups.set(field.runId, []);
    groups.get(field.runId)!.push(field);
  }
  return [...groups.values()];
}

export function runName({ model, issuedAt }: Pick<Run, 'model' | 'issuedAt'>): string {
  return `the ${model.name} run of ${new Date(issuedAt).toISOString().slice(0, 16)}Z`;
}

/** Where a step has several fields: the longest total of precipitation, and cloud at an instant before an average. */
export function oneToAStep(fields: Field[], quantity: Quantity): Field[] {
  const bestLast = quantity === 'precipitation' ? -1 : 1;
  const sorted = fields
    .filter((field) => field.quantity === quantity)
    .sort((a, b) => a.time - b.time || bestLast * (a.since - b.since));
  return [...new Map(sorted.map((field) => [field.time, field])).values()];
}

function unbrokenStretches(times: number[]): number[][] {
  const stretches: number[][] = [];
  times.forEach((time, index) => {
    if (time - (times[index - 1] ?? -Infinity) > WIDEST_STEP) stretches.push([]);
    stretches.at(-1)!.push(time);
  });
  return stretches;
}

export function covers(times: number[], now: number): boolean {
  return times[0]! <= startOfHour(now) && startOfHour(now) <= times.at(-1)!;
}

/** Makes a run of one group of fields, or says why it is of no use at `now`. */
export function toRun(group: Field[], now: number): Run | string {
  const timesOf = (quantity: Quantity) => oneToAStep(group, quantity).map((field) => field.time);
  const withTemperature = timesOf('temperature');
  const complete = timesOf('pressure').filter((time) => withTemperature.includes(time));
  if (complete.length === 0) return 'no step has both sea-level pressure (msl or prmsl) and temperature (2t)';
  const times = unbrokenStretches(complete).find((stretch) => covers(stretch, now));
  if (!times) return 'its steps do not cover the present hour';
  if (times.length < 2)
    return 'it has one step at the present hour, and a forecast needs a second within 6 h';

  const used = group.filter((field) => times.includes(field.time));
  const { model, issuedAt, grid } = group[0]!;
  const fields = {
    pressure: oneToAStep(used, 'pressure'),
    temperature: oneToAStep(used, 'temperature'),
    cloud: oneToAStep(used, 'cloud'),
    precipitation: oneToAStep(used, 'precipitation'),
  };
  return { model, issuedAt, grid, times, fields };
}

/** A model's steps only ever widen, so a wide one before a narrower one is a file that has not arrived. */
function lacksAStep({ times }: Run): boolean {
  const widths = times.slice(1).map((time, index) => time - times[index]!);
  return widths.some((width, index) => width > (widths[index + 1] ?? width));
}

/** Less than ECMWF's short runs reach until their successors are out, so that those count as whole. */
const FAR_ENOUGH = 120 * HOUR;
const ALERTS_LOOK_AHEAD = 24 * HOUR;

/**
 * Sorts the best run first. That is the newest, unless it is still arriving file by file:
 * a run that lacks a step or ends early does not push out one that serves people better.
 */
export function byMerit(now: number): (a: Run, b: Run) => number {
  const merits = (run: Run) => [
    Math.min(run.times.at(-1)!, now + ALERTS_LOOK_AHEAD),
    lacksAStep(run) ? 0 : 1,
    Math.min(run.times.at(-1)!, now + FAR_ENOUGH),
    run.issuedAt,
    Object.values(run.fields).flat().length,
  ];
  return (a, b) => {
    const ofA = merits(a);
    return (
      merits(b)
        .map((merit, index) => merit - ofA[index]!)
        .find(Boolean) ?? 0
    );
  };
}
