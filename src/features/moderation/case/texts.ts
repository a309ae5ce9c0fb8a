import {defineTexts} from '../../../hooks';

export const useCaseTexts = defineTexts('moderationCase', {
  displayName: {en: 'Name', pl: 'Imię'},
  birthDate: {en: 'Date of birth', pl: 'Data urodzenia'},
  gender: {en: 'Gender', pl: 'Płeć'},
  cityId: {en: 'Town', pl: 'Miejscowość'},
  goal: {en: 'Goal', pl: 'Cel'},
  values: {en: 'Values', pl: 'Wartości'},
  interests: {en: 'Interests', pl: 'Zainteresowania'},
  prompts: {en: 'Answers', pl: 'Odpowiedzi'},
  bio: {en: 'About', pl: 'Opis'},
  age: {en: '{{date}} (age {{age}})', pl: '{{date}} (wiek: {{age}})'},
  changes: {en: 'What changed', pl: 'Co się zmieniło'},
  unchanged: {en: 'Unchanged', pl: 'Bez zmian'},
  content: {en: 'Profile', pl: 'Profil'},
  before: {en: 'Before', pl: 'Było'},
  now: {en: 'Now', pl: 'Jest'},
  nothing: {en: '(empty)', pl: '(puste)'},
  birthDateChanged: {
    en: 'The date of birth has changed. Check that it fits the photos.',
    pl: 'Zmieniono datę urodzenia. Sprawdź, czy pasuje do zdjęć.',
  },

  photo: {en: 'Photo {{number}}', pl: 'Zdjęcie {{number}}'},
  pending_review: {en: 'New', pl: 'Nowe'},
  approved: {en: 'Approved', pl: 'Zatwierdzone'},
  rejected: {en: 'Rejected', pl: 'Odrzucone'},
  rejectPhoto: {en: 'Reject photo {{number}}', pl: 'Odrzuć zdjęcie {{number}}'},
  keepPhoto: {en: 'Keep photo {{number}}', pl: 'Zostaw zdjęcie {{number}}'},
  enlarge: {en: 'Enlarge photo {{number}}', pl: 'Powiększ zdjęcie {{number}}'},

  selfie: {en: 'Selfie', pl: 'Selfie'},
  poseAsked: {en: 'Pose asked for', pl: 'Wylosowana poza'},
  compareWith: {en: 'Approved photos', pl: 'Zatwierdzone zdjęcia'},

  conversation: {en: 'The conversation when it was reported', pl: 'Rozmowa w chwili zgłoszenia'},
  earlier: {
    en: 'Show earlier messages ({{hidden}})',
    pl: 'Pokaż wcześniejsze wiadomości ({{hidden}})',
  },
  reported: {en: 'Reported member', pl: 'Osoba zgłoszona'},
  reporter: {en: 'Reporter', pl: 'Osoba zgłaszająca'},
  date: {en: 'Proposed a date', pl: 'Propozycja randki'},
  closed: {en: 'Closed the conversation', pl: 'Zakończenie rozmowy'},
  reopened: {en: 'Reopened the conversation', pl: 'Wznowienie rozmowy'},
  showFrozen: {en: 'Show the profile as it was', pl: 'Pokaż profil z chwili zgłoszenia'},
  hideFrozen: {en: 'Hide the profile', pl: 'Ukryj profil z chwili zgłoszenia'},

  location: {en: 'Where', pl: 'Gdzie'},
  explanation: {en: 'Explanation', pl: 'Uzasadnienie'},
  sender: {en: 'Sent by', pl: 'Nadawca'},
  anonymous: {en: 'Anonymous', pl: 'Anonimowo'},
  whoIsIt: {en: 'Who is it about?', pl: 'Kogo dotyczy?'},
  whoIsItHint: {
    en: 'Find the member before acting against them.',
    pl: 'Znajdź tę osobę, zanim podejmiesz wobec niej działania.',
  },
  someoneElse: {en: 'Choose someone else', pl: 'Wybierz kogoś innego'},

  appealText: {en: 'What the member says', pl: 'Treść odwołania'},
  decision: {en: 'What they were told', pl: 'Zaskarżona decyzja'},
  decidedByYou: {
    en: 'You made this decision. Leave the appeal to another moderator if there is one.',
    pl: 'To Twoja decyzja. Jeśli to możliwe, zostaw odwołanie innemu moderatorowi.',
  },
  signalOnly: {
    en: 'Nobody reported this member. A signal is a reason to look, and no proof of anything.',
    pl: 'Nikt nie zgłosił tej osoby. Sygnał to powód, by się przyjrzeć, a nie dowód.',
  },
});
