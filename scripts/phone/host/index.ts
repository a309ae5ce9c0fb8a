import {createContext, runInContext} from 'node:vm';
import {API_URL} from '../bundles.ts';
import {COMPONENT_NAME, SCHEME, type Platform} from '../project.ts';
import {runBundle} from './bundle.ts';
import {deviceModules, expoGlobal, nitroGlobal, workletGlobals} from './deviceModules.ts';
import {createFabric} from './fabric.ts';
import {inert} from './inert.ts';
import {connectNetwork, type Emit} from './network.ts';
import {screenOf, type Screen} from './screen.ts';
import {storageModules, type Disk} from './storage.ts';
import {startThread} from './thread.ts';

export {stateOf, textOf} from './screen.ts';
export {emptyDisk} from './storage.ts';

const LOG_LEVEL_ERROR = 3;

// As in test/support/hermes.ts. A fresh context has none of Node's own globals to begin with.
const AS_HERMES = `
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/.test(name)) delete Intl[name];
  }
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete globalThis.Temporal;
  delete globalThis.console;
`;

interface Launch {
  platform: Platform;
  /** Null for a phone that cannot reach the server. */
  serverUrl: string | null;
  disk: Disk;
  /** Whether storage answers before React's first effects or after them. */
  storage: 'quick' | 'slow';
}

export interface RunningApp extends Screen {
  /** Whatever the app threw or logged as an error. */
  errors: unknown[];
  /** Follows a deep link, such as `messages`. */
  open(path: string): void;
  /** The files that have loaded on demand so far, without those that they import. */
  loaded: string[];
  kill(): void;
}

/** Starts a release bundle as a phone does, with stand-ins for all that is native. */
export function launch({platform, serverUrl, disk, storage}: Launch): RunningApp {
  const errors: unknown[] = [];
  const onError = (error: unknown) => void errors.push(error);
  const thread = startThread(onError);
  const fabric = createFabric(thread);
  const callable = new Map<string, () => {emit: Emit}>();
  const emit: Emit = (event, payload) =>
    void thread.post(() => callable.get('RCTDeviceEventEmitter')?.().emit(event, payload));
  const network = connectNetwork({platform, apiUrl: API_URL, serverUrl, emit, onError});
  const nextTurn = () => new Promise<void>(resolve => thread.post(() => resolve()));
  const storageReady = async () => (storage === 'slow' ? nextTurn().then(nextTurn) : undefined);

  const modules = {
    ...deviceModules(platform, thread),
    ...storageModules(disk, storageReady),
    ...network.modules,
    NativeDOMCxx: fabric.dom,
    ExceptionsManager: inert({
      reportException: ({message, stack}: {message: string; stack: {methodName: string}[]}) =>
        onError(
          `${message.split('\n')[0]}, in ${stack.map(frame => frame.methodName).join(' < ')}`,
        ),
    }),
  };
  const context = createContext({
    ...thread.globals,
    ...workletGlobals(),
    atob,
    btoa,
    TextEncoder,
    TextDecoder,
    expo: expoGlobal(),
    NitroModulesProxy: nitroGlobal(),
    HermesInternal: {hasPromise: () => true},
    RN$Bridgeless: true,
    RN$registerCallableModule: callable.set.bind(callable),
    nativeModuleProxy: inert(modules, () => inert({})),
    nativeFabricUIManager: fabric.uiManager,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook: (line: string, level: number) =>
      level >= LOG_LEVEL_ERROR && onError(line.split('\n')[0]),
  });
  runInContext(AS_HERMES, context);
  const loaded = runBundle(platform, context);
  context.RN$AppRegistry.runApplication(COMPONENT_NAME, {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });

  return {
    ...screenOf(fabric),
    errors,
    open: path => emit('url', {url: `${SCHEME}://${path}`}),
    loaded,
    kill() {
      thread.stop();
      network.disconnect();
    },
  };
}
