import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {Banner} from '../../../components';
import {useTexts} from '../../../hooks';
import {desk} from './deskState';

/** Decisions that the server refused after the desk had moved on. They stay until acted on. */
export function Failures({onOpen}: {onOpen: (id: string) => void}): ReactNode {
  const t = useTexts('moderation');
  return desk
    .useValue(state => state.failures)
    .map(({id, name, message, stillOpen}) => (
      <Banner
        key={id}
        tone="danger"
        icon={CircleAlert}
        title={t('notSaved', {name})}
        message={message}
        action={{
          label: t(stillOpen ? 'reopen' : 'understood'),
          onPress() {
            desk.actions.acknowledged(id);
            if (stillOpen) onOpen(id);
          },
        }}
      />
    ));
}
