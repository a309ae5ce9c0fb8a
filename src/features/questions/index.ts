export {AgreementEntry} from './AgreementEntry';
export {AnswerQuestions} from './AnswerQuestions';
export {AnswersCompared} from './AnswersCompared';
export {MyAnswers} from './MyAnswers';
export {QuestionCard} from './forTwo/QuestionCard';
export {QuestionForTwo} from './forTwo/QuestionForTwo';
