export {changesBetween, draftOf, EMPTY_DRAFT, submissionOf, type Draft} from './draft';
export {
  AboutFields,
  AnswerFields,
  BioField,
  ConsentField,
  DistanceField,
  SeekingFields,
  TasteFields,
} from './fields';
export {PromptFields} from './PromptFields';
export {DRAFT_RULES, needsConsent} from './rules';
export {SubmitBar} from './SubmitBar';
export {inDraftTerms, useDraftForm, type DraftForm} from './useDraftForm';
