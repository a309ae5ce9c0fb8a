import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {createContext, use, useCallback, useState, type ReactNode} from 'react';
import {useCommonTexts} from '../texts';
import {ConfirmDialog} from './confirmDialog';
import type {Question} from './confirmDialog/types';

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

export function ConfirmProvider({children}: {children: ReactNode}): ReactNode {
  const [open, setOpen] = useState<{question: Question; onAnswer: (yes: boolean) => void}>();
  const confirm = useCallback<Confirm>(
    question =>
      new Promise(resolve => {
        function onAnswer(confirmed: boolean) {
          setOpen(undefined);
          resolve(confirmed);
        }
        setOpen({question, onAnswer});
      }),
    [],
  );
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

/** Asks whether what was typed may be thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const t = useCommonTexts();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      destructive: true,
    });
}

/** Asks before the screen is left with unsaved input. Pass `form.dirty && !form.isSubmitting`. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({data}) => {
    void confirmDiscard().then(discard => discard && navigation.dispatch(data.action));
  });
}
