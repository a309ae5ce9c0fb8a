import type {ReactNode} from 'react';

export type Wrapper = (props: {children: ReactNode}) => ReactNode;

/** Takes over Android's back button on the screen in view. Null leaves it to the navigator. */
export type UseHardwareBack = (onBack: (() => void) | null) => void;

/** Names the browser's tab while the screen is in view. */
export type UseWindowTitle = (title: string) => void;
