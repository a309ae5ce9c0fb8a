import {ScrollView} from 'react-native';
import {useTexts} from '../../../hooks';
import {Button} from '../../Button';
import {Card} from '../../layout';
import {Text} from '../../Text';
import {makeStyles, space} from '../../theme';
import {Overlay} from '../Overlay';
import type {ConfirmDialogView} from './types';

export const ConfirmDialog: ConfirmDialogView = ({question, onAnswer}) => {
  const t = useTexts('common');
  const styles = useStyles();
  const {title, message, confirmLabel, cancelLabel = t('cancel'), destructive} = question;
  return (
    <Overlay transparent aria-label={title} onRequestClose={() => onAnswer(false)}>
      <ScrollView contentContainerStyle={styles.backdrop}>
        <Card style={styles.dialog}>
          <Text variant="name" level={2}>
            {title}
          </Text>
          {!!message && <Text color="muted">{message}</Text>}
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="quiet" onPress={() => onAnswer(false)} />
        </Card>
      </ScrollView>
    </Overlay>
  );
};

const useStyles = makeStyles(colors => ({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.edge,
    backgroundColor: colors.scrim,
  },
  dialog: {width: '100%', maxWidth: 380, padding: space.edge},
}));
