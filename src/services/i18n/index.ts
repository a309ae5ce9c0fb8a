export {formatsFor, type Formats} from './formats';
export {
  addTexts,
  chooseLanguage,
  currentLanguage,
  i18n,
  loadLanguage,
  loadTexts,
  say,
} from './language';
