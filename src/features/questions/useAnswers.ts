import type {Page} from '#contract/common/endpoint';
import {compareAnswers, listAnswers} from '#contract/questions/endpoints';
import type {Comparison, OwnAnswer} from '#contract/questions/views';
import {useQuery, type Query} from '../../hooks';

const COMPARISONS_KEPT = 10;

export function useOwnAnswers(): Query<Page<OwnAnswer>> {
  return useQuery(listAnswers, {}, {keep: 1});
}

export function useComparison(userId: string | undefined): Query<Comparison> {
  return useQuery(compareAnswers, userId ? {params: {userId}} : null, {keep: COMPARISONS_KEPT});
}
