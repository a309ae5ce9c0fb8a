import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  combineSlices,
  configureStore,
  createDynamicMiddleware,
  type Reducer,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {shelfReducer, type Lifetime, type Shelf} from './shelves';

const storage = createAsyncStorage('state');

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

export const middleware = createDynamicMiddleware();

export const store = configureStore({
  reducer: rootReducer,
  devTools: false,
  middleware: defaults =>
    defaults({serializableCheck: false, immutableCheck: false}).concat(middleware.middleware),
});

export const persistor = persistStore(store);

export type RootState = ReturnType<typeof store.getState>;
