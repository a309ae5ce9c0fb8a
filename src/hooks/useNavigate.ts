import {StackActions, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

export const TAB_NAMES = ['Discover', 'Search', 'Messages', 'Dates', 'Me'] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** Each screen's parameters. The files in `routes/screens` add theirs. */
export interface RouteParams {
  Welcome: undefined;
}

type Destination = {
  [Name in keyof RouteParams]: undefined extends RouteParams[Name]
    ? [name: Name, params?: RouteParams[Name]]
    : [name: Name, params: RouteParams[Name]];
}[keyof RouteParams];

export interface Navigate {
  open: (...destination: Destination) => void;
  /** Opens a screen in place of this one, so that going back skips this one. */
  replace: (...destination: Destination) => void;
  /** Goes back to a screen if it is open further down, and otherwise replaces this one with it. */
  backTo: (...destination: Destination) => void;
  openTab: (name: TabName) => void;
  back: () => void;
}

export function useNavigate(): Navigate {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      open: (...[name, params]) => navigation.dispatch({type: 'NAVIGATE', payload: {name, params}}),
      replace: (...[name, params]) => navigation.dispatch(StackActions.replace(name, params)),
      backTo: (...[name, params]) => navigation.dispatch(StackActions.popTo(name, params)),
      openTab: screen => navigation.dispatch(StackActions.popTo('Tabs', {screen})),
      back: () => navigation.goBack(),
    }),
    [navigation],
  );
}
