import {useEffect} from 'react';
import {Alert} from 'react-native';
import {useTexts} from '../../../hooks';
import {openSystemDialog} from '../doubleTap/shield';
import type {ConfirmDialogView} from './types';

export const ConfirmDialog: ConfirmDialogView = ({question, onAnswer}) => {
  const cancel = useTexts('common')('cancel');
  useEffect(() => {
    const {title, message, confirmLabel, cancelLabel = cancel, destructive} = question;
    return openSystemDialog(closed => {
      const answer = (confirmed: boolean) => () => {
        closed();
        onAnswer(confirmed);
      };
      Alert.alert(
        title,
        message,
        [
          {text: cancelLabel, style: 'cancel', onPress: answer(false)},
          {
            text: confirmLabel,
            style: destructive ? 'destructive' : 'default',
            onPress: answer(true),
          },
        ],
        {cancelable: true, onDismiss: answer(false)},
      );
    });
  }, [question, onAnswer, cancel]);
  return null;
};
