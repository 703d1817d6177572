import pLimit from 'p-limit';
import { create } from 'zustand';
import { repository } from '@/data/diary/deviceRepository';
import {
  ALERT_LOG,
  planNotifications,
  wasAnnounced,
  withAlert,
  type AlertLog,
  type PlannedNotification,
} from '@/domain/weather/notifications';
import { unitsOf } from '@/domain/weather/units';
import { logFailure, logged } from '@/services/failureLog';
import { notifier } from '@/services/weather/notifier';
import type { Permission } from '@/services/weather/notifierTypes';
import { useClock } from '@/stores/clock';
import { recentRecords } from '@/stores/diary/diary';
import { currentSettings } from '@/stores/diary/settings';
import { useLocale } from '@/stores/locale';
import { worded, type NotificationWords } from '@/wording/notifications';
import { forecastAt, readForecastCache } from './forecast';

const LOG = 'alertLog';

interface NotificationState {
  /** What is to come, whether or not notifications are allowed. Undefined until the first plan is made. */
  plan?: (PlannedNotification & NotificationWords)[];
  /** The trial or Pro ends before an alert that the weather calls for. */
  cutShort?: boolean;
  permission?: Permission;
  /** The last rebuild did not finish. */
  failed: boolean;
  /** Also kept here, so that a store that cannot be written does not repeat an alert. */
  log: AlertLog;
}

export const useNotifications = create<NotificationState>(() => ({ failed: false, log: [] }));

async function keepLog(log: AlertLog): Promise<void> {
  useNotifications.setState({ log });
  await repository
    .writeDeviceValue(LOG, log.length > 0 ? log : undefined)
    .catch(logged('storing the alerts shown'));
}

function logAlert(notification: PlannedNotification): void {
  if (notification.kind !== 'reminder')
    void keepLog(withAlert(useNotifications.getState().log, notification));
}

async function rebuild(): Promise<void> {
  await readForecastCache();
  // Read each time, since another tab may have shown an alert.
  const stored = (await repository.readDeviceValue(LOG, ALERT_LOG)) ?? [];
  const [permission, pending] = await Promise.all([notifier.permission(), notifier.pending()]);
  const now = Date.now();
  const settings = currentSettings();
  const remembered = settings.firstLaunchAt ? useNotifications.getState().log : [];
  const known = [...new Map([...stored, ...remembered].map((entry) => [entry.id, entry])).values()];
  const { today, zone } = useClock.getState();
  const { conventions, unitsRegion } = useLocale.getState();
  const local = { today, zone, conventions, units: unitsOf(settings, unitsRegion) };
  const loggedDates = recentRecords().dailyLogs.map(({ date }) => date);
  const forecast = forecastAt(now);
  const { notifications, cutShort } = planNotifications({
    now,
    zone,
    settings,
    log: known,
    loggedDates,
    forecast,
  });
  const plan = notifications.map((planned) => worded(planned, local));
  const wanted = permission === 'granted' ? plan : [];
  const isWanted = (id: string): boolean => wanted.some((notification) => notification.id === id);
  const log = known.filter((entry) => wasAnnounced(entry, now) || isWanted(entry.id));

  useNotifications.setState({ permission, plan, cutShort, log });
  for (const id of pending) if (!isWanted(id)) await notifier.cancel(id);
  if (stored.some((entry) => !log.some(({ id }) => id === entry.id)))
    void keepLog(useNotifications.getState().log);
  for (const notification of wanted)
    await notifier.schedule(notification.kind, notification.time, notification, () => logAlert(notification));
  // An alert that was shown at once leaves the plan, and makes way for the next drop.
  if (wanted.some(({ time }) => time <= now) && useNotifications.getState().log !== log) await rebuild();
}

const inTurn = pLimit(1);

/** Makes what the device has pending agree with the forecast, the settings and the diary. Calls take turns. */
export async function rebuildNotifications(): Promise<void> {
  try {
    await inTurn(rebuild);
    useNotifications.setState({ failed: false });
  } catch (error) {
    logFailure('scheduling notifications', error);
    useNotifications.setState({ failed: true });
  }
}

/** Only ever from a tap that asks for it, so that no prompt stands before logging. */
export async function askToNotify(): Promise<void> {
  if (useNotifications.getState().permission === 'undecided')
    await notifier.askPermission().catch(logged('asking to notify'));
  await rebuildNotifications();
}
