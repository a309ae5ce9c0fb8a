import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('profileEditing', {
  title: {en: 'My profile', pl: 'Mój profil'},
  mine: {en: 'My answers', pl: 'Moje odpowiedzi'},
  preview: {en: 'What others see', pl: 'Co widzą inni'},
  editAll: {en: 'Edit profile', pl: 'Edytuj profil'},
  edit: {en: 'Edit', pl: 'Edytuj'},
  editPart: {en: 'Edit: {{part}}', pl: 'Edytuj: {{part}}'},
  photos: {en: 'Photos', pl: 'Zdjęcia'},
  about: {en: 'The basics', pl: 'Podstawowe dane'},
  story: {en: 'About me', pl: 'O mnie'},
  seeking: {en: 'Who I hope to meet', pl: 'Kogo chcę poznać'},
  tastes: {en: 'Values and interests', pl: 'Wartości i zainteresowania'},
  views: {en: 'Views', pl: 'Poglądy'},
  plans: {en: 'Life plans', pl: 'Plany na życie'},
  privacy: {en: 'Privacy', pl: 'Prywatność'},

  displayName: {en: 'First name', pl: 'Imię'},
  birthDate: {en: 'Date of birth', pl: 'Data urodzenia'},
  gender: {en: 'Gender', pl: 'Płeć'},
  cityId: {en: 'Town', pl: 'Miejscowość'},
  goal: {en: 'Hoping for', pl: 'Cel'},
  values: {en: 'Values', pl: 'Wartości'},
  interests: {en: 'Interests', pl: 'Zainteresowania'},
  preferences: {en: 'Only you can see this', pl: 'Widzisz to tylko Ty'},
  ages: {en: 'aged {{ageMin}} to {{ageMax}}', pl: 'wiek {{ageMin}}–{{ageMax}}'},
  within: {en: 'within {{km}} km', pl: 'do {{km}} km'},
  anywhere: {en: 'anywhere', pl: 'dowolna odległość'},
  noBio: {
    en: 'A few sentences give others something to write about.',
    pl: 'Kilka zdań podpowie innym, o czym do Ciebie napisać.',
  },
  unanswered: {en: 'Not answered', pl: 'Brak odpowiedzi'},
  pending_review: {en: 'Under review', pl: 'Czeka na sprawdzenie'},
  rejected: {en: 'Not approved', pl: 'Niezatwierdzone'},

  notVisible: {
    en: 'Nobody else can see your profile yet. This is how it will look once it is approved.',
    pl: 'Na razie nikt inny nie widzi Twojego profilu. Tak będzie wyglądał po zatwierdzeniu.',
  },
  reviewNote: {
    en: 'A moderator checks whatever you add or change before others see it. Removing something applies at once.',
    pl: 'To, co dodasz lub zmienisz, sprawdzi moderator, zanim zobaczą to inni. Usunięcie działa od razu.',
  },
  saved: {en: 'Saved.', pl: 'Zapisano.'},
  savedForReview: {en: 'Saved and sent for review.', pl: 'Zapisano i wysłano do sprawdzenia.'},
});
