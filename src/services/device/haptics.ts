import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { logged } from '@/services/failureLog';

// A device without a motor rejects, and that must never get in the way of logging.
export const hapticTick = (): void => void selectionAsync().catch(logged('vibrating'));
export const hapticConfirm = (): void =>
  void notificationAsync(NotificationFeedbackType.Success).catch(logged('vibrating'));
