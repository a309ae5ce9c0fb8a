import {useEffect, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {UiProvider} from './components';
import {LateOutcomes} from './features/account';
import {CrashBoundary} from './features/crashes';
import {UpdateGate} from './features/updates';
import {Routes} from './routes';
import {keepDataFresh} from './services/http';
import {loadLanguage} from './services/i18n';
import {persistor, store} from './services/store';
import {dropIncompleteCopies} from './services/updates';

function prepare() {
  dropIncompleteCopies();
  return loadLanguage();
}

/** `children` lets an entry point mount something of its own inside the providers. */
export function App({children}: {children?: ReactNode}): ReactNode {
  useEffect(() => keepDataFresh(), []);
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor} onBeforeLift={prepare}>
        <UiProvider>
          <CrashBoundary around="app">
            <UpdateGate>
              <Routes />
            </UpdateGate>
          </CrashBoundary>
          <LateOutcomes />
          {children}
        </UiProvider>
      </PersistGate>
    </Provider>
  );
}
