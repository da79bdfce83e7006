// Native code cannot run under Jest, so each library's own stand-in takes its place.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => {
  const mock = require('react-native-reanimated/mock');
  // The library's stand-in gives a scroll offset without the `get` that every shared value has.
  return { ...mock, useScrollOffset: () => mock.useSharedValue(0) };
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
// The library's stand-in is a phone in the United States, and the tests spell their dates the British way.
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }] }));
