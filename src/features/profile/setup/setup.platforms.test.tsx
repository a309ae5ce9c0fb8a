import {screen, userEvent} from '@testing-library/react-native';
import {File} from 'expo-file-system';
import {Linking, Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {findCities} from '#contract/catalogue/endpoints';
import {commonErrors} from '#contract/common/errors';
import {listUnusedPhotos, uploadPhoto} from '#contract/photos/endpoints';
import {NO_RESPONSE, refuse, serve} from '../../../../test/support/api';
import {meOf, OLA_ID, ownProfileOf, photo, sessionOf} from '../../../../test/support/fixtures';
import {happen, pressAndroidBack} from '../../../../test/support/phone';
import {renderApp} from '../../../../test/support/render';
import {reportServerAnswered} from '../../../services/connectivity';
import {say} from '../../../services/i18n';
import {adoptSession} from '../../../services/session';
import {EMPTY_DRAFT} from '../form/draft';
import {progress} from './progress';

const user = userEvent.setup();
const press = async (name: string) => user.press(await screen.findByRole('button', {name}));

test('the photo step explains denied access, retries an upload and steps back', async () => {
  const expired = {...photo, id: 'expired'};
  serve(listUnusedPhotos, {items: [photo], nextCursor: null});
  await adoptSession(sessionOf(OLA_ID));
  progress.actions.saved({step: 3, draft: {...EMPTY_DRAFT, photos: [expired, photo]}});
  await renderApp({me: meOf({profile: null})});
  const photoIds = () => progress.get().draft.photos.map(({id}) => id);

  jest.mocked(launchImageLibrary).mockResolvedValueOnce({errorCode: 'permission'});
  await press('Choose photos');
  expect(await screen.findByText(/A profile needs at least one photo/)).toBeOnTheScreen();
  await press('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(photoIds()).toEqual([photo.id]);

  jest.mocked(launchImageLibrary).mockResolvedValueOnce({assets: [{uri: 'file:///me.jpg'}]});
  serve(uploadPhoto, refuse(commonErrors.service_unavailable));
  await press('Choose photos');
  await screen.findByText('Photo 2 was not added');
  const uploads = serve(uploadPhoto, {...photo, id: 'new', fileHandle: 'new'});
  await press('Try again');
  await screen.findByRole('button', {name: 'Photo 2'});
  expect(uploads).toMatchObject([{timeout: 0}]);
  expect(photoIds()).toEqual([photo.id, 'new']);

  await (Platform.OS === 'android' ? pressAndroidBack() : press('Back'));
  expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
});

async function openStep(step: number) {
  await adoptSession(sessionOf(OLA_ID));
  progress.actions.saved({step, draft: EMPTY_DRAFT});
  await renderApp({me: meOf({profile: null})});
}

test('a photo that met no connection is sent when it returns, but not for ever', async () => {
  await openStep(3);
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({assets: [{uri: 'file:///me.jpg'}]});
  const uploads = serve(uploadPhoto, NO_RESPONSE);
  await press('Choose photos');

  for (let outage = 0; outage < 5; outage++) {
    await screen.findByText('Photo 1 was not added');
    await happen(() => reportServerAnswered(true));
  }
  expect(uploads).toHaveLength(3);
});

test('a failed photo stops the form, and keeps its place when it is tried again', async () => {
  await openStep(3);
  const assets = [{uri: 'file:///first.jpg'}, {uri: 'file:///second.jpg'}];
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({assets});
  const answers = [
    refuse(commonErrors.rate_limited),
    ...['second', 'first'].map(id => ({...photo, id, fileHandle: id})),
  ];
  serve(uploadPhoto, () => answers.shift()!);
  await press('Choose photos');
  await screen.findByRole('button', {name: 'Photo 2'});

  await press('Send for review');
  expect(await screen.findByText(/A photo has not been sent/)).toBeOnTheScreen();

  await press('Try again');
  await screen.findByRole('button', {name: 'Photo 1, Main'});
  expect(progress.get().draft.photos.map(({id}) => id)).toEqual(['first', 'second']);
});

test('a photo picked before a restart is sent, and while it hangs the other steps work', async () => {
  const folder = Platform.OS === 'ios' ? 'file:///app/tmp' : 'file:///app/Library/Caches';
  const left = new File(folder, 'rn_image_picker_lib_temp_1.jpg');
  left.create();
  const photos = ['file:///erased.jpg', left.uri].map(id => ({id, unsent: true as const}));
  const uploads = serve(uploadPhoto, () => new Promise(() => {}));
  await adoptSession(sessionOf(OLA_ID));
  const {values, interests} = ownProfileOf();
  progress.actions.saved({step: 2, draft: {...EMPTY_DRAFT, values, interests, photos}});
  await renderApp({me: meOf({profile: null})});

  await press('Continue');

  expect(await screen.findByText(/no longer on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sending photo 2')).toBeOnTheScreen();
  expect(uploads).toHaveLength(1);
});

test("a screen reader reaches the control that opens the system's list", async () => {
  await openStep(1);
  await screen.findByText('Step 2 of 4');
  // On Android that is the list's own control, which an accessible wrapper would hide.
  expect(screen.queryAllByRole('combobox', {name: 'Religion'})).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
  expect(screen.getAllByLabelText('Religion')).not.toEqual([]);
});

test('a search for a town that failed can be tried again as it was typed', async () => {
  serve(findCities, refuse(commonErrors.internal));
  await openStep(0);
  await user.paste(await screen.findByLabelText('Town'), 'Krak');
  await screen.findByText(say(commonErrors.internal));

  serve(findCities, {
    items: [{id: '3094802', name: 'Kraków', region: 'Małopolskie'}],
    nextCursor: null,
  });
  await press('Try again');
  expect(await screen.findByText('Kraków')).toBeOnTheScreen();
});
