import {
  ActionSheetProvider,
  useActionSheet as useSystemSheet,
} from '@expo/react-native-action-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTexts} from '../../../hooks';
import {typography, useColors} from '../../theme';
import {openSystemDialog} from '../doubleTap/shield';
import type {ActionSheets} from './types';

export const MenuProvider: ActionSheets['MenuProvider'] = ({children}) => (
  <ActionSheetProvider>
    <>{children}</>
  </ActionSheetProvider>
);

export const useActionSheet: ActionSheets['useActionSheet'] = () => {
  const t = useTexts('common');
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {showActionSheetWithOptions} = useSystemSheet();
  return ({title, actions}) =>
    void openSystemDialog(closed =>
      showActionSheetWithOptions(
        {
          title,
          options: [...actions.map(({label}) => label), t('cancel')],
          cancelButtonIndex: actions.length,
          destructiveButtonIndex: actions.flatMap(({destructive}, index) =>
            destructive ? [index] : [],
          ),
          destructiveColor: colors.danger,
          useModal: true,
          containerStyle: {backgroundColor: colors.surface, paddingBottom: insets.bottom},
          textStyle: {...typography.body, color: colors.text},
          titleTextStyle: {...typography.caption, color: colors.muted},
        },
        (index = actions.length) => {
          closed();
          void actions[index]?.onPress();
        },
      ),
    );
};
