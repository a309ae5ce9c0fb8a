import {createContext} from 'react';

/** Set for a list's page in a pane of its own: whether a screen is open beside it. */
export const ListPaneContext = createContext<'alone' | 'besideScreen' | null>(null);

export const LIST_PANE_ID = 'list-pane';
