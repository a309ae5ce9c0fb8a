import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('setup', {
  step: {en: 'Step {{number}} of {{total}}', pl: 'Krok {{number}} z {{total}}'},
  about: {en: 'Let’s start with you', pl: 'Zacznijmy od Ciebie'},
  seeking: {en: 'Who do you hope to meet?', pl: 'Kogo chcesz poznać?'},
  tastes: {en: 'What matters most to you?', pl: 'Co jest dla Ciebie najważniejsze?'},
  photos: {en: 'Put a face to your name', pl: 'Pokaż się innym'},
  continue: {en: 'Continue', pl: 'Dalej'},
  submit: {en: 'Send for review', pl: 'Wyślij do sprawdzenia'},
  settings: {en: 'Settings', pl: 'Ustawienia'},
  whatNext: {
    en: 'A moderator checks every profile before others see it. You can look around at once, and your {{days}} free days of Premium start now.',
    pl: 'Każdy profil sprawdza moderator, zanim zobaczą go inni. Możesz od razu się rozejrzeć, a od tej chwili masz {{days}} dni Premium za darmo.',
  },
});
