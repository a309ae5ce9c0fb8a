import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Questions: undefined;
    AnswerQuestions: {questionId?: string; userId?: string};
    Comparison: {userId: string};
    QuestionForTwo: {userId: string; questionId?: string};
  }
}

export const questions: Area = {
  screens: {
    Questions: {
      path: 'questions',
      access: 'member',
      page: () => import('../../pages/QuestionsPage'),
    },
    AnswerQuestions: {
      path: 'questions/answer',
      access: 'member',
      page: () => import('../../pages/AnswerQuestionsPage'),
    },
    QuestionForTwo: {
      path: 'messages/:userId/question',
      access: 'member',
      page: () => import('../../pages/QuestionForTwoPage'),
    },
    Comparison: {
      path: 'members/:userId/answers',
      access: 'member',
      page: () => import('../../pages/ComparisonPage'),
    },
  },
};
