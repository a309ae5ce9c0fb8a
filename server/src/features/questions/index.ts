export {eraseAnswers, loadAnswers, saveAnswer} from './answers.ts';
export {countAgreement, loadComparison} from './compare.ts';
export {giveAnswerForTwo, loadQuestionsForTwo, sealedAnswersBetween} from './forTwo.ts';
