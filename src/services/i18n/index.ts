export {formatsFor, type Formats} from './formats';
export {chooseLanguage, currentLanguage, i18n, say} from './language';
export {addTexts, type Texts, type TextValues} from './texts';
