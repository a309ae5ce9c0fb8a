import type {NavigationProp, ParamListBase} from '@react-navigation/native';
import {captureException} from '@sentry/react-native';
import {screen, userEvent} from '@testing-library/react-native';
import {BackHandler, Linking, Platform, StyleSheet, type ViewStyle} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {getMe, type Me} from '#contract/account/me';
import {commonErrors} from '#contract/common/errors';
import {search} from '#contract/discovery/endpoints';
import {refuse, serve} from '../../test/support/api';
import {JAN_ID, meOf, OLA_ID, ownProfileOf} from '../../test/support/fixtures';
import {happen, leaveAndReturn, pressAndroidBack} from '../../test/support/phone';
import {renderApp} from '../../test/support/render';
import {serveSamples} from '../../test/support/sampleApi';
import * as menu from '../features/menus/me/MeMenu';
import type {Audience} from './area';
import {screens, tabs} from './catalogue';
import * as tabBar from './TabBar';

const INSETS = {top: 47, bottom: 33, left: 0, right: 0};
Object.assign(initialWindowMetrics ?? {}, {insets: INSETS});

const onAndroid = Platform.OS === 'android';
// Between them, the two runs show every page in both languages.
const language = onAndroid ? 'pl' : 'en';

const ACCOUNTS: Record<Audience, Me | null> = {
  guest: null,
  newcomer: meOf({language, profile: null}),
  suspended: meOf({language}),
  anyAccount: meOf({language}),
  activeAccount: meOf({language}),
  member: meOf({language}),
  moderator: meOf({language, role: 'moderator'}),
};

const pages = [...tabs, ...screens];

const complaints = jest.spyOn(console, 'error');
const exitApp = jest.spyOn(BackHandler, 'exitApp');

beforeEach(() => {
  jest.clearAllMocks();
  serveSamples();
});

type Element = ReturnType<typeof screen.getByRole>;

function paddingsAround(element: Element | null, side: 'paddingTop' | 'paddingBottom'): unknown[] {
  if (!element) return [];
  const style = StyleSheet.flatten(element.props.style) as ViewStyle | undefined;
  return [style?.[side], ...paddingsAround(element.parent, side)];
}

test.each(pages.map(page => [page.name, page] as const))(
  '%s opens from its link inside the safe area, and survives the background',
  async (_, page) => {
    const access = 'access' in page ? page.access : 'member';
    const rendered = jest.spyOn(page, 'Component');
    // The navigator warns about a component whose name is in lower case, as a spy's is.
    Object.defineProperty(rendered, 'name', {value: 'Page'});
    await page.preload();
    await renderApp({
      me: ACCOUNTS[access],
      path: page.path.replace(/\/:\w+\?/g, '').replace(/:\w+/g, JAN_ID),
    });
    if (access === 'suspended') serve(getMe, refuse(commonErrors.suspended));
    await leaveAndReturn();

    const [props] = rendered.mock.lastCall ?? [];
    const {navigation} = props as unknown as {navigation: NavigationProp<ParamListBase>};
    expect(navigation.isFocused()).toBe(true);
    expect(captureException).not.toHaveBeenCalled();
    expect(complaints).not.toHaveBeenCalled();

    const [heading = null] = screen.getAllByRole('heading');
    const [lowest = heading] = 'access' in page ? [] : screen.getAllByRole('tab').reverse();
    expect(paddingsAround(heading, 'paddingTop')).toContain(INSETS.top);
    expect(paddingsAround(lowest, 'paddingBottom')).toContain(INSETS.bottom);

    if (!onAndroid) return;
    const isHome = !navigation.canGoBack();
    await pressAndroidBack();
    expect(exitApp).toHaveBeenCalledTimes(isHome ? 1 : 0);
    expect(navigation.isFocused()).toBe(isHome);
  },
);

test('what is on screen is loaded again on a return from the background', async () => {
  await renderApp({path: 'me'});
  const requests = serve(getMe, meOf({profile: ownProfileOf({displayName: 'Aleksandra'})}));
  await leaveAndReturn();
  expect(requests).not.toEqual([]);
  expect(await screen.findByText(/Aleksandra/)).toBeOnTheScreen();
});

test('denied photo access is explained, with a way to the settings', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({errorCode: 'permission'});
  await renderApp({path: 'profile/edit?part=photos'});

  await userEvent.press(await screen.findByRole('button', {name: 'Choose photos'}));
  await screen.findByText('We cannot open your photos');
  await userEvent.press(screen.getByRole('button', {name: 'Open phone settings'}));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("with location denied, Search hides distance and uses the profile's town", async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');
  // A card would give the distance between two towns, which needs no location.
  serve(search, {items: [], nextCursor: null});
  await renderApp({path: 'search'});

  await userEvent.press(await screen.findByRole('button', {name: /^Filters/}));
  await userEvent.press(await screen.findByRole('radio', {name: 'Near me'}));
  await screen.findByText(/Location is turned off/);
  expect(screen.getByDisplayValue('Kraków')).toBeOnTheScreen();
  expect(screen.queryByText(/\d km/)).toBeNull();
});

test('a page that crashes is reported, leaves the tabs working, and can be tried again', async () => {
  const fault = new Error('A fault in the page');
  complaints.mockImplementation(() => undefined);
  const broken = jest.spyOn(menu, 'MeMenu').mockImplementation(() => {
    throw fault;
  });
  await renderApp({path: 'me'});

  await screen.findByText('Something went wrong');
  expect(captureException).toHaveBeenCalledWith(fault);
  expect(screen.getByRole('tab', {name: /^Me\b/})).toBeEnabled();

  broken.mockRestore();
  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(await screen.findByRole('heading', {name: 'Me'})).toBeOnTheScreen();
});

test('a crash outside any page is reported, and trying again starts the app afresh', async () => {
  const fault = new Error('A fault in the frame');
  complaints.mockImplementation(() => undefined);
  const broken = jest.spyOn(tabBar, 'TabBar').mockImplementation(() => {
    throw fault;
  });
  await renderApp({path: 'me'});

  await screen.findByText('Something went wrong');
  expect(captureException).toHaveBeenCalledWith(fault);
  expect(screen.queryByRole('tab')).toBeNull();

  broken.mockRestore();
  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(await screen.findByRole('heading', {name: 'Me'})).toBeOnTheScreen();
});

test('a link to another appeal opens a screen of its own', async () => {
  const listen = jest.spyOn(Linking, 'addEventListener');
  await renderApp({path: `notices/${JAN_ID}/appeal`});
  const reason = /^Why is/;
  await userEvent.paste(await screen.findByLabelText(reason), 'About the first notice');

  const url = `datingservice://notices/${OLA_ID}/appeal`;
  await happen(() => listen.mock.calls.forEach(([, listener]) => listener({url})));
  expect(await screen.findByLabelText(reason)).toHaveDisplayValue('');
});
