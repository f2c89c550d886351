import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-documents/picker', () => ({ pick: jest.fn() }));
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: require('react-native').View }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

jest.mock('react-native-keychain', () => {
  let storedEntry = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => storedEntry,
    async setGenericPassword(username, password) {
      storedEntry = { username, password };
    },
    async resetGenericPassword() {
      storedEntry = false;
    },
  };
});
