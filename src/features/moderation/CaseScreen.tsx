import {useEffect, type ReactNode} from 'react';
import {Button, Screen} from '../../components';
import {useNavigate, useTexts} from '../../hooks';
import {CasePane} from './case/CasePane';
import {useQueue} from './queue/useQueue';
import {useReview} from './queue/useReview';
import {useItemTitle} from './useItemTitle';

/** The queue on a phone: one item after another, starting with this one. */
export function CaseScreen({id}: {id: string}): ReactNode {
  const t = useTexts('moderation');
  const titleOf = useItemTitle();
  const {backTo} = useNavigate();
  const {items} = useQueue();
  const review = useReview(items, id);
  const item = items?.find(each => each.id === review.id);
  const finished = review.id === null;
  useEffect(() => void (finished && backTo('Moderation')), [finished, backTo]);

  return (
    <Screen
      title={item ? titleOf(item) : t('title')}
      actions={
        review.upcomingIds.length > 0 && (
          <Button compact variant="quiet" label={t('skip')} onPress={review.skip} />
        )
      }
      scroll={false}
      wide
    >
      <CasePane review={review} idle={null} />
    </Screen>
  );
}
