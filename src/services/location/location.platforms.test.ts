import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {check, request} from 'react-native-permissions';
import {isLocationDenied, locate} from '.';

const getPosition = jest.mocked(Geolocation.getCurrentPosition);

beforeEach(() => jest.clearAllMocks());

test('it asks for a rough position only, and rounds what it gets', async () => {
  getPosition.mockImplementationOnce(found =>
    found({coords: {latitude: 50.061947, longitude: 19.936856}} as GeolocationResponse),
  );

  expect(await locate()).toEqual({status: 'found', lat: 50.06, lng: 19.94});
  expect(request).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'ios.permission.LOCATION_WHEN_IN_USE'
      : 'android.permission.ACCESS_COARSE_LOCATION',
  );
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({skipPermissionRequests: true});
});

test.each(['denied', 'blocked'] as const)(
  'a request that is %s reads no position',
  async answer => {
    jest.mocked(request).mockResolvedValueOnce(answer);
    expect(await locate()).toEqual({status: 'denied'});
    expect(getPosition).not.toHaveBeenCalled();
  },
);

test('a timeout is not taken for a refusal', async () => {
  getPosition.mockImplementationOnce((_, failed) =>
    failed?.({code: 3, PERMISSION_DENIED: 1} as GeolocationError),
  );
  expect(await locate()).toEqual({status: 'unavailable'});
});

test('an earlier refusal is known without asking again', async () => {
  expect(await isLocationDenied()).toBe(false);
  jest.mocked(check).mockResolvedValueOnce('blocked');
  expect(await isLocationDenied()).toBe(true);
  expect(request).not.toHaveBeenCalled();
});
