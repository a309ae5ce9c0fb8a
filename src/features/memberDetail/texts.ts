import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('memberDetail', {
  title: {en: 'Profile', pl: 'Profil'},
  message: {en: 'Message', pl: 'Napisz'},
  proposeDate: {en: 'Propose date', pl: 'Zaproś na randkę'},
  more: {en: 'Report or block', pl: 'Zgłoś lub zablokuj'},
  unavailableHint: {
    en: 'Their profile cannot be shown. There are other people to meet in Discover.',
    pl: 'Nie możemy pokazać tego profilu. Inne osoby znajdziesz w Odkrywaj.',
  },
  openDiscover: {en: 'Open Discover', pl: 'Przejdź do Odkrywaj'},

  photos: {en: 'Photos', pl: 'Zdjęcia'},
  photoOf: {en: 'Photo {{number}} of {{total}}', pl: 'Zdjęcie {{number}} z {{total}}'},
  enlarge: {
    en: 'Enlarge photo {{number}} of {{total}}',
    pl: 'Powiększ zdjęcie {{number}} z {{total}}',
  },
  previousPhoto: {en: 'Previous photo', pl: 'Poprzednie zdjęcie'},
  nextPhoto: {en: 'Next photo', pl: 'Następne zdjęcie'},
  noPhoto: {en: 'No approved photo yet', pl: 'Brak zatwierdzonych zdjęć'},

  share: {en: 'What you share', pl: 'Co Was łączy'},
  values: {en: 'Values', pl: 'Wartości'},
  interests: {en: 'Interests', pl: 'Zainteresowania'},
  goal: {en: 'Goal', pl: 'Cel'},
  views: {en: 'Views', pl: 'Poglądy'},
  points: {en: '{{part}}: {{points}} of {{max}} points', pl: '{{part}}: {{points}} na {{max}} pkt'},
  scoreHint: {
    en: 'This counts what your profiles have in common. It predicts nothing.',
    pl: 'To miara tego, co wspólnego mają Wasze profile, a nie prognoza.',
  },
  sharedItem: {en: '{{item}}, shared with you', pl: '{{item}}, tak jak u Ciebie'},
  sameAnswer: {en: 'The same as yours', pl: 'Tak jak u Ciebie'},
  answers: {en: 'Views and life plans', pl: 'Poglądy i plany na życie'},
  differences: {en: 'Where your plans differ', pl: 'W czym się różnicie'},
  noDifferences: {
    en: 'Nowhere, in what you have both answered.',
    pl: 'Tam, gdzie da się porównać Wasze odpowiedzi, są one takie same.',
  },
  you: {en: 'You', pl: 'Ty'},
  unanswered: {
    en: 'Not compared, as you have not answered: {{topics}}.',
    pl: 'Bez porównania, bo brakuje Twojej odpowiedzi: {{topics}}.',
  },
  starters: {en: 'Ways to begin', pl: 'Od czego zacząć'},
  startersHint: {
    en: 'Tap one to put it in your message. Nothing is sent yet.',
    pl: 'Dotknij, aby wstawić do wiadomości. Nic się jeszcze nie wyśle.',
  },
});
