import type {ReactNode, Ref} from 'react';
import type {ViewInstance, ViewProps} from 'react-native';

/** What a recycling list wraps each row in. Without one it uses a plain view. */
export type RowFrame = (props: ViewProps & {index: number; ref?: Ref<ViewInstance>}) => ReactNode;
