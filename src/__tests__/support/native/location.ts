import { freshEachTest } from '../freshEachTest';

const mockLocation = freshEachTest(() => ({
  allowed: true,
  /** Without one, the phone never gets a fix. */
  coords: { latitude: 52.5163, longitude: 13.3777 } as object | undefined,
}));
export { mockLocation as location };

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: async () => ({ granted: mockLocation.allowed }),
  getCurrentPositionAsync: () =>
    new Promise((resolve) => mockLocation.coords && resolve({ coords: mockLocation.coords })),
}));
