import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('profileForm', {
  name: {en: 'First name', pl: 'Imię'},
  birthDate: {en: 'Date of birth', pl: 'Data urodzenia'},
  birthDatePlaceholder: {en: 'DD.MM.YYYY', pl: 'DD.MM.RRRR'},
  birthDateHint: {en: 'Others see only your age.', pl: 'Inni zobaczą tylko Twój wiek.'},
  birthDateRead: {
    en: '{{date}}. Others see only your age: {{age}}.',
    pl: '{{date}} r. Inni zobaczą tylko Twój wiek: {{age}}.',
  },
  gender: {en: 'Gender', pl: 'Płeć'},
  town: {en: 'Town', pl: 'Miejscowość'},
  townHint: {
    en: 'We keep the town, never your address.',
    pl: 'Zapisujemy tylko miejscowość, nigdy adres.',
  },
  seekingGender: {en: 'Show me', pl: 'Interesują mnie'},
  ageMin: {en: 'Age from', pl: 'Wiek od'},
  ageMax: {en: 'Age to', pl: 'Wiek do'},
  distance: {en: 'Distance from my town', pl: 'Odległość od mojej miejscowości'},
  anywhere: {en: 'Anywhere', pl: 'Dowolna'},
  within: {en: 'Within {{km}} km', pl: 'Do {{km}} km'},
  goal: {en: 'I am hoping for', pl: 'Mój cel'},
  values: {en: 'Values', pl: 'Wartości'},
  valuesChosen: {
    en: '{{chosen}} chosen · pick {{min}} to {{max}}',
    pl: 'Wybrano {{chosen}} · od {{min}} do {{max}}',
  },
  noAnswer: {en: 'Prefer not to say', pl: 'Wolę nie podawać'},
  bio: {en: 'About me', pl: 'O mnie'},
  bioPlaceholder: {
    en: 'Optional. What fills your days, and what would you like to share with someone?',
    pl: 'Opcjonalnie. Co wypełnia Twoje dni i co chcesz z kimś dzielić?',
  },
  prompts: {en: 'In your own words', pl: 'Własnymi słowami'},
  promptsHint: {
    en: 'Finish up to {{max}} sentences about what you value.',
    pl: 'Dokończ maksymalnie {{max}} zdania o tym, co dla Ciebie ważne.',
  },
  addPrompt: {en: 'Choose a sentence', pl: 'Wybierz zdanie'},
  removePrompt: {en: 'Remove', pl: 'Usuń'},
  removeNamedPrompt: {en: 'Remove: {{prompt}}', pl: 'Usuń: {{prompt}}'},
  removePromptTitle: {en: 'Remove this answer?', pl: 'Usunąć tę odpowiedź?'},
  consent: {
    en: 'I consent to the use of my religion and the gender I seek to match me with others.',
    pl: 'Wyrażam zgodę na użycie informacji o mojej religii i poszukiwanej płci w celu dopasowywania mnie do innych osób.',
  },
  consentHint: {
    en: 'Your answers about faith show on your profile. Whom you seek does not. You can withdraw this in Settings, which erases both.',
    pl: 'Odpowiedzi o wierze widać w profilu. Tego, kogo szukasz, nie pokazujemy. Zgodę możesz wycofać w Ustawieniach, co usunie jedno i drugie.',
  },
  checkFields: {
    en: 'Some answers need another look.',
    pl: 'Niektóre odpowiedzi wymagają poprawki.',
  },
  sendingPhotos: {en: 'Sending photos…', pl: 'Wysyłanie zdjęć…'},
});
