import { phone as mockPhone } from '../phone';

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: mockPhone.storage,
}));

jest.mock('expo-localization', () => ({
  getCalendars: () => [
    {
      timeZone: mockPhone.zone,
      uses24hourClock: mockPhone.uses24hourClock,
      firstWeekday: mockPhone.firstWeekday,
    },
  ],
  getLocales: () => [{ languageTag: mockPhone.languageTag, regionCode: mockPhone.region }],
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => `id-${++mockPhone.ids}` }));

jest.mock('expo-secure-store', () => {
  const secrets = () => {
    if (mockPhone.secretsFail) throw new Error('The keychain is locked');
    return mockPhone.secrets;
  };
  return {
    getItemAsync: async (name: string) => secrets().get(name) ?? null,
    setItemAsync: async (name: string, value: string) => void secrets().set(name, value),
    deleteItemAsync: async (name: string) => void secrets().delete(name),
  };
});

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  selectionAsync: async () => void mockPhone.haptics.push('tick'),
  notificationAsync: async (type: string) => void mockPhone.haptics.push(type),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => void (mockPhone.awake = true),
  deactivateKeepAwake: async () => void (mockPhone.awake = false),
}));
