// The permissions and location libraries' own JavaScript runs here. Only their native modules are faked.
import {Platform} from 'react-native';

const load = jest.requireActual;
const ios = Platform.OS === 'ios';

function phoneThatAnswers(answer: string | Error, {androidVersion = 34} = {}) {
  jest.resetModules();
  const reply = async (..._: unknown[]) => {
    if (answer instanceof Error) throw answer;
    return answer;
  };
  const replyWithSettings = async () => ({status: await reply(), settings: {}});
  const system = {
    check: jest.fn(reply),
    request: jest.fn(reply),
    checkNotifications: jest.fn(replyWithSettings),
    requestNotifications: jest.fn(replyWithSettings),
  };
  const gps = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(
      (_: object, found: (position: object) => void, _failed: (error: object) => void) =>
        found({coords: {latitude: 50.061947, longitude: 19.936856}}),
    ),
  };
  const native = load<typeof import('react-native')>('react-native');
  Object.assign(native.NativeModules, {RNPermissions: system, RNCGeolocation: gps});
  if (!ios) jest.spyOn(native.Platform, 'Version', 'get').mockReturnValue(androidVersion);
  for (const library of ['react-native-permissions', '@react-native-community/geolocation']) {
    jest.doMock(library, () => load(library));
  }
  return {
    system,
    gps,
    ...load<typeof import('.')>('.'),
    ...load<typeof import('../location')>('../location'),
  };
}

test('a position is rough, asked for once and never followed in the background', async () => {
  const {locate, system, gps} = phoneThatAnswers('granted');
  expect(await locate()).toEqual({status: 'found', lat: 50.06, lng: 19.94});
  expect(system.request.mock.calls).toEqual([
    [ios ? 'ios.permission.LOCATION_WHEN_IN_USE' : 'android.permission.ACCESS_COARSE_LOCATION'],
  ]);
  expect(gps.setConfiguration.mock.calls).toEqual([
    [{skipPermissionRequests: true, enableBackgroundLocationUpdates: false}],
  ]);

  gps.getCurrentPosition.mockImplementation((_, _found, failed) =>
    failed({code: 2, PERMISSION_DENIED: 1}),
  );
  expect(await locate()).toEqual({status: 'unavailable'});
});

test('a refusal reads no position, and is known afterwards', async () => {
  const {locate, isLocationDenied, gps} = phoneThatAnswers('blocked');
  expect([await locate(), await isLocationDenied()]).toEqual([{status: 'denied'}, true]);
  expect(gps.getCurrentPosition).not.toHaveBeenCalled();
});

test('a question that the system cannot put is an outcome, so no screen waits for ever', async () => {
  const phone = phoneThatAnswers(new Error('E_INVALID_ACTIVITY'));
  expect(await phone.locate()).toEqual({status: 'unavailable'});
  expect(await phone.requestNotificationAccess()).toBe('unavailable');
  expect(await phone.requestCameraAccess()).toBe(ios ? 'unavailable' : 'granted');
});

test.each([32, 33])(
  'notifications are asked for as the system expects (API %i)',
  async androidVersion => {
    const {system, requestNotificationAccess} = phoneThatAnswers('blocked', {androidVersion});
    expect(await requestNotificationAccess()).toBe('denied');
    expect([system.request.mock.calls, system.requestNotifications.mock.calls]).toEqual(
      ios || androidVersion < 33
        ? [[], [[['alert', 'sound']]]]
        : [[['android.permission.POST_NOTIFICATIONS']], []],
    );
  },
);
