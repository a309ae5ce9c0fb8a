import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ReactNode} from 'react';
import {commonErrors} from '#contract/common/errors';
import {getMember} from '#contract/members/endpoints';
import {EmptyState, ErrorState, radius, Screen, Skeleton, Spinner} from '../../../components';
import {useNavigate, useQuery, useTexts} from '../../../hooks';
import {useOpenedCard} from '../openedCard';
import {Detail, type ProfileSlots} from './Detail';
import {PHOTO_FRAME} from './ProfileView';

const PROFILES_KEPT = 30;

interface MemberProfileProps extends ProfileSlots {
  userId: string;
  /** Lets another feature replace the notice that the member is unavailable. */
  explainAbsence: (notice: ReactNode) => ReactNode;
}

export function MemberProfile({userId, explainAbsence, ...slots}: MemberProfileProps): ReactNode {
  const t = useTexts('memberDetail');
  const {openTab} = useNavigate();
  const {data, error, isFetching, refetch} = useQuery(
    getMember,
    {params: {userId}},
    {keep: PROFILES_KEPT},
  );
  const card = useOpenedCard(userId);
  const member = data ?? (error ? undefined : card);
  if (member) return <Detail member={member} whole={data} onUnavailable={refetch} {...slots} />;
  return (
    <Screen title={t('title')}>
      {error?.code === commonErrors.unavailable.code ? (
        explainAbsence(
          <EmptyState
            icon={UserRoundX}
            title={error.message}
            message={t('unavailableHint')}
            action={{label: t('openDiscover'), onPress: () => openTab('Discover')}}
          />,
        )
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
      ) : (
        <>
          <Skeleton aspectRatio={PHOTO_FRAME} borderRadius={radius.card} />
          <Spinner />
        </>
      )}
    </Screen>
  );
}
