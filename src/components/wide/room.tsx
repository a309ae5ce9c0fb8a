import {createContext, use, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

const Taken = createContext(0);
const Most = createContext(Infinity);

interface RoomProps {
  /** The width that a rail or a pane takes from the children. */
  less?: number;
  most?: number;
  children: ReactNode;
}

/** Tells its children how wide they are, so that a grid is right in its first frame. */
export function Room({less = 0, most = Infinity, children}: RoomProps): ReactNode {
  return (
    <Taken value={use(Taken) + less}>
      <Most value={Math.min(use(Most) - less, most)}>{children}</Most>
    </Taken>
  );
}

export function useRoom(): number {
  return Math.min(useWindowDimensions().width - use(Taken), use(Most));
}
