import { durationSec } from '@/domain/logging/episodes';
import type { Episode } from '@/domain/records/records';

const MINUTE = 60;
const HOUR = 3600;

/** A duration on a boundary belongs to the longer band. */
const BANDS = [
  { band: 'under1Min', below: MINUTE },
  { band: 'under5Min', below: 5 * MINUTE },
  { band: 'under20Min', below: 20 * MINUTE },
  { band: 'under12H', below: 12 * HOUR },
  { band: 'under24H', below: 24 * HOUR },
  { band: 'under72H', below: 72 * HOUR },
  { band: 'longer', below: Infinity },
] as const;

export type DurationBand = (typeof BANDS)[number]['band'] | 'notTimed';

export function durationBands(episodes: readonly Episode[]): { band: DurationBand; count: number }[] {
  const found = episodes
    .map(durationSec)
    .map(
      (seconds) => BANDS.find(({ below }) => seconds !== undefined && seconds < below)?.band ?? 'notTimed',
    );
  return [...BANDS.map(({ band }) => band), 'notTimed' as const].map((band) => ({
    band,
    count: found.filter((other) => other === band).length,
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
