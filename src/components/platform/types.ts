import type {ReactNode} from 'react';

export type Wrapper = (props: {children: ReactNode}) => ReactNode;
