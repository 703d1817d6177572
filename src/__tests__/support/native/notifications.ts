import { freshEachTest } from '../freshEachTest';

type Status = 'granted' | 'denied' | 'undetermined';

interface Request {
  identifier: string;
  content: { title: string; body: string; data: Record<string, unknown> };
  trigger: { date?: number; channelId?: string };
}
type Response = { notification: { request: Request } };

const state = freshEachTest(() => ({
  permission: 'undetermined' as Status,
  /** What the user says to the system's prompt. */
  answer: 'granted' as Status,
  prompts: 0,
  failing: false,
  channels: new Set<string>(),
  accepted: [] as { request: Request; at: number }[],
  lastResponse: null as Response | null,
  listeners: new Set<(response: Response) => void>(),
}));
export { state as notifications };

const described = ({ request, at }: (typeof state.accepted)[number]) => ({
  id: request.identifier,
  at,
  ...request.content,
});

/** What the system is yet to show, earliest first. It outlives the app. */
export const pendingNotifications = () =>
  state.accepted
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .map(described);

export const shownNotifications = () => state.accepted.filter(({ at }) => at <= Date.now()).map(described);

export function pressNotification(id: string) {
  const { request } = state.accepted.find((entry) => entry.request.identifier === id)!;
  const response = (state.lastResponse = { notification: { request } });
  state.listeners.forEach((listener) => listener(response));
}

function cancel(id: string) {
  state.accepted = state.accepted.filter(({ request, at }) => request.identifier !== id || at <= Date.now());
}

const permission = () => ({
  status: state.permission,
  granted: state.permission === 'granted',
  canAskAgain: state.permission !== 'denied',
});

const mockNotifications = {
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id: string) => void state.channels.add(id),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    state.prompts++;
    if (state.permission === 'undetermined') state.permission = state.answer;
    return permission();
  },
  async scheduleNotificationAsync(request: Request) {
    const { date } = request.trigger;
    if (state.failing) throw new Error('The scheduler failed');
    if (date !== undefined && date <= Date.now()) throw new Error('The date is past');
    cancel(request.identifier);
    state.accepted.push({ request, at: date ?? Date.now() });
    return request.identifier;
  },
  cancelScheduledNotificationAsync: async (id: string) => cancel(id),
  getAllScheduledNotificationsAsync: async () =>
    state.accepted.filter(({ at }) => at > Date.now()).map(({ request }) => request),
  getLastNotificationResponse: () => state.lastResponse,
  clearLastNotificationResponse: () => void (state.lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: Response) => void) {
    state.listeners.add(listener);
    return { remove: () => state.listeners.delete(listener) };
  },
};

jest.mock('expo-notifications', () => mockNotifications);
