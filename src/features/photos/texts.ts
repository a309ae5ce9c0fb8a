import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('photos', {
  photos: {en: 'Photos', pl: 'Zdjęcia'},
  count: {en: '{{chosen}} of {{max}}', pl: '{{chosen}} z {{max}}'},
  hint: {
    en: 'The first is your main photo: let it show your face clearly. Tap a photo to move or remove it. We strip the place and time from every file.',
    pl: 'Pierwsze zdjęcie jest główne: niech wyraźnie pokazuje Twoją twarz. Dotknij zdjęcia, aby je przesunąć lub usunąć. Z każdego pliku usuwamy dane o miejscu i czasie.',
  },
  fromLibrary: {en: 'Choose photos', pl: 'Wybierz zdjęcia'},
  fromCamera: {en: 'Take a photo', pl: 'Zrób zdjęcie'},
  photo: {en: 'Photo {{number}}', pl: 'Zdjęcie {{number}}'},
  main: {en: 'Main', pl: 'Główne'},
  pending_review: {en: 'Under review', pl: 'Czeka na sprawdzenie'},
  rejected: {en: 'Not approved', pl: 'Niezatwierdzone'},
  rejectedBecause: {
    en: 'Photo {{number}} was not approved: {{reason}}.',
    pl: 'Zdjęcie {{number}} nie zostało zatwierdzone: {{reason}}.',
  },
  makeMain: {en: 'Make it the main photo', pl: 'Ustaw jako główne'},
  moveEarlier: {en: 'Move earlier', pl: 'Przesuń bliżej początku'},
  moveLater: {en: 'Move later', pl: 'Przesuń bliżej końca'},
  remove: {en: 'Remove', pl: 'Usuń'},
  removeTitle: {en: 'Remove this photo?', pl: 'Usunąć to zdjęcie?'},
  uploading: {en: 'Sending photo {{number}}', pl: 'Wysyłanie zdjęcia {{number}}'},
  notSent: {en: 'Photo {{number}} was not added', pl: 'Nie udało się dodać zdjęcia {{number}}'},
  cancelUpload: {en: 'Remove photo {{number}}', pl: 'Usuń zdjęcie {{number}}'},
  libraryDenied: {en: 'We cannot open your photos', pl: 'Nie mamy dostępu do Twoich zdjęć'},
  cameraDenied: {en: 'We cannot open your camera', pl: 'Nie mamy dostępu do aparatu'},
  deniedHint: {
    en: 'A profile needs at least one photo, so that others know who they are talking to. We only get the ones you choose. Allow access in your phone’s settings.',
    pl: 'Profil musi mieć co najmniej jedno zdjęcie, aby inni wiedzieli, z kim rozmawiają. Dostaniemy tylko te, które wybierzesz. Zezwól na dostęp w ustawieniach telefonu.',
  },
  libraryUnavailable: {
    en: 'Your photos could not be opened. Try again, or take a new one.',
    pl: 'Nie udało się otworzyć zdjęć. Spróbuj ponownie albo zrób nowe.',
  },
  cameraUnavailable: {
    en: 'No camera is available here. Choose a photo instead.',
    pl: 'Aparat jest tu niedostępny. Wybierz gotowe zdjęcie.',
  },
});
