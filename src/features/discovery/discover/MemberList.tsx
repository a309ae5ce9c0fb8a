import type {ReactNode} from 'react';
import type {MemberCard} from '#contract/members/views';
import {PagedList} from '../../../components';
import type {ListState} from '../../../hooks';
import {MemberCardView} from '../../members';

/** A card that leads a list, with a tag on its photo and a sentence that says why. */
export interface FeaturedCard {
  card: MemberCard;
  label: string;
  note: string;
}

interface MemberListProps {
  list: ListState<MemberCard>;
  header: ReactNode;
  empty: ReactNode;
  aside?: ReactNode;
  ending?: ReactNode;
  newIds?: string[];
  featured?: FeaturedCard[];
}

export function MemberList({newIds, featured, ...props}: MemberListProps): ReactNode {
  return (
    <PagedList
      {...props}
      shape="cards"
      keyOf={card => card.userId}
      renderItem={card => (
        <MemberCardView
          {...featured?.find(one => one.card.userId === card.userId)}
          card={card}
          isNew={newIds?.includes(card.userId)}
        />
      )}
    />
  );
}
