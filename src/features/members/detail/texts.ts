import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('memberDetail', {
  title: {en: 'Profile', pl: 'Profil'},
  message: {en: 'Message', pl: 'Napisz'},
  proposeDate: {en: 'Propose date', pl: 'Zaproponuj randkę'},
  unavailableHint: {
    en: 'Their profile cannot be shown. There are other people to meet in Discover.',
    pl: 'Nie możemy pokazać tego profilu. Inne osoby znajdziesz w zakładce Odkrywaj.',
  },
  openDiscover: {en: 'Open Discover', pl: 'Odkrywaj profile'},

  photos: {en: 'Photos', pl: 'Zdjęcia'},
  photoOf: {en: 'Photo {{number}} of {{total}}', pl: 'Zdjęcie {{number}} z {{total}}'},
  enlarge: {
    en: 'Enlarge photo {{number}} of {{total}}',
    pl: 'Powiększ zdjęcie {{number}} z {{total}}',
  },
  previousPhoto: {en: 'Previous photo', pl: 'Poprzednie zdjęcie'},
  nextPhoto: {en: 'Next photo', pl: 'Następne zdjęcie'},
  zoomIn: {en: 'Zoom in', pl: 'Przybliż'},
  zoomOut: {en: 'Zoom out', pl: 'Oddal'},
  noPhoto: {en: 'No approved photo yet', pl: 'Brak zatwierdzonych zdjęć'},

  share: {en: 'What you share', pl: 'Co Was łączy'},
  values: {en: 'Values', pl: 'Wartości'},
  interests: {en: 'Interests', pl: 'Zainteresowania'},
  goal: {en: 'Goal', pl: 'Cel'},
  views: {en: 'Views', pl: 'Poglądy'},
  points: {en: '{{part}}: {{points}} of {{max}} points', pl: '{{part}}: {{points}} na {{max}} pkt'},
  scoreHint: {
    en: 'This counts what your profiles have in common. It predicts nothing.',
    pl: 'Wynik pokazuje, ile wspólnego mają Wasze profile. Niczego nie przewiduje.',
  },
  sharedItem: {en: '{{item}}, shared with you', pl: '{{item}}, tak jak u Ciebie'},
  sameAnswer: {en: 'The same as yours', pl: 'Tak jak u Ciebie'},
  answers: {en: 'Views and life plans', pl: 'Poglądy i plany na życie'},
  differences: {en: 'Where your plans differ', pl: 'W czym się różnicie'},
  noDifferences: {
    en: 'Nowhere, in what you have both answered.',
    pl: 'W niczym, sądząc po Waszych dotychczasowych odpowiedziach.',
  },
  you: {en: 'You', pl: 'Ty'},
  unanswered: {
    en: 'Not compared, as you have not answered: {{topics}}.',
    pl: 'Do porównania brakuje Twoich odpowiedzi: {{topics}}.',
  },
  starters: {en: 'Ways to begin', pl: 'Od czego zacząć'},
  startersHint: {
    en: 'Tap one to put it in your message. Nothing is sent yet.',
    pl: 'Dotknij, aby wstawić do wiadomości. Wyślesz ją, kiedy zechcesz.',
  },
});
