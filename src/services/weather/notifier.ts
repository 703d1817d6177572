import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationKind } from '@/domain/weather/notifications';
import { CHANNEL_NAMES } from '@/wording/notifications';
import type { Notifier } from './notifierTypes';

async function makeChannel(kind: NotificationKind): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(kind, { name: CHANNEL_NAMES[kind], importance });
}

// Without a handler, one that comes while the app is open is dropped. A banner would slide over Call.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  async schedule(kind, time, { id, title, body, date }, onCertain) {
    await makeChannel(kind);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: date ? { time, date } : { time } },
      trigger:
        time > Date.now()
          ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: kind }
          : { channelId: kind },
    });
    onCertain();
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  // Android can be an hour late, and one that it still owes must not be cancelled as unwanted.
  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync())
      .filter(({ content }) => Number(content.data?.time) > Date.now())
      .map(({ identifier }) => identifier),
  async permission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android says "denied" before it has asked, and `granted` for an app whose notifications are switched off.
    return canAskAgain && !granted ? 'undecided' : 'denied';
  },
  async askPermission() {
    // Android shows no prompt until a channel exists.
    await makeChannel('reminder');
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  onPress(listener) {
    const take = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data?.date);
    };
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
