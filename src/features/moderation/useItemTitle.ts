import type {QueueItem} from '#contract/moderation/views';
import {useTexts} from '../../hooks';

export function useItemTitle(): (item: QueueItem) => string {
  const t = useTexts('moderation');
  return ({kind, isEdit, reportReasons}) =>
    t(isEdit ? 'editItem' : `${kind}Item`, {count: reportReasons.length});
}
