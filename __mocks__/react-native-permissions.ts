export const {PERMISSIONS} = jest.requireActual<typeof import('react-native-permissions')>(
  'react-native-permissions/mock',
);

export const check = jest.fn(async () => 'denied');
export const request = jest.fn(async () => 'granted');
export const checkNotifications = jest.fn(async () => ({status: 'denied', settings: {}}));
export const requestNotifications = jest.fn(async () => ({status: 'granted', settings: {}}));
