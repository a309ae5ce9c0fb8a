import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {markMatchSeen, type Match} from '#contract/matches/endpoints';
import {Sheet} from '../../components';
import {useTexts} from '../../hooks';
import {call} from '../../services/http';
import {MatchActions, MatchSummary} from './MatchSummary';
import {unseenMatches} from './unseenMatches';

/** Notes on the server, for all of the member's devices, that this match has been shown. */
export function useMarkSeen(userId: string | undefined): void {
  useEffect(() => {
    if (!userId) return;
    unseenMatches.actions.shown(userId);
    void call(markMatchSeen, {params: {userId}});
  }, [userId]);
}

function Celebration() {
  const t = useTexts('matches');
  const next = unseenMatches.useValue(({matches, shownIds}) =>
    matches.find(({userId}) => !shownIds.includes(userId)),
  );
  const [shown, setShown] = useState<Match>();
  if (next && !shown) setShown(next);
  useMarkSeen(shown?.userId);

  if (!shown) return null;
  const close = () => setShown(undefined);
  return (
    <Sheet
      visible
      title={t('title')}
      onClose={close}
      footer={<MatchActions match={shown} onLeave={close} />}
    >
      <MatchSummary match={shown} />
    </Sheet>
  );
}

/** Shows each new match once. Only pages for browsing hold it, so it interrupts no writing. */
export function MatchCelebration(): ReactNode {
  return useIsFocused() && <Celebration />;
}
