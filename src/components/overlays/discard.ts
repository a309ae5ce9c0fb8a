import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTexts} from '../../hooks';
import {useConfirm} from './confirm';

/** Asks whether what was typed may be thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const t = useTexts('common');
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
