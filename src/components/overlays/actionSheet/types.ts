import type {ReactNode} from 'react';

export interface Menu {
  title: string;
  actions: readonly {label: string; onPress: () => unknown; destructive?: boolean}[];
}

export interface ActionSheets {
  MenuProvider: (props: {children: ReactNode}) => ReactNode;
  useActionSheet: () => (menu: Menu) => void;
}
