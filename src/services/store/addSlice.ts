import {bindActionCreators, type ActionCreatorsMapObject, type Reducer} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {shelve, stateOn, type Lifetime, type ShelvedSlice, type Upgrade} from './shelves';
import {store, type RootState} from './store';

interface Slice<State, Actions> {
  name: string;
  reducer: Reducer<State>;
  actions: Actions;
  getInitialState: () => State;
}

export interface StoredSlice<State, Actions> {
  /** Already bound: calling one dispatches it. */
  actions: Actions;
  get: () => State;
  useValue: <Value>(
    select: (state: State) => Value,
    isEqual?: (a: Value, b: Value) => boolean,
  ) => Value;
  /** Calls the listener whenever the selected value changes. Returns a way to stop. */
  watch: <Value>(select: (state: State) => Value, listener: (value: Value) => void) => () => void;
}

/**
 * When a slice's shape changes, it adds a function to its `upgrades`. Only a copy of server data
 * may raise its `version` instead, which drops what was stored.
 */
type Keeping =
  | {lifetime: Extract<Lifetime, 'memory' | 'session'>; version?: number; upgrades?: never}
  | {lifetime: Exclude<Lifetime, 'memory'>; version?: never; upgrades?: Upgrade[]};

/** Adds a slice to the store. */
export function addSlice<State, Actions extends ActionCreatorsMapObject>(
  slice: Slice<State, Actions>,
  {lifetime, upgrades = [], version = upgrades.length + 1}: Keeping,
): StoredSlice<State, Actions> {
  const shelved: ShelvedSlice = {
    name: slice.name,
    lifetime,
    version,
    upgrades,
    initial: slice.getInitialState(),
    reduce: (state, action) => slice.reducer(state as State, action),
  };
  shelve(shelved);
  const stateOf = (root: RootState) => stateOn(root[lifetime], shelved) as State;
  const get = () => stateOf(store.getState());

  return {
    actions: bindActionCreators(slice.actions, store.dispatch),
    get,
    useValue: (select, isEqual) => useSelector((root: RootState) => select(stateOf(root)), isEqual),
    watch(select, listener) {
      let last = select(get());
      return store.subscribe(() => {
        const value = select(get());
        if (value === last) return;
        last = value;
        listener(value);
      });
    },
  };
}
