import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {moderationErrors} from '#contract/moderation/errors';
import {getCase} from '#contract/moderation/queue';
import {Banner} from '../../../components';
import {useQuery, useTexts} from '../../../hooks';
import {desk, type Failure} from './deskState';

interface FailuresProps {
  onOpen: (id: string) => void;
}

function FailureBanner({id, name, error, onOpen}: Failure & FailuresProps) {
  const t = useTexts('moderation');
  const now = useQuery(getCase, {params: {id}});
  const closed = [error.code, now.error?.code].includes(moderationErrors.already_decided.code);
  // Only the answer was lost.
  if (error.unconfirmed && closed) return null;
  return (
    <Banner
      tone={error.unconfirmed ? 'notice' : 'danger'}
      icon={CircleAlert}
      title={t(error.unconfirmed ? 'notConfirmed' : 'notSaved', {name})}
      message={error.message}
      action={{
        label: t(closed ? 'understood' : 'reopen'),
        onPress() {
          desk.actions.acknowledged(id);
          if (!closed) onOpen(id);
        },
      }}
    />
  );
}

/** Decisions that were refused, or got no answer, after the desk had moved on. */
export function Failures({onOpen}: FailuresProps): ReactNode {
  return desk
    .useValue(state => state.failures)
    .map(failure => <FailureBanner key={failure.id} {...failure} onOpen={onOpen} />);
}
