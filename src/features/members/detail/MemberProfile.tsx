import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ReactNode} from 'react';
import {commonErrors} from '#contract/common/errors';
import {getMember} from '#contract/members/endpoints';
import type {MemberCard} from '#contract/members/views';
import {EmptyState, ErrorState, radius, Screen, Skeleton, Spinner} from '../../../components';
import {useNavigate, useQuery, useTexts} from '../../../hooks';
import {useOpenedCard} from '../openedCard';
import {Detail, PHOTO_FRAME} from './Detail';

const PROFILES_KEPT = 30;

interface MemberProfileProps {
  userId: string;
  /** Round buttons of other features, over the photo. */
  actions: (member: MemberCard) => ReactNode;
  /** Lets another feature replace the notice that the member is unavailable. */
  explainAbsence: (notice: ReactNode) => ReactNode;
}

export function MemberProfile({userId, actions, explainAbsence}: MemberProfileProps): ReactNode {
  const t = useTexts('memberDetail');
  const {openTab} = useNavigate();
  const {data, error, isFetching, refetch} = useQuery(
    getMember,
    {params: {userId}},
    {keep: PROFILES_KEPT},
  );
  const card = useOpenedCard(userId);
  const member = data ?? (error ? undefined : card);
  if (member)
    return <Detail member={member} whole={data} onUnavailable={refetch} actions={actions} />;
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
