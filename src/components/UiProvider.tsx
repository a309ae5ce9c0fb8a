import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {MenuProvider} from './overlays/actionSheet';
import {ConfirmProvider} from './overlays/confirm';
import {ToastProvider} from './overlays/toast';
import {PlatformRoot} from './platform';
import {useIsDark} from './theme';

/** What the components need above them. */
export function UiProvider({children}: {children: ReactNode}): ReactNode {
  return (
    <PlatformRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
        <ToastProvider>
          <ConfirmProvider>
            <MenuProvider>{children}</MenuProvider>
          </ConfirmProvider>
        </ToastProvider>
      </SafeAreaProvider>
    </PlatformRoot>
  );
}
