import {useEffect} from 'react';
import {Alert} from 'react-native';
import {useTexts} from '../../../hooks';
import type {ConfirmDialogView} from './types';

export const ConfirmDialog: ConfirmDialogView = ({question, onAnswer}) => {
  const cancel = useTexts('common')('cancel');
  useEffect(() => {
    const {title, message, confirmLabel, cancelLabel = cancel, destructive} = question;
    Alert.alert(
      title,
      message,
      [
        {text: cancelLabel, style: 'cancel', onPress: () => onAnswer(false)},
        {
          text: confirmLabel,
          style: destructive ? 'destructive' : 'default',
          onPress: () => onAnswer(true),
        },
      ],
      {cancelable: true, onDismiss: () => onAnswer(false)},
    );
  }, [question, onAnswer, cancel]);
  return null;
};
