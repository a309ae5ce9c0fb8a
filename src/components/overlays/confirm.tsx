import {createContext, use, useCallback, useEffect, useRef, useState, type ReactNode} from 'react';
import {ConfirmDialog} from './confirmDialog';
import type {Question} from './confirmDialog/types';

type Confirm = (question: Question) => Promise<boolean>;
type Answer = (confirmed: boolean) => void;

const ConfirmContext = createContext<Confirm>(async () => false);

export function ConfirmProvider({children}: {children: ReactNode}): ReactNode {
  const [open, setOpen] = useState<{question: Question; onAnswer: Answer}>();
  const awaited = useRef<Answer>(null);

  const confirm = useCallback<Confirm>(
    question =>
      new Promise(resolve => {
        // A double tap asks twice before the first dialog is up.
        if (awaited.current) return resolve(false);
        function onAnswer(confirmed: boolean) {
          if (awaited.current !== onAnswer) return;
          awaited.current = null;
          setOpen(undefined);
          resolve(confirmed);
        }
        awaited.current = onAnswer;
        setOpen({question, onAnswer});
      }),
    [],
  );

  // A phone's own dialog outlives this provider, and must not act for the next account.
  useEffect(() => () => awaited.current?.(false), []);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && <ConfirmDialog {...open} />}
    </ConfirmContext>
  );
}

/** `if (await confirm({title, confirmLabel})) ...` */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}
