// Each library's own JavaScript runs here. Only its native module is faked.
import {Platform} from 'react-native';

const load = jest.requireActual;

beforeEach(() => jest.resetModules());

describe('the keychain', () => {
  type Options = {service: string};
  const entries = new Map<string, object>();
  const native = {
    setGenericPasswordForOptions: jest.fn(
      async ({service}: Options, username: string, password: string) => {
        entries.set(service, {service, username, password});
        return {service};
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({service}: Options) => entries.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: jest.fn(async ({service}: Options) => entries.delete(service)),
  };

  function startApp() {
    jest.resetModules();
    jest.dontMock('react-native-keychain');
    load<typeof import('react-native')>('react-native').NativeModules.RNKeychainManager = native;
    return load<typeof import('./tokens')>('./tokens').tokenVault;
  }
  beforeEach(() => entries.clear());

  test('a token outlives a restart, stays on this device and goes at sign-out', async () => {
    expect(await startApp().read()).toBeUndefined();
    await startApp().write('refresh-1');
    expect(native.setGenericPasswordForOptions.mock.lastCall?.[0]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    });
    expect(await startApp().read()).toBe('refresh-1');

    await startApp().clear();
    expect(await startApp().read()).toBeUndefined();
  });

  test('a keychain that fails neither ends a session nor stops a sign-out', async () => {
    const vault = startApp();
    await vault.write('refresh-1');
    native.setGenericPasswordForOptions.mockRejectedValueOnce(new Error('E_KEYSTORE_ACCESS_ERROR'));
    await vault.write('refresh-2');
    expect(await vault.read()).toBe('refresh-2');

    await vault.write('refresh-3');
    expect(await startApp().read()).toBe('refresh-3');

    native.resetGenericPasswordForOptions.mockRejectedValueOnce(new Error('E_UNKNOWN_ERROR'));
    await expect(vault.clear()).resolves.toBeUndefined();
  });
});

describe('the share sheet', () => {
  const link = {url: 'https://example.test/d/1', message: 'My date'};

  function sheetThat(ending: 'completes' | 'is closed' | 'fails') {
    const shown: unknown[] = [];
    jest.doMock('react-native/Libraries/Share/NativeShareModule', () => ({
      async share({message}: {message: string}) {
        if (ending === 'fails') throw new Error('E_UNABLE_TO_OPEN_DIALOG');
        shown.push(message);
        return {action: 'sharedAction'};
      },
    }));
    jest.doMock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
      showShareActionSheetWithOptions(
        {message}: {message: string},
        onFailure: (error: object) => void,
        onEnd: (completed: boolean) => void,
      ) {
        if (ending === 'fails') return onFailure({domain: 'NSCocoaErrorDomain'});
        shown.push(message);
        onEnd(ending === 'completes');
      },
    }));
    return {shown, ...load<typeof import('./sharing')>('./sharing')};
  }

  test('a link travels inside the message', async () => {
    const {shareLink, shown} = sheetThat('completes');
    expect(await shareLink(link)).toBe('shared');
    expect(shown).toEqual(['My date\nhttps://example.test/d/1']);
  });

  test('only iOS tells that the sheet was closed', async () => {
    const outcome = await sheetThat('is closed').shareLink(link);
    expect(outcome).toBe(Platform.OS === 'ios' ? 'cancelled' : 'shared');
  });

  test('a sheet that cannot open is an outcome that the screen can explain', async () => {
    expect(await sheetThat('fails').shareLink(link)).toBe('unavailable');
  });

  test('a file is whole by the time the sheet gets its address', async () => {
    const disk = load<typeof import('expo-file-system')>('../../__mocks__/expo-file-system');
    jest.doMock('expo-file-system', () => disk);
    const copy = new disk.File(new disk.Directory(disk.Paths.cache, 'outbox'), 'date.ics');
    const shown: unknown[] = [];
    const shareAsync = async (uri: string, options: object) =>
      void shown.push([uri, await copy.text(), options]);
    jest.doMock('expo', () => ({
      requireNativeModule: (name: string) => ({ExpoSharing: {shareAsync}})[name],
    }));
    jest.doMock('expo-sharing', () => load('expo-sharing'));

    const {handOverFile} = load<typeof import('./files')>('./files');
    await handOverFile({name: 'date.ics', mediaType: 'text/calendar', content: 'BEGIN:VCALENDAR'});
    expect(shown).toEqual([[copy.uri, 'BEGIN:VCALENDAR', {mimeType: 'text/calendar'}]]);
  });
});
