import type { DateKey } from '@/domain/time/dates';
import type { NotificationKind } from '@/domain/weather/notifications';
import type { NotificationWords } from '@/wording/notifications';

export type Permission = 'granted' | 'undecided' | 'denied' | 'unsupported';

export interface Message extends NotificationWords {
  id: string;
  /** The date that a reminder is for. */
  date?: DateKey;
}

/** Local notifications. Nothing is pushed. */
export interface Notifier {
  /**
   * Replaces a pending notification of the same id; one whose time has come is shown at once. `onCertain` is called
   * when it no longer depends on the app: on a phone once the system holds it, in a browser once it is shown.
   */
  schedule(kind: NotificationKind, time: number, message: Message, onCertain: () => void): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids of those whose time has not come. */
  pending(): Promise<string[]>;
  permission(): Promise<Permission>;
  /** Shows the system's prompt, if it still may. */
  askPermission(): Promise<void>;
  /** Calls back with a reminder's date, or with none for an alert; also for the tap that launched the app. */
  onPress(listener: (date: unknown) => void): () => void;
}
