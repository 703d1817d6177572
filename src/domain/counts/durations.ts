import { durationSec } from '@/domain/logging/episodes';
import type { Episode } from '@/domain/records/records';

const MINUTE = 60;
const HOUR = 3600;

/** A duration on a boundary belongs to the longer band. */
const BANDS = [
  { name: 'Under 1 min', below: MINUTE },
  { name: '1–5 min', below: 5 * MINUTE },
  { name: '5–20 min', below: 20 * MINUTE },
  { name: '20 min–12 h', below: 12 * HOUR },
  { name: '12–24 h', below: 24 * HOUR },
  { name: '24–72 h', below: 72 * HOUR },
  { name: 'Longer', below: Infinity },
];
export const NOT_TIMED = 'Not timed';

export function durationBands(episodes: readonly Episode[]): { name: string; count: number }[] {
  const names = episodes
    .map(durationSec)
    .map((seconds) => BANDS.find(({ below }) => seconds !== undefined && seconds < below)?.name ?? NOT_TIMED);
  return [...BANDS.map(({ name }) => name), NOT_TIMED].map((name) => ({
    name,
    count: names.filter((other) => other === name).length,
  }));
}

/** In seconds. */
export interface DurationFigures {
  timed: number;
  median: number;
  shortest: number;
  longest: number;
}

/** Undefined when no episode was timed. */
export function durationFigures(episodes: readonly Episode[]): DurationFigures | undefined {
  const sorted = episodes.flatMap((episode) => durationSec(episode) ?? []).sort((a, b) => a - b);
  if (sorted.length === 0) return undefined;
  const at = (index: number): number => sorted.at(index) ?? 0;
  const middle = (sorted.length - 1) / 2;
  return {
    timed: sorted.length,
    median: Math.round((at(Math.floor(middle)) + at(Math.ceil(middle))) / 2),
    shortest: at(0),
    longest: at(-1),
  };
}
