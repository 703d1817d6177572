import * as v from 'valibot';
import { PRESSURE_UNITS, TEMPERATURE_UNITS } from '@/domain/weather/units';
import { answer, between, flag, id, oneOf, rule, text, texts, timestamp } from './fields';
import { KINDS } from './records';

export const EMERGENCY_NUMBER = /^\+?\d{2,15}$/;

const clock = v.pipe(text, v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, rule('clock')));

export const SETTINGS_SCHEMA = v.object({
  mode: v.nullish(oneOf(KINDS), 'vertigo'),
  firstLaunchAt: answer(timestamp),
  locationLat: answer(between(-90, 90)),
  locationLon: answer(between(-180, 180)),
  placeName: answer(text),
  /** Pre-drop alerts. */
  alertsOn: v.nullish(flag, true),
  eveningAlertsOn: v.nullish(flag, true),
  pressureUnit: answer(oneOf(PRESSURE_UNITS)),
  /** Follows the device's region until the user picks one. */
  temperatureUnit: answer(oneOf(TEMPERATURE_UNITS)),
  /** Missing while the reminder is off. */
  reminderTime: answer(clock),
  /** What the reminder's time was when it was switched off. */
  lastReminderTime: answer(clock),
  usageOptIn: v.nullish(flag, false),
  /** The last entitlement that a receipt showed. */
  entitlement: v.nullish(oneOf(['free', 'pro']), 'free'),
  /** When a subscription lapses; missing for a one-time purchase. */
  proUntil: answer(timestamp),
  /** Stored only when the user edits it, with the country where it applies. */
  emergencyNumber: answer(v.pipe(text, v.regex(EMERGENCY_NUMBER, rule('phoneNumber')))),
  emergencyCountry: answer(text),
  timerDimmed: v.nullish(flag, false),
  /** When the user last touched the app while this spell ran. */
  spellAttended: answer(v.object({ id, at: timestamp })),
  /** What Home's dismissed questions were about: records by id, and dates. */
  dismissedQuestions: texts,
  /** Whether each section of a form was left open. */
  openSections: answer(v.record(text, flag)),
  lastBackupAt: answer(timestamp),
  customSymptoms: texts,
  customTriggers: texts,
  customPainSites: texts,
  customSigns: texts,
  /** The user's own yes-or-no questions in the daily log. */
  customFactors: texts,
});

export type Settings = v.InferOutput<typeof SETTINGS_SCHEMA>;
export type CustomChipList = Exclude<Extract<keyof Settings, `custom${string}`>, 'customFactors'>;

export const DEFAULT_SETTINGS: Settings = v.parse(SETTINGS_SCHEMA, {});
