import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device without a motor rejects, and that must never get in the way of logging.
export const hapticTick = (): void => void selectionAsync().catch(() => undefined);
export const hapticConfirm = (): void =>
  void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
