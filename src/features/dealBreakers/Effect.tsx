import type {ReactNode} from 'react';
import {previewDealBreakers, type DealBreakers} from '#contract/dealBreakers/endpoints';
import {CHOICE_FIELDS, type ChoiceField} from '#contract/discovery/choices';
import {StatusText} from '../../components';
import {useDebounced, useFormats, useQuery, useTexts} from '../../hooks';
import {useFilterWording} from '../discovery';

export const unansweredIn = (draft: DealBreakers): ChoiceField | undefined =>
  CHOICE_FIELDS.find(field => draft[field]?.accepted.length === 0);

/** How many members the choices would hide, before they are saved. */
export function Effect({draft}: {draft: DealBreakers}): ReactNode {
  const t = useTexts('dealBreakers');
  const {number} = useFormats();
  const {titleOf} = useFilterWording();
  const body = useDebounced(draft);
  const {data} = useQuery(previewDealBreakers, unansweredIn(body) ? null : {body}, {
    holdPrevious: true,
  });

  function sentence() {
    const unanswered = unansweredIn(draft);
    if (unanswered) return t('chooseOne', {question: titleOf(unanswered)});
    if (!data) return null;
    const {hidden, total} = data;
    return hidden === 0
      ? t('hidesNobody')
      : t('hides', {count: total, hidden: number(hidden), total: number(total)});
  }
  return (
    <StatusText variant="captionStrong" center>
      {sentence()}
    </StatusText>
  );
}
