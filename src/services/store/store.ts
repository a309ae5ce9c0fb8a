import {
  combineSlices,
  configureStore,
  createDynamicMiddleware,
  type Middleware,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {KEY_PREFIX, persistReducer, persistStore} from 'redux-persist';
import {ends, shelfReducer, type Lifetime, type Shelf} from './shelves';
import {storage} from './storage';

function persistedShelf(lifetime: Lifetime): Reducer<Shelf> {
  // Without a timeout, slow storage delays the start instead of being overwritten with nothing.
  return persistReducer({key: lifetime, storage, timeout: 0}, shelfReducer(lifetime)) as Reducer;
}

export const rootReducer = combineSlices({
  memory: shelfReducer('memory'),
  session: persistedShelf('session'),
  account: persistedShelf('account'),
  device: persistedShelf('device'),
});

/** A shelf that ends takes with it what other tabs stored there, which this one never held. */
const eraseEnded: Middleware = () => next => action => {
  for (const lifetime of ['session', 'account'] as const) {
    if (ends(lifetime, action as UnknownAction))
      storage.removeItem(KEY_PREFIX + lifetime).catch(() => {});
  }
  return next(action);
};

export const middleware = createDynamicMiddleware();

export const store = configureStore({
  reducer: rootReducer,
  devTools: false,
  middleware: defaults =>
    defaults({serializableCheck: false, immutableCheck: false}).concat(
      eraseEnded,
      middleware.middleware,
    ),
});

export const persistor = persistStore(store);

export type RootState = ReturnType<typeof store.getState>;
