import {getStateFromPath, type LinkingOptions, type ParamListBase} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {Linking} from 'react-native';
import {apiOrigin} from '../services/device';
import {listBeside, screens, tabs} from './catalogue';
import type {Admission} from './guards';

const APP_SCHEME = 'datingservice://';

/** Only the screens that an account can open have addresses, and its home is always beneath them. */
export function linkingFor({audiences, home}: Admission): LinkingOptions<ParamListBase> {
  const paths = (entries: {name: string; path: string}[]) =>
    Object.fromEntries(entries.map(({name, path}) => [name, path]));
  const open = paths(screens.filter(({access}) => audiences.includes(access)));
  return {
    prefixes: [APP_SCHEME, apiOrigin],
    config: {
      initialRouteName: home,
      screens: home === 'Tabs' ? Object.assign(open, {Tabs: {screens: paths(tabs)}}) : open,
    },
  };
}

type LinkedState = ReturnType<typeof getStateFromPath>;

/** Back from a linked conversation leads to the inbox, and not to the first tab. */
function overItsList(state: LinkedState): LinkedState {
  const [home, opened] = state?.routes ?? [];
  const list = opened && listBeside(opened.name);
  if (!state || !home || !list) return state;
  return {...state, routes: [{...home, state: {routes: [{name: list.name}]}}, opened]};
}

/** The navigation state that a link leads to, if this account can open it. */
export function stateOfLink(url: string, admission: Admission): LinkedState {
  const path = url
    .replace(APP_SCHEME, '/')
    .replace(/^https?:\/\/[^/]+/, '')
    .replace(/#.*/, '');
  try {
    return overItsList(getStateFromPath(path, linkingFor(admission).config));
  } catch {
    // Broken percent-encoding.
    return undefined;
  }
}

export interface PendingLink {
  /** Undefined until the system has said whether a link opened the app. */
  url: string | null | undefined;
  clear: () => void;
}

/** The link that opened the app, or that arrived while signed out. It waits through sign-in. */
export function usePendingLink(signedOut: boolean): PendingLink {
  const [url, setUrl] = useState<string | null>();
  useEffect(() => {
    void Linking.getInitialURL().then(initial => setUrl(initial ?? null));
  }, []);
  useEffect(() => {
    if (!signedOut) return;
    const subscription = Linking.addEventListener('url', event => setUrl(event.url));
    return () => subscription.remove();
  }, [signedOut]);
  return {url, clear: useCallback(() => setUrl(null), [])};
}
