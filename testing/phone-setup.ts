import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

jest.mock('expo-file-system', () => jest.requireActual('./native/file-system').fileSystem);
jest.mock('expo-print', () => jest.requireActual('./native/print').print);
jest.mock('expo-sharing', () => jest.requireActual('./native/system-sheets').sharing);
jest.mock('expo-document-picker', () => jest.requireActual('./native/system-sheets').documentPicker);
jest.mock('react-native-webview', () => jest.requireActual('./native/web-view'));
jest.mock('react-native-screens', () => {
  const screens = jest.requireActual('react-native-screens');
  const { watchingModals } = jest.requireActual('./native/system-sheets');
  return { __esModule: true, ...screens, ScreenStackItem: watchingModals(screens.ScreenStackItem) };
});

beforeEach(() => jest.requireActual('./native/system-sheets').resetSystem());
