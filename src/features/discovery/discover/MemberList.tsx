import type {ReactNode} from 'react';
import type {MemberCard} from '#contract/members/views';
import {Column, PagedList} from '../../../components';
import type {ListState} from '../../../hooks';
import {MemberCardView} from '../../members';

interface MemberListProps {
  list: ListState<MemberCard>;
  header: ReactNode;
  empty: ReactNode;
  /** Follows the first card, so that it does not push every member off the screen. */
  aside?: ReactNode;
  newIds?: string[];
}

export function MemberList({aside, newIds, ...props}: MemberListProps): ReactNode {
  const first = props.list.items?.[0];
  return (
    <PagedList
      {...props}
      shape="cards"
      keyOf={card => card.userId}
      renderItem={card => (
        <Column gap="lg">
          <MemberCardView card={card} isNew={newIds?.includes(card.userId)} />
          {card === first && aside}
        </Column>
      )}
    />
  );
}
