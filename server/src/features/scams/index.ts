export {contactDetailsIn, containsLink} from './contactDetails.ts';
export {scamWarningOf} from './warningOf.ts';
