jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

function addressWith(setting: string, hostUri: string | undefined) {
  jest.resetModules();
  // Expo's Babel preset reads `process.env.EXPO_PUBLIC_…` from this module.
  jest.doMock('expo/virtual/env', () => ({ env: { EXPO_PUBLIC_BACKEND_URL: setting } }));
  jest.doMock('expo-constants', () => ({ expoConfig: { hostUri } }));
  const { backend, hasBackend } = require('@/services/backend');
  return hasBackend ? backend.defaults.baseURL : 'none';
}

test.each([
  ['the build’s setting', 'https://backend.test', '192.168.1.5:8081', 'https://backend.test'],
  ['the dev server, in Expo Go', '', '192.168.1.5:8081', 'http://192.168.1.5:8081'],
  ['none, in a build without the setting', '', undefined, 'none'],
])('a phone’s backend is %s', (_, setting, hostUri, address) => {
  expect(addressWith(setting, hostUri)).toBe(address);
});
