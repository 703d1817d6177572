import type { NotificationKind, PlannedNotification } from '@/domain/weather/notifications';
import { formatDate } from './formats';
import { SAMPLE_FORECAST, describeDrop, describeEvening, type Local } from './weather';

/** What Android's settings call each kind. */
export const CHANNEL_NAMES: Record<NotificationKind, string> = {
  preDrop: 'Pressure drop alerts',
  eveningChange: 'Evening weather alerts',
  reminder: 'Daily reminder',
};

const TITLES: Record<NotificationKind, string> = {
  preDrop: 'Pressure drop ahead',
  eveningChange: 'Weather change tomorrow',
  reminder: 'How was your day?',
};

export interface NotificationWords {
  title: string;
  body: string;
}

function bodyOf(notification: PlannedNotification, local: Local): string {
  if (notification.kind === 'preDrop') return describeDrop(notification.drop, local);
  if (notification.kind === 'eveningChange') return describeEvening(notification.evening, local);
  return `Add your log for ${formatDate(notification.date, local.conventions, { weekday: true, long: true })}.`;
}

export function worded(
  notification: PlannedNotification,
  local: Local,
): PlannedNotification & NotificationWords {
  const title = TITLES[notification.kind];
  const sample = notification.kind !== 'reminder' && notification.sample;
  return {
    ...notification,
    title: sample ? `${SAMPLE_FORECAST}: ${title}` : title,
    body: bodyOf(notification, local),
  };
}

/** Why an alert is not coming. */
export const NO_ALERT_WORDS = {
  noneDue: 'No alert is due.',
  needsPro:
    'No alert will come: the free trial is over, and alerts before a pressure drop or a change of weather are part of Pro.',
  bothOff: 'Alerts are switched off in Settings.',
  preDropOff: 'Pressure drop alerts are switched off in Settings.',
  eveningOff: 'Evening weather alerts are switched off in Settings.',
  trialEnds: (when: string): string => `No alert will come after the free trial ends (${when}).`,
  proEnds: (when: string): string => `No alert is set for after Pro renews or ends (${when}).`,
};

/** What stands in the way of each. */
export const PERMISSION_WORDS = {
  alerts: {
    pageOnly: 'In a browser, alerts come only while this page is open.',
    failed: 'Alerts could not be scheduled.',
    unsupported: 'Alerts will not show: this browser has no notifications for open pages.',
    undecided: 'Alerts will not show until you allow notifications.',
    deniedInBrowser:
      'Alerts will not show until you allow notifications in the browser’s settings for this site.',
    denied: 'Alerts will not show: notifications are off for this app.',
  },
  reminders: {
    pageOnly: 'In a browser, reminders come only while this page is open.',
    failed: 'Reminders could not be scheduled.',
    unsupported: 'Reminders will not show: this browser has no notifications for open pages.',
    undecided: 'Reminders will not show until you allow notifications.',
    deniedInBrowser:
      'Reminders will not show until you allow notifications in the browser’s settings for this site.',
    denied: 'Reminders will not show: notifications are off for this app.',
  },
};
