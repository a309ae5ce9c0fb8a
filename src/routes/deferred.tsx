import {memo, useEffect, useReducer, useState, type ComponentType, type ReactNode} from 'react';
import {View} from 'react-native';
import {ErrorState, Screen, useCommonTexts} from '../components';
import {CrashBoundary} from '../features/crashes';
import type {PageLoader} from './area';

export interface DeferredPage {
  Component: (props: {route: {params?: object}}) => ReactNode;
  preload: () => Promise<void>;
}

function LoadFailure({onRetry}: {onRetry: () => void}) {
  const t = useCommonTexts();
  return (
    <Screen title={t('failed')}>
      <ErrorState error={{code: 'offline', message: ''}} onRetry={onRetry} />
    </Screen>
  );
}

/** Unlike `React.lazy`, a page that was preloaded renders at once, and a failed load can be retried. */
export function deferred(load: PageLoader<object>): DeferredPage {
  let Page: ComponentType<object> | undefined;

  async function preload() {
    const loaded = await load();
    // The navigator renders all its screens again on every navigation.
    Page ??= memo(loaded.default);
  }

  function Component({route}: {route: {params?: object}}): ReactNode {
    const [failed, setFailed] = useState(false);
    const [, rerender] = useReducer((renders: number) => renders + 1, 0);
    const missing = !Page;
    useEffect(() => {
      if (missing && !failed) preload().then(rerender, () => setFailed(true));
    }, [missing, failed]);

    if (Page) {
      return (
        <CrashBoundary around="page">
          <Page {...route.params} />
        </CrashBoundary>
      );
    }
    return failed ? <LoadFailure onRetry={() => setFailed(false)} /> : <View />;
  }

  return {Component, preload};
}
