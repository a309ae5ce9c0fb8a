import {
  getPathFromState,
  LinkingContext,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import {use, useCallback, useSyncExternalStore} from 'react';

/** The address of the screen in front, without its query, in the form that a push's link has. */
export function useCurrentPath(): string | undefined {
  const root = use(NavigationContainerRefContext);
  const {options} = use(LinkingContext);
  const subscribe = useCallback(
    (listener: () => void) => root?.addListener('state', listener) ?? (() => undefined),
    [root],
  );
  return useSyncExternalStore(subscribe, () => {
    const state = root?.isReady() ? root.getRootState() : undefined;
    return state && getPathFromState(state, options?.config).split('?')[0];
  });
}
