import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {listMatches, markMatchSeen, type Match} from '#contract/matches/endpoints';
import {Sheet} from '../../components';
import {useList, useTexts} from '../../hooks';
import {call} from '../../services/http';
import {MatchActions, MatchSummary} from './MatchSummary';

/** Notes on the server, for all of the member's devices, that this match has been shown. */
export function useMarkSeen(userId: string | undefined): void {
  useEffect(() => {
    if (userId) void call(markMatchSeen, {params: {userId}});
  }, [userId]);
}

function Celebration() {
  const t = useTexts('matches');
  const {items, isFetching} = useList(listMatches, {query: {only: 'unseen'}});
  const [shown, setShown] = useState<Match>();
  const [celebrated, setCelebrated] = useState<string[]>([]);
  // A cached answer may be older than a celebration on another screen.
  const next = isFetching ? undefined : items?.find(({userId}) => !celebrated.includes(userId));
  if (next && !shown) {
    setShown(next);
    setCelebrated([...celebrated, next.userId]);
  }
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
