import { DAY_MS, shiftDate, type DateKey } from '@/domain/time/dates';
import { coveredDates, isRunning } from '@/domain/logging/episodes';
import type { Episode } from '@/domain/records/records';
import type { Settings } from '@/domain/records/settings';
import { HOUR_MS, dateOf, instantOf, type Timestamp } from '@/domain/time/timestamps';

export type Feature =
  'fullHistory' | 'alerts' | 'longForecast' | 'insights' | 'reports' | 'visitPrep' | 'csv';

export type Standing = Pick<Settings, 'entitlement' | 'proUntil' | 'firstLaunchAt'>;

const TRIAL_MS = 168 * HOUR_MS;
const TRIAL_FEATURES: readonly Feature[] = ['fullHistory', 'alerts'];
const FREE_HISTORY_DAYS = 3;

const EARLIEST_TRUE_DATE = '2020-01-01';

/** Whether the clock was wrong at first launch, and is right now. The trial then starts again. */
export const isFirstLaunchWrong = (firstLaunchAt: Timestamp, now: Timestamp): boolean =>
  dateOf(now) >= EARLIEST_TRUE_DATE &&
  (dateOf(firstLaunchAt) < EARLIEST_TRUE_DATE || instantOf(firstLaunchAt) > instantOf(now) + DAY_MS);

export const trialEnd = ({ firstLaunchAt }: Standing): number =>
  firstLaunchAt ? instantOf(firstLaunchAt) + TRIAL_MS : 0;

export function proEnd({ entitlement, proUntil }: Standing): number {
  if (entitlement !== 'pro') return 0;
  return proUntil ? instantOf(proUntil) : Infinity;
}

/** The instant at which a feature closes. */
export const accessEnd = (feature: Feature, standing: Standing): number =>
  Math.max(proEnd(standing), TRIAL_FEATURES.includes(feature) ? trialEnd(standing) : 0);

/** Answers every "may I?" question. */
export const may = (feature: Feature, standing: Standing, now: Timestamp): boolean =>
  instantOf(now) < accessEnd(feature, standing);

/** The earliest date whose entries may be shown; the empty string, before every date, when all may. */
export const firstOpenDate = (standing: Standing, now: Timestamp): DateKey =>
  may('fullHistory', standing, now) ? '' : shiftDate(dateOf(now), 1 - FREE_HISTORY_DAYS);

/** An episode that is running, or that covers an open date, is open. */
export const isEpisodeOpen = (episode: Episode, firstOpen: DateKey): boolean =>
  isRunning(episode) || coveredDates(episode).to >= firstOpen;
