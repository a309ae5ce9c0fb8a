import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Directory, File} from 'expo-file-system';
import {NativeModules, Platform} from 'react-native';
import {commonErrors} from '#contract/common/errors';
import {uploadPhoto} from '#contract/photos/endpoints';
import {getVerification, sendSelfie} from '#contract/verification/endpoints';
import {refuse, serve} from '../../../test/support/api';
import {JAN_ID, meOf, OLA_ID, photo} from '../../../test/support/fixtures';
import {happen} from '../../../test/support/phone';
import {renderApp} from '../../../test/support/render';
import {serveSamples} from '../../../test/support/sampleApi';
import {endSession} from '../../services/session';

const isIos = Platform.OS === 'ios';
const folder = new Directory(isIos ? 'file:///app/tmp' : 'file:///app/Library/Caches');
const onPhone = () => folder.list().map(({uri}) => uri);
const press = async (name: string) => userEvent.press(await screen.findByRole('button', {name}));

let made = 0;
function newFile(): File {
  const id = String(++made).padStart(36, '0');
  return new File(folder, isIos ? `${id}.jpg` : `rn_image_picker_lib_temp_${id}.jpg`);
}

/** The native module leaves files as the real ones do. Gives the addresses that it will report. */
function choose(launch: string, ...choices: ('loaded' | 'missing')[]): string[] {
  const files = choices.map(newFile);
  NativeModules.ImagePicker[launch].mockImplementationOnce(
    (_options: object, answer: (response: object) => void) => {
      const assets = files.map((file, at) => {
        if (choices[at] === 'missing') return {uri: file.uri, width: 0, height: 0};
        file.create();
        if (!isIos) newFile().create();
        return {uri: file.uri, type: 'image/jpeg', width: 1536, height: 2048, fileSize: 500_000};
      });
      answer({assets});
    },
  );
  return files.map(({uri}) => uri);
}

beforeEach(() => {
  if (folder.exists) folder.delete();
  serveSamples();
});

test('a picked photo stays on the phone until it is uploaded, or the member signs out', async () => {
  const unrelated = new File(folder, 'another-library.jpg');
  unrelated.create();
  await renderApp({path: 'profile/edit?part=photos'});

  serve(uploadPhoto, refuse(commonErrors.service_unavailable));
  const [failed] = choose('launchImageLibrary', 'loaded');
  await press('Choose photos');
  await screen.findByText(/was not added/);
  expect(onPhone()).toEqual([unrelated.uri, failed]);

  const uploads = serve(uploadPhoto, {...photo, id: 'new', fileHandle: 'new'});
  choose('launchImageLibrary', 'loaded');
  await press('Choose photos');
  await waitFor(() => expect([uploads.length, onPhone()]).toEqual([1, [unrelated.uri, failed]]));

  // As the app leaves one when it is killed during an upload.
  newFile().create();
  await happen(() => endSession('signed_out'));
  expect(onPhone()).toEqual([unrelated.uri]);
});

test('an unsent photo outlives an expired session, for its owner only', async () => {
  const open = (userId: string) =>
    renderApp({me: {...meOf(), userId}, path: 'profile/edit?part=photos'});
  async function expire() {
    await screen.findByText(/was not added/);
    await happen(() => endSession('expired'));
    await screen.unmount();
  }
  await open(OLA_ID);
  const uploads = serve(uploadPhoto, refuse(commonErrors.service_unavailable));
  choose('launchImageLibrary', 'loaded');
  await press('Choose photos');
  await expire();

  await open(OLA_ID);
  await waitFor(() => expect(uploads).toHaveLength(2));
  await expire();

  await open(JAN_ID);
  expect(onPhone()).toEqual([]);
});

test.each([
  [[], 0],
  [['missing'], 0],
  [['missing', 'loaded'], 1],
] as const)('the member is told when the picker answers %j', async (choices, sent) => {
  await renderApp({path: 'profile/edit?part=photos'});
  const uploads = serve(uploadPhoto, {...photo, id: 'new', fileHandle: 'new'});
  choose('launchImageLibrary', ...choices);

  await press('Choose photos');

  expect(await screen.findByText(/A photo could not be opened/)).toBeOnTheScreen();
  await waitFor(() => expect(uploads).toHaveLength(sent));
});

test('a selfie is erased when it is taken again, and when it is sent', async () => {
  serve(getVerification, {
    status: 'posing',
    id: photo.id,
    pose: 'thumb_up',
    expiresAt: '2099-01-01T10:00:00.000Z',
  });
  await renderApp({path: 'verification'});
  choose('launchCamera', 'loaded');
  await press('Take a selfie');
  const second = choose('launchCamera', 'loaded');
  await press('Take another');
  await waitFor(() => expect(onPhone()).toEqual(second));

  serve(sendSelfie, {status: 'pending'});
  serve(getVerification, {status: 'pending'});
  await press('Send to a moderator');
  await waitFor(() => expect(onPhone()).toEqual([]));
});
