import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MemberCard} from '#contract/members/views';
import {useNavigate} from '../../hooks';
import {addSlice} from '../../services/store';

const opened = addSlice(
  createSlice({
    name: 'openedCard',
    initialState: {card: null as MemberCard | null},
    reducers: {opened: (_, {payload: card}: PayloadAction<MemberCard>) => ({card})},
  }),
  {lifetime: 'memory'},
);

/** Opens a member's profile from their card, which stands in for it while it loads. */
export function useOpenCard(): (card: MemberCard) => void {
  const {open} = useNavigate();
  return card => {
    opened.actions.opened(card);
    open('Member', {userId: card.userId});
  };
}

export function useOpenedCard(userId: string): MemberCard | undefined {
  return opened.useValue(({card}) => (card?.userId === userId ? card : undefined));
}
