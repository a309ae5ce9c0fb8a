import HeartOff from 'lucide-react-native/icons/heart-off';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {endMatch, getMatch, type Match} from '#contract/matches/endpoints';
import {
  EmptyState,
  ListRow,
  Loaded,
  RowGroup,
  Screen,
  useConfirm,
  useToast,
} from '../../components';
import {useNavigate, useQuery, useTexts} from '../../hooks';
import {call} from '../../services/http';
import {showChoice} from '../likes';
import {useOpenCard} from '../members';
import {useMarkSeen} from './MatchCelebration';
import {MatchActions, MatchSummary} from './MatchSummary';

function MatchMenu({match}: {match: Match}) {
  const {userId, displayName: name} = match;
  const t = useTexts('matches');
  const toast = useToast();
  const confirm = useConfirm();
  const openCard = useOpenCard();
  const {back} = useNavigate();

  async function end() {
    const question = {title: t('endTitle'), message: t('endMessage', {name})};
    if (!(await confirm({...question, confirmLabel: t('end')}))) return;
    const {error} = await call(endMatch, {params: {userId}});
    toast(error?.message ?? t('ended'));
    if (error) return;
    showChoice(userId, 'passed');
    back();
  }

  return (
    <RowGroup>
      <ListRow icon={UserRound} title={t('viewProfile')} onPress={() => openCard(match)} />
      <ListRow danger icon={HeartOff} title={t('end')} onPress={end} />
    </RowGroup>
  );
}

export function MatchScreen({userId}: {userId: string}): ReactNode {
  const t = useTexts('matches');
  const {openTab} = useNavigate();
  const query = useQuery(getMatch, {params: {userId}}, {keep: 10});
  const match = query.data?.match;
  useMarkSeen(match?.userId);
  return (
    <Screen title={t('title')} footer={match && <MatchActions match={match} />}>
      <Loaded query={query}>
        {() =>
          match ? (
            <>
              <MatchSummary match={match} />
              <MatchMenu match={match} />
            </>
          ) : (
            <EmptyState
              icon={HeartOff}
              title={t('goneTitle')}
              message={t('goneMessage')}
              action={{label: t('openDiscover'), onPress: () => openTab('Discover')}}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
