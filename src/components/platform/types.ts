import type {ReactNode} from 'react';

export type Wrapper = (props: {children: ReactNode}) => ReactNode;

/** Takes over Android's back button on the screen in view. Null leaves it to the navigator. */
export type UseHardwareBack = (onBack: (() => void) | null) => void;
