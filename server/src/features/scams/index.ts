export {contactDetailsIn, containsLink} from './contactDetails.ts';
export {plainWords} from './plainWords.ts';
export {scamWarningOf} from './warningOf.ts';
