import type {ReactNode, RefObject} from 'react';
import type {ViewInstance} from 'react-native';

export type Wrapper = (props: {children: ReactNode}) => ReactNode;

/** Names the browser's tab while the screen is in view. */
export type UseWindowTitle = (title: string) => void;

/** Puts a count above 0 before the name of the browser's tab, while the caller is mounted. */
export type UseWindowCount = (count: number) => void;

/** Gives the keyboard's focus to the screen that comes into view: where it last was, or its title. */
export type UseScreenFocus = (screen: RefObject<ViewInstance | null>) => void;
