import { freshEachTest } from '../freshEachTest';

const mockTasks = new Map<string, () => Promise<unknown>>();
const mockSystem = freshEachTest(() => ({ registered: new Set<string>() }));

/** Runs what the app has registered, as the system would. */
export const runBackgroundTasks = () =>
  Promise.all([...mockSystem.registered].map((name) => mockTasks.get(name)?.()));

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: () => Promise<unknown>) => mockTasks.set(name, task),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string) => void mockSystem.registered.add(name),
  unregisterTaskAsync: async (name: string) => void mockSystem.registered.delete(name),
}));
