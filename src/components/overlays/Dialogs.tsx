import type {ReactNode} from 'react';
import {MenuProvider} from './actionSheet';
import {ConfirmProvider} from './confirm';

/** What `useConfirm` and `useActionSheet` need above them. Open ones go when it unmounts. */
export function Dialogs({children}: {children: ReactNode}): ReactNode {
  return (
    <ConfirmProvider>
      <MenuProvider>{children}</MenuProvider>
    </ConfirmProvider>
  );
}
