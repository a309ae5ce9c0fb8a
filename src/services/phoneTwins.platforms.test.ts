import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Directory, File, Paths} from 'expo-file-system';
import {getLocales} from 'expo-localization';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {check, request} from 'react-native-permissions';
import {deviceLanguage, deviceName} from './device';
import {forgetFiles, handOverFile} from './files';
import {isLocationDenied, locate} from './location';
import {pickPhotos} from './photoPicker';

beforeEach(() => jest.clearAllMocks());

describe('location', () => {
  const getPosition = jest.mocked(Geolocation.getCurrentPosition);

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
    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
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
});

describe('photoPicker', () => {
  test('photos come scaled down, ready to upload and within the limit', async () => {
    const assets = ['a', 'b', 'c'].map(name => ({uri: `file:///${name}`, type: 'image/png'}));
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({assets});

    expect(await pickPhotos('library', {limit: 2})).toMatchObject({
      status: 'picked',
      photos: [{uri: 'file:///a', file: {uri: 'file:///a', type: 'image/png'}}, {uri: 'file:///b'}],
    });
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({selectionLimit: 2, maxWidth: 2048, maxHeight: 2048}),
    );
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
  ] as const)('%j is %s', async (response, status) => {
    jest.mocked(launchCamera).mockResolvedValueOnce(response);
    expect(await pickPhotos('camera')).toEqual({status});
  });

  test("only iOS needs the camera's permission", async () => {
    jest.mocked(request).mockResolvedValue('blocked');
    expect(await pickPhotos('camera')).toEqual({
      status: Platform.OS === 'ios' ? 'denied' : 'cancelled',
    });
  });
});

describe('files', () => {
  const copyOf = (name: string) => new File(new Directory(Paths.cache, 'outbox'), name);

  test('a file goes to the share sheet, and its copy lasts until the next one or sign-out', async () => {
    forgetFiles();
    await handOverFile({name: 'date.ics', mediaType: 'text/calendar', content: 'first'});
    await handOverFile({name: 'date.ics', mediaType: 'text/calendar', content: 'second'});
    expect(await copyOf('date.ics').text()).toBe('second');
    expect(shareAsync).toHaveBeenLastCalledWith(copyOf('date.ics').uri, {
      mimeType: 'text/calendar',
    });

    await handOverFile({
      name: 'data.zip',
      mediaType: 'application/zip',
      content: new ArrayBuffer(4),
    });
    expect([copyOf('date.ics').exists, copyOf('data.zip').exists]).toEqual([false, true]);

    forgetFiles();
    expect(copyOf('data.zip').exists).toBe(false);
  });
});

describe('device', () => {
  function apiOriginWhenBuiltWith(apiUrl: string | undefined): string {
    let apiOrigin = '';
    jest.isolateModules(() => {
      Object.assign(
        jest.requireActual<typeof import('./device/buildSettings')>('./device/buildSettings')
          .buildSettings,
        {apiUrl},
      );
      ({apiOrigin} = jest.requireActual<typeof import('./device')>('./device'));
    });
    return apiOrigin;
  }

  test('the server is the one that the build names, or else the local one', () => {
    expect(apiOriginWhenBuiltWith('https://example.test/')).toBe('https://example.test');
    expect(apiOriginWhenBuiltWith(undefined)).toBe('http://localhost:3000');
  });

  test('a Polish phone gets Polish and any other gets English', () => {
    const languageFor = (languageTag: string) => {
      jest
        .mocked(getLocales)
        .mockReturnValueOnce([{languageTag}] as unknown as ReturnType<typeof getLocales>);
      return deviceLanguage();
    };
    expect(['pl-PL', 'de-DE'].map(languageFor)).toEqual(['pl', 'en']);
  });

  test('a device is named by its model and system', () => {
    expect(deviceName()).toBe('Pixel 9, Android 16');
  });
});
