import {getApps} from '@react-native-firebase/app';
import {getInitialNotification, type RemoteMessage} from '@react-native-firebase/messaging';
import {Platform} from 'react-native';
import {OLA_ID} from '../../../test/support/fixtures';
import {happen} from '../../../test/support/phone';
import {listenToPush, startPush} from '.';

test('on iOS a push that was tapped earlier is not opened again by the next sign-in', async () => {
  jest.mocked(getApps).mockReturnValue([{}] as ReturnType<typeof getApps>);
  const opened: string[] = [];
  const listenAfterTapOn = (link: string) => {
    const push = {data: {link, userId: OLA_ID}} as unknown as RemoteMessage;
    jest.mocked(getInitialNotification).mockResolvedValueOnce(push);
    return happen(() =>
      listenToPush({onAddress() {}, onArrive() {}, onOpen: ({link}) => opened.push(link)}),
    );
  };

  startPush();
  await listenAfterTapOn('/friends');
  await listenAfterTapOn('/dates');
  // On Android the second is a new start of the screen, in a process that lived on.
  expect(opened).toEqual(Platform.OS === 'ios' ? ['/friends'] : ['/friends', '/dates']);
});
