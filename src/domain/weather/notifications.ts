import * as v from 'valibot';
import { accessEnd } from '@/domain/access/access';
import type { Settings } from '@/domain/records/settings';
import { DAY_MS, datesIn, shiftDate, type DateKey } from '@/domain/time/dates';
import { HOUR_MS, dateOf, timestampAt } from '@/domain/time/timestamps';
import { findDrops, type Drop } from './drops';
import { EVENING_CLOCK, findEvenings } from './evenings';
import { NEAR_HOURS, type Evening, type Forecast } from './forecast';
import { instantOn } from './localDays';

export const LEAD_HOURS = 3;
const SAME_DROP_MS = 6 * HOUR_MS;
/** With the alerts, this stays under the 64 that iOS keeps, and within the longest timer of a browser. */
const REMINDER_DAYS = 21;

export const ALERT_LOG = v.array(
  v.object({
    id: v.string(),
    kind: v.picklist(['preDrop', 'eveningChange']),
    targetTime: v.number(),
    /** Where a drop is. One that names no place counts for any. */
    place: v.optional(v.string()),
    /** In the future while the phone's scheduler holds the alert. */
    firedAt: v.number(),
  }),
);
export type AlertLog = v.InferOutput<typeof ALERT_LOG>;
export type NotificationKind = AlertLog[number]['kind'] | 'reminder';

/** An alert or a reminder. `sample` marks an alert that comes from a sample forecast. */
export type PlannedNotification = {
  id: string;
  /** When to show it. */
  time: number;
  /** When the weather that it announces comes. */
  targetTime: number;
  place?: string;
} & (
  | { kind: 'preDrop'; drop: Drop; sample: boolean }
  | { kind: 'eveningChange'; evening: Evening; sample: boolean }
  | { kind: 'reminder'; date: DateKey }
);

export interface Situation {
  zone: string;
  now: number;
  settings: Settings;
  forecast?: Forecast;
  log: AlertLog;
  /** The dates that have a daily log. */
  loggedDates: readonly DateKey[];
}

/** Was shown in the last week. An entry that is still to come can be moved or cancelled. */
export const wasAnnounced = ({ firedAt }: AlertLog[number], now: number): boolean =>
  firedAt <= now && firedAt > now - 7 * DAY_MS;

/** The log with this notification in it, if it is an alert. */
export const withAlert = (
  log: AlertLog,
  { id, kind, time, targetTime, place }: PlannedNotification,
): AlertLog =>
  kind === 'reminder'
    ? log
    : [...log.filter((entry) => entry.id !== id), { id, kind, targetTime, place, firedAt: time }];

function preDropAlerts(forecast: Forecast, { now, log }: Situation): PlannedNotification[] {
  const here = `${forecast.lat},${forecast.lon}`;
  const isNew = (start: number): boolean =>
    !log.some(
      ({ kind, targetTime, place = here }) =>
        kind === 'preDrop' && place === here && Math.abs(targetTime - start) <= SAME_DROP_MS,
    );
  return findDrops(forecast.points)
    .filter(({ start }) => start > now && start <= now + NEAR_HOURS * HOUR_MS && isNew(start))
    .slice(0, 1)
    .map((drop) => ({
      id: `preDrop/${drop.start}/${here}`,
      kind: 'preDrop',
      time: Math.max(now, drop.start - LEAD_HOURS * HOUR_MS),
      targetTime: drop.start,
      place: here,
      drop,
      sample: forecast.sample,
    }));
}

function eveningAlerts(forecast: Forecast, { now, log, zone }: Situation): PlannedNotification[] {
  return findEvenings(forecast, zone)
    .map((evening): PlannedNotification => ({
      id: `eveningChange/${evening.date}`,
      kind: 'eveningChange',
      time: instantOn(evening.date, EVENING_CLOCK, zone),
      targetTime: (evening.low ?? evening.swing)?.at ?? now,
      evening,
      sample: forecast.sample,
    }))
    .filter(({ id, time }) => time > now && !log.some((entry) => entry.id === id));
}

/** What the weather calls for, of the kinds that are switched on. */
function alerts(situation: Situation): PlannedNotification[] {
  const { forecast, settings, now } = situation;
  if (!forecast) return [];
  const log = situation.log.filter((entry) => wasAnnounced(entry, now));
  return [
    ...(settings.alertsOn ? preDropAlerts(forecast, { ...situation, log }) : []),
    ...(settings.eveningAlertsOn ? eveningAlerts(forecast, { ...situation, log }) : []),
  ];
}

/** One for each date, where a repeating one could neither skip a logged day nor know its own date. */
function reminders({ now, zone, settings: { reminderTime }, loggedDates }: Situation): PlannedNotification[] {
  if (!reminderTime) return [];
  const today = dateOf(timestampAt(now, zone));
  return datesIn({ from: today, to: shiftDate(today, REMINDER_DAYS - 1) })
    .filter((date) => !loggedDates.includes(date))
    .map((date): PlannedNotification => {
      const time = instantOn(date, reminderTime, zone);
      return { id: `reminder/${date}`, kind: 'reminder', time, targetTime: time, date };
    })
    .filter(({ time }) => time > now);
}

export interface Plan {
  /** Everything that should be pending, earliest first. A notification whose time is `now` is to be shown at once. */
  notifications: PlannedNotification[];
  /** An alert is left out, because the trial or Pro ends before it. */
  cutShort: boolean;
}

export function planNotifications(situation: Situation): Plan {
  const wanted = alerts(situation);
  const allowed = wanted.filter(({ time }) => time < accessEnd('alerts', situation.settings));
  return {
    notifications: [...allowed, ...reminders(situation)].sort((a, b) => a.time - b.time),
    cutShort: allowed.length < wanted.length,
  };
}
