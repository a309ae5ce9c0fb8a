import type {ReactNode, RefObject} from 'react';
import type {ViewInstance} from 'react-native';

/** Shows only to the Tab key, which it takes past a long panel. */
export type SkipLinkComponent = (props: {to: RefObject<ViewInstance | null>}) => ReactNode;
