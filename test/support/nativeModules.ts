// Stand-ins for the native halves of the UI and storage libraries. Device SDKs are in `__mocks__`.
import '@shopify/flash-list/jestSetup';

type Options = {service: string};

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/lib/module/mock'),
  getUIRuntimeHolder: () => ({}),
}));

jest.mock('react-native-keychain', () => {
  const passwords = new Map<string, string>();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    getGenericPassword: jest.fn(
      async ({service}: Options) => passwords.has(service) && {password: passwords.get(service)},
    ),
    setGenericPassword: async (_: string, password: string, {service}: Options) =>
      passwords.set(service, password),
    resetGenericPassword: async ({service}: Options) => passwords.delete(service),
  };
});

jest.mock('expo-image', () => ({
  Image: Object.assign(
    (props: object) => jest.requireActual('react').createElement('ExpoImage', props),
    {
      clearMemoryCache: jest.fn(),
      clearDiskCache: jest.fn(),
    },
  ),
}));

jest.mock('expo-modules-core', () => ({uuid: {v4: jest.requireActual('node:crypto').randomUUID}}));

// On Android the date picker looks for its native modules as it is imported.
for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({
    open: jest.fn(() => new Promise(() => {})),
    dismiss: jest.fn(async () => false),
  }));
}
