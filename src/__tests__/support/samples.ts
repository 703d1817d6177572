import { newEpisode } from '@/domain/logging/episodes';
import type { Dose, Episode, Medication, WeatherDay } from '@/domain/records/records';

/** Wednesday, in Berlin. */
export const NOW = '2027-03-10T14:32:00+01:00';
export const ZONE = 'Europe/Berlin';

export const spell = (startedAt: string, more: Partial<Episode> = {}): Episode => ({
  ...newEpisode(`spell ${startedAt}`.replace(/\W/g, ''), 'vertigo', startedAt),
  ...more,
});

export const headache = (startedAt: string, more: Partial<Episode> = {}): Episode => ({
  ...newEpisode(`headache ${startedAt}`.replace(/\W/g, ''), 'headache', startedAt),
  ...more,
});

export const medicine = (
  name: string,
  type: Medication['type'],
  more: Partial<Medication> = {},
): Medication => ({ id: name, name, type, isPreventive: false, archived: false, ...more });

export const dose = (medicationId: string, takenAt: string, more: Partial<Dose> = {}): Dose => ({
  id: `${medicationId} ${takenAt}`,
  medicationId,
  takenAt,
  ...more,
});

export const weatherOn = (date: string, lowHpa: number, largestFallHpa: number): WeatherDay => ({
  date,
  lowHpa,
  highHpa: 1015,
  largestFallHpa,
});
