import {randomUUID} from 'node:crypto';
import {APP_ID, read, type Platform} from '../project.ts';
import {INSETS, WINDOW} from './fabric.ts';
import {inert} from './inert.ts';
import type {Thread} from './thread.ts';

/** Libraries look for these and would take a stand-in at its word. */
const ABSENT = Object.fromEntries(
  [
    'BlobModule',
    'EXDevLauncher',
    'NativeUnimoduleProxy',
    'ExpoGo',
    'ExpoObserve',
    'ExpoAppMetrics',
    'ExpoUpdates',
  ].map(name => [name, null]),
);

const withConstants = (constants: object, methods = {}) =>
  inert({...constants, getConstants: () => constants, ...methods});

const answering = (value?: unknown) => async () => value;
const callingBack = (value: unknown) => (done: (value: unknown) => void) => done(value);

/** An English phone on Wi-Fi, with no Firebase project and no permission granted. */
export function deviceModules(platform: Platform, thread: Thread): object {
  const linking = inert({getInitialURL: answering(null), openURL: answering()});
  const accessibility = inert({}, name =>
    /^(is|getCurrent)/.test(name) ? callingBack(false) : () => {},
  );
  // Native animations end at once.
  const animations = inert({
    startAnimatingNode(_id: number, _node: number, _config: object, done: (end: object) => void) {
      thread.post(() => done({finished: true}));
    },
    queueAndExecuteBatchedOperations: undefined,
  });
  return {
    PlatformConstants: withConstants({
      ...{ios: {osVersion: '18.0', systemName: 'iOS'}, android: {Version: 36}}[platform],
      reactNativeVersion: {major: 0, minor: 0, patch: 0},
    }),
    DeviceInfo: withConstants({Dimensions: {window: WINDOW, screen: WINDOW}}),
    SourceCode: withConstants({scriptURL: 'file:///main.jsbundle'}),
    AppState: withConstants({initialAppState: 'active'}),
    Appearance: inert({getColorScheme: () => 'light'}),
    LinkingManager: linking,
    IntentAndroid: linking,
    AccessibilityManager: accessibility,
    AccessibilityInfo: accessibility,
    NativeAnimatedModule: animations,
    NativeAnimatedTurboModule: animations,
    NativeMicrotasksCxx: {queueMicrotask},
    NativeIdleCallbacksCxx: inert({
      requestIdleCallback: (task: (deadline: object) => void) =>
        thread.post(() => task({didTimeout: false, timeRemaining: () => 50})),
    }),
    NativePerformanceCxx: inert({now: () => performance.now(), timeOrigin: () => 0}),
    ...ABSENT,

    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: {insets: INSETS, frame: {x: 0, y: 0, ...WINDOW}},
    }),
    RNCNetInfo: inert({getCurrentState: answering({type: 'wifi', isConnected: true})}),
    RNDeviceInfo: withConstants(
      {model: 'Phone', systemName: platform, systemVersion: '1', bundleId: APP_ID},
      {getUniqueId: answering('an-installation')},
    ),
    RNPermissions: inert({checkNotifications: answering({status: 'denied', settings: {}})}),
  };
}

class EventEmitter {
  addListener = () => ({remove() {}});
}

/** Expo's modules hang on a global of their own. */
export function expoGlobal(): object {
  const module = (known = {}) => inert(Object.assign(new EventEmitter(), known), memberOf);
  const memberOf = (name: string) =>
    /^[A-Z]/.test(name) ? class extends EventEmitter {} : () => {};
  return {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({validAttributes: {}, directEventTypes: {}}),
    modules: inert(
      {
        ExpoLocalization: module({getLocales: () => [{languageTag: 'en-GB'}]}),
        ...ABSENT,
      },
      () => module(),
    ),
  };
}

/** Worklets are handed over to a UI thread that never runs them, so shared values keep their first. */
export function workletGlobals(): object {
  const box = (value: unknown) => ({value});
  return {
    __workletsModuleProxy: inert(
      {
        createShareable: () => ({}),
        createSynchronizable: box,
        synchronizableGetBlocking: ({value}: {value?: {value?: unknown}}) => value?.value,
      },
      name => (name.startsWith('createSerializable') ? box : () => {}),
    ),
    __reanimatedModuleProxy: inert({}),
  };
}

/** A store with nothing on sale and nothing bought. Any other Nitro module does nothing. */
export function nitroGlobal(): object {
  const store = inert({initConnection: answering(true)}, () => answering([]));
  const {version} = JSON.parse(read('node_modules/react-native-nitro-modules/package.json')) as {
    version: string;
  };
  const nitro: object = inert({
    version,
    box: () => ({unbox: () => nitro}),
    createHybridObject: (name: string) => (name === 'RnIap' ? store : inert({})),
  });
  return nitro;
}
