import type {ReactNode} from 'react';
import {Banner, Button} from '../../../components';
import {useTexts, type ListState} from '../../../hooks';

/** Ends a list that stands among other content, where scrolling cannot ask for the next page. */
export function MoreButton({list}: {list: ListState<unknown> & {hasMore: boolean}}): ReactNode {
  const t = useTexts('moderationMember');
  const common = useTexts('common');
  const {error, hasMore, isLoadingMore, loadMore, refresh} = list;
  if (error)
    return (
      <Banner
        tone="danger"
        message={error.message}
        action={{label: common('retry'), onPress: refresh}}
      />
    );
  return (
    hasMore && (
      <Button
        compact
        variant="quiet"
        label={t('showMore')}
        busy={isLoadingMore}
        onPress={loadMore}
      />
    )
  );
}
