import { create } from 'zustand';
import { repository } from '@/data/diary/deviceRepository';
import {
  ALERT_LOG,
  planNotices,
  wasAnnounced,
  withAlert,
  type AlertLog,
  type Notice,
} from '@/domain/weather/notifications';
import { logFailure, logged } from '@/services/failureLog';
import { notifier } from '@/services/weather/notifier';
import type { Permission } from '@/services/weather/notifierTypes';
import { useClock } from '@/stores/clock';
import { recentRecords } from '@/stores/diary/diary';
import { forecastAt, readForecastCache } from './forecast';
import { currentSettings } from '@/stores/diary/settings';

const LOG = 'alertLog';

interface NoticeState {
  /** What is to come, whether or not notifications are allowed. Undefined until the first plan is made. */
  plan?: Notice[];
  permission?: Permission;
  /** The last rebuild did not finish. */
  failed: boolean;
  /** Also kept here, so that a store that cannot be written does not repeat an alert. */
  log: AlertLog;
  work: Promise<void>;
}

export const useNotices = create<NoticeState>(() => ({ failed: false, log: [], work: Promise.resolve() }));

async function keepLog(log: AlertLog): Promise<void> {
  useNotices.setState({ log });
  await repository
    .writeDeviceValue(LOG, log.length > 0 ? log : undefined)
    .catch(logged('storing the alerts shown'));
}

function logAlert(notice: Notice): void {
  if (notice.kind !== 'reminder') void keepLog(withAlert(useNotices.getState().log, notice));
}

async function rebuild(): Promise<void> {
  await readForecastCache();
  // Read each time, since another tab may have shown an alert.
  const stored = (await repository.readDeviceValue(LOG, ALERT_LOG)) ?? [];
  const [permission, pending] = await Promise.all([notifier.permission(), notifier.pending()]);
  const now = Date.now();
  const settings = currentSettings();
  const remembered = settings.firstLaunchAt ? useNotices.getState().log : [];
  const known = [...new Map([...stored, ...remembered].map((entry) => [entry.id, entry])).values()];
  const { zone, conventions } = useClock.getState();
  const loggedDates = recentRecords().dailyLogs.map(({ date }) => date);
  const forecast = forecastAt(now);
  const plan = planNotices({ now, zone, conventions, settings, log: known, loggedDates, forecast });
  const wanted = permission === 'granted' ? plan : [];
  const isWanted = (id: string): boolean => wanted.some((notice) => notice.id === id);
  const log = known.filter((entry) => wasAnnounced(entry, now) || isWanted(entry.id));

  useNotices.setState({ permission, plan, log });
  for (const id of pending) if (!isWanted(id)) await notifier.cancel(id);
  if (stored.some((entry) => !log.some(({ id }) => id === entry.id))) void keepLog(useNotices.getState().log);
  for (const notice of wanted)
    await notifier.schedule(notice.kind, notice.time, notice, () => logAlert(notice));
  // An alert that was shown at once leaves the plan, and makes way for the next drop.
  if (wanted.some(({ time }) => time <= now) && useNotices.getState().log !== log) await rebuild();
}

/** Makes what the device has pending agree with the forecast, the settings and the diary. Calls take turns. */
export function rebuildNotices(): Promise<void> {
  const work = useNotices
    .getState()
    .work.then(rebuild)
    .then(
      () => useNotices.setState({ failed: false }),
      (error: unknown) => {
        logFailure('scheduling notifications', error);
        useNotices.setState({ failed: true });
      },
    );
  useNotices.setState({ work });
  return work;
}

/** Only ever from a tap in Pressure or Settings, so that no prompt stands before logging. */
export async function askToNotify(): Promise<void> {
  if (useNotices.getState().permission === 'undecided')
    await notifier.askPermission().catch(logged('asking to notify'));
  await rebuildNotices();
}
