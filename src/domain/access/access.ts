import { coveredDates, isRunning } from '@/domain/logging/episodes';
import type { Episode } from '@/domain/records/records';
import type { Settings } from '@/domain/records/settings';
import { DAY_MS, shiftDate, type DateKey } from '@/domain/time/dates';
import { HOUR_MS, dateOf, instantOf, type Timestamp } from '@/domain/time/timestamps';

export type Feature =
  'fullHistory' | 'alerts' | 'longForecast' | 'insights' | 'reports' | 'visitPrep' | 'csv';

export type AccessSettings = Pick<Settings, 'entitlement' | 'proUntil' | 'firstLaunchAt'>;

const TRIAL_MS = 168 * HOUR_MS;
const TRIAL_FEATURES: readonly Feature[] = ['fullHistory', 'alerts'];
const FREE_HISTORY_DAYS = 3;

const EARLIEST_TRUE_DATE = '2020-01-01';

/** Whether the clock was wrong at first launch, and is right now. The trial then starts again. */
export const isFirstLaunchWrong = (firstLaunchAt: Timestamp, now: Timestamp): boolean =>
  dateOf(now) >= EARLIEST_TRUE_DATE &&
  (dateOf(firstLaunchAt) < EARLIEST_TRUE_DATE || instantOf(firstLaunchAt) > instantOf(now) + DAY_MS);

export const trialEnd = ({ firstLaunchAt }: AccessSettings): number =>
  firstLaunchAt ? instantOf(firstLaunchAt) + TRIAL_MS : 0;

export function proEnd({ entitlement, proUntil }: AccessSettings): number {
  if (entitlement !== 'pro') return 0;
  return proUntil ? instantOf(proUntil) : Infinity;
}

/** The instant at which a feature closes. */
export const accessEnd = (feature: Feature, settings: AccessSettings): number =>
  Math.max(proEnd(settings), TRIAL_FEATURES.includes(feature) ? trialEnd(settings) : 0);

/** Answers every "may I?" question. */
export const may = (feature: Feature, settings: AccessSettings, now: Timestamp): boolean =>
  instantOf(now) < accessEnd(feature, settings);

/** The earliest date whose entries may be shown; the empty string, before every date, when all may. */
export const firstOpenDate = (settings: AccessSettings, now: Timestamp): DateKey =>
  may('fullHistory', settings, now) ? '' : shiftDate(dateOf(now), 1 - FREE_HISTORY_DAYS);

export const isDateLocked = (date: DateKey, firstOpen: DateKey): boolean => date < firstOpen;

/** An episode that is running, or that covers an open date, is open. */
export const isEpisodeUnlocked = (episode: Episode, firstOpen: DateKey): boolean =>
  isRunning(episode) || !isDateLocked(coveredDates(episode).to, firstOpen);
