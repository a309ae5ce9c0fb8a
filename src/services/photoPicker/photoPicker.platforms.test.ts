import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {pickPhotos} from '.';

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
