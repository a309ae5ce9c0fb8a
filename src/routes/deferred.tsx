import {memo, useEffect, useReducer, useState, type ComponentType, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ErrorState, Screen, Spinner} from '../components';
import {CrashBoundary} from '../features/crashes';
import {useOnline, useReconnect, useTexts} from '../hooks';
import {reloadApp} from '../services/device';
import type {PageLoader} from './area';

export interface DeferredPage {
  Component: (props: {route: {params?: object}}) => ReactNode;
  preload: () => Promise<void>;
}

/** With a connection, only a reload is sure to help: a new release may have replaced the file. */
function LoadFailure({onRetry}: {onRetry: () => void}) {
  const t = useTexts('deferred');
  const online = useOnline();
  useReconnect(onRetry);
  return (
    <Screen title={t('title')}>
      <ErrorState
        error={{code: online ? 'page_missing' : 'offline', message: t('reload')}}
        onRetry={online && reloadApp ? reloadApp : onRetry}
      />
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
    if (failed) return <LoadFailure onRetry={() => setFailed(false)} />;
    return (
      <View style={styles.waiting}>
        <Spinner />
      </View>
    );
  }

  return {Component, preload};
}

const PRELOAD_AFTER_MS = 1_000;
const PRELOAD_GAP_MS = 20;

/** A page's code holds up a phone while it loads, so taps get a turn between pages. Returns a way to stop. */
export function preloadInTurn(pages: DeferredPage[]): () => void {
  let timer = setTimeout(() => preloadFrom(0), PRELOAD_AFTER_MS);
  function preloadFrom(index: number) {
    const page = pages[index];
    if (!page) return;
    page.preload().catch(() => {});
    timer = setTimeout(() => preloadFrom(index + 1), PRELOAD_GAP_MS);
  }
  return () => clearTimeout(timer);
}

const styles = StyleSheet.create({waiting: {flex: 1, justifyContent: 'center'}});
