import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageIcon from 'lucide-react-native/icons/image';
import type {ReactNode} from 'react';
import {getVerification} from '#contract/verification/endpoints';
import {EmptyState, Loaded, Screen} from '../../components';
import {useQuery, useTexts} from '../../hooks';
import {Introduction} from './Introduction';
import {Posing} from './Posing';

const ICONS = {needs_photo: ImageIcon, pending: Hourglass, verified: BadgeCheck};

export function Verification(): ReactNode {
  const t = useTexts('verification');
  const verification = useQuery(getVerification);
  const view = verification.data;

  if (view?.status === 'open') return <Introduction lastRefusal={view.lastRefusal} />;
  if (view?.status === 'posing') return <Posing key={view.id} {...view} />;
  return (
    <Screen title={t('title')}>
      <Loaded query={verification}>
        {() =>
          view && (
            <EmptyState
              icon={ICONS[view.status]}
              title={t(view.status)}
              message={t(`${view.status}Message`)}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
