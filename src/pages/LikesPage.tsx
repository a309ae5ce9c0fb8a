import type {ReactNode} from 'react';
import {LikesYou} from '../features/likes';
import {MatchCelebration} from '../features/matches';

export default function LikesPage(): ReactNode {
  return (
    <>
      <LikesYou />
      <MatchCelebration />
    </>
  );
}
