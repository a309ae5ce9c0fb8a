export {formatsFor, type Formats} from './formats';
export {addTexts, chooseLanguage, currentLanguage, i18n, loadLanguage, say} from './language';
