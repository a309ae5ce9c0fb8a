import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('verification', {
  title: {en: 'Verify your photos', pl: 'Weryfikacja zdjęć'},
  introTitle: {en: 'Show that it is really you', pl: 'Pokaż, że to naprawdę Ty'},
  introMessage: {
    en: 'Verified profiles carry a badge, and members can search for them. It is optional and free.',
    pl: 'Zweryfikowane profile mają odznakę i można ich szukać osobno. To dobrowolne i bezpłatne.',
  },
  stepPose: {
    en: 'We pick a pose at random, and you take a selfie in it.',
    pl: 'Losujemy pozę, a Ty robisz w niej selfie.',
  },
  stepCompare: {
    en: 'A moderator compares it with your photos. No face recognition is used.',
    pl: 'Moderator porównuje je z Twoimi zdjęciami. Nie używamy rozpoznawania twarzy.',
  },
  stepDelete: {
    en: 'We delete the selfie. No member ever sees it.',
    pl: 'Usuwamy selfie. Nie zobaczy go nikt z użytkowników.',
  },
  faceOnly: {en: 'A pose without hands', pl: 'Poza bez użycia rąk'},
  faceOnlyHint: {en: 'You will use only your face.', pl: 'Wystarczy sama twarz.'},
  start: {en: 'Give me a pose', pl: 'Wylosuj pozę'},
  lastRefusal: {
    en: 'Your last selfie was not accepted',
    pl: 'Poprzednie selfie nie zostało przyjęte',
  },

  yourPose: {en: 'Your pose', pl: 'Twoja poza'},
  poseHint: {
    en: 'Keep your whole face in view, in good light. The pose is valid until {{time}}.',
    pl: 'Zadbaj o dobre światło i całą twarz w kadrze. Poza jest ważna do {{time}}.',
  },
  take: {en: 'Take a selfie', pl: 'Zrób selfie'},
  retake: {en: 'Take another', pl: 'Zrób inne'},
  send: {en: 'Send to a moderator', pl: 'Wyślij do moderatora'},
  preview: {en: 'Your selfie', pl: 'Twoje selfie'},
  redraw: {en: 'I cannot do this pose', pl: 'Nie mogę wykonać tej pozy'},
  denied: {
    en: 'The selfie has to be taken now, so the app needs your camera. You can allow it in settings.',
    pl: 'Selfie trzeba zrobić teraz, więc aplikacja potrzebuje aparatu. Możesz na to zezwolić w ustawieniach.',
  },
  unavailable: {
    en: 'The camera could not be opened on this device.',
    pl: 'Na tym urządzeniu nie udało się uruchomić aparatu.',
  },

  needs_photo: {en: 'First, an approved photo', pl: 'Najpierw zatwierdzone zdjęcie'},
  needs_photoMessage: {
    en: 'We compare the selfie with your photos, so come back once a moderator has approved one.',
    pl: 'Selfie porównujemy z Twoimi zdjęciami, więc wróć, gdy moderator zatwierdzi choć jedno.',
  },
  pending: {en: 'A moderator will look soon', pl: 'Selfie czeka na moderatora'},
  pendingMessage: {
    en: 'We will let you know, and delete the selfie either way.',
    pl: 'Damy Ci znać o wyniku i w każdym przypadku usuniemy zdjęcie.',
  },
  verified: {en: 'Your photos are verified', pl: 'Twoje zdjęcia są zweryfikowane'},
  verifiedMessage: {
    en: 'The badge stays for as long as you keep one of the photos that we compared.',
    pl: 'Odznaka zostaje, dopóki masz w profilu choć jedno z porównanych zdjęć.',
  },
});
