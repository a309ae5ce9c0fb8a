import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {TapWatcher} from './overlays/doubleTap';
import {ToastProvider} from './overlays/toast';
import {PlatformRoot} from './platform';
import {useIsDark} from './theme';

/** What the components need above them. */
export function UiProvider({children}: {children: ReactNode}): ReactNode {
  return (
    <PlatformRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
        <TapWatcher>
          <ToastProvider>{children}</ToastProvider>
        </TapWatcher>
      </SafeAreaProvider>
    </PlatformRoot>
  );
}
