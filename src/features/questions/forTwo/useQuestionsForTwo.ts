import type {Page} from '#contract/common/endpoint';
import {listQuestionsForTwo, type QuestionForTwo} from '#contract/questions/forTwo';
import {useQuery, type Query} from '../../../hooks';

const PARTNERS_KEPT = 20;

export function useQuestionsForTwo(userId: string): Query<Page<QuestionForTwo>> {
  return useQuery(listQuestionsForTwo, {params: {userId}}, {keep: PARTNERS_KEPT});
}
