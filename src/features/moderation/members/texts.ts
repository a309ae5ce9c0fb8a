import {defineTexts} from '../../../hooks';

export const useMemberTexts = defineTexts('moderationMember', {
  file: {en: 'Member’s file', pl: 'Karta użytkownika'},
  no_profile: {en: 'No profile yet', pl: 'Jeszcze bez profilu'},
  unapproved: {en: 'Not approved yet', pl: 'Profil jeszcze niezatwierdzony'},
  approved: {en: 'Approved', pl: 'Profil zatwierdzony'},
  taken_down: {en: 'Taken down', pl: 'Profil ukryty'},
  suspended: {en: 'Suspended', pl: 'Konto zawieszone'},
  deleted: {en: 'Account deleted', pl: 'Konto usunięte'},
  verified: {en: 'Verified', pl: 'Zdjęcia zweryfikowane'},
  joined: {en: 'joined {{date}}', pl: 'konto od {{date}}'},
  timesReported: {
    en: {one: 'Reported once', other: 'Reported {{count}} times'},
    pl: {one: '{{count}} zgłoszenie', few: '{{count}} zgłoszenia', many: '{{count}} zgłoszeń'},
  },

  similar_photo: {
    en: 'A photo nearly matches one on another account. Choose a pair to open that account.',
    pl: 'Zdjęcie jest niemal takie samo jak na innym koncie. Wybierz parę, aby je otworzyć.',
  },
  otherAccount: {
    en: 'Open the account with a match for photo {{number}}',
    pl: 'Otwórz konto ze zdjęciem podobnym do zdjęcia {{number}}',
  },
  pasted_opener: {
    en: 'Sent the same first message to {{count}} people within a week.',
    pl: 'Ta sama pierwsza wiadomość trafiła w ciągu tygodnia do {{count}} osób.',
  },
  contact_details: {
    en: 'The profile seems to contain: {{found}}.',
    pl: 'Profil prawdopodobnie zawiera: {{found}}.',
  },
  link: {en: 'a link', pl: 'link'},
  email: {en: 'an e-mail address', pl: 'adres e-mail'},
  phone: {en: 'a phone number', pl: 'numer telefonu'},
  handle: {en: 'a way to another app', pl: 'namiar na inną aplikację'},
  rejoined: {
    en: 'Came back after deleting an account that had been blocked, reported or suspended.',
    pl: 'Powrót po usunięciu konta, które było blokowane, zgłaszane lub zawieszone.',
  },

  search: {en: 'Find a member', pl: 'Znajdź użytkownika'},
  searchHint: {
    en: 'The start of a name, a whole e-mail address, or a link to the profile.',
    pl: 'Początek imienia, cały adres e-mail albo link do profilu.',
  },
  nobodyTitle: {en: 'Nobody found', pl: 'Nikogo nie znaleziono'},
  nobodyMessage: {
    en: 'Check the spelling, or try fewer letters.',
    pl: 'Sprawdź pisownię albo wpisz mniej liter.',
  },

  lift: {en: 'Lift suspension', pl: 'Cofnij zawieszenie'},
  liftQuestion: {en: 'Let this member back in?', pl: 'Przywrócić tej osobie dostęp?'},
  restore: {en: 'Restore profile', pl: 'Przywróć profil'},
  restoreQuestion: {
    en: 'Show this profile to members again?',
    pl: 'Znów pokazywać ten profil innym?',
  },

  history: {en: 'History', pl: 'Historia'},
  wholeHistory: {en: 'Whole history', pl: 'Cała historia'},
  logEmptyTitle: {en: 'No decisions yet', pl: 'Brak decyzji'},
  logEmptyMessage: {
    en: 'Each one is recorded here, and cannot be changed afterwards.',
    pl: 'Każda trafia do dziennika i nie da się jej potem zmienić.',
  },
  automatic: {en: 'Automatic', pl: 'Automatycznie'},
  formerModerator: {en: 'A former moderator', pl: 'Były moderator'},
});

export const useActionTexts = defineTexts('moderationAction', {
  profile_approved: {en: 'Profile approved', pl: 'Zatwierdzono profil'},
  profile_rejected: {en: 'Profile rejected', pl: 'Odrzucono profil'},
  photo_rejected: {en: 'Photo rejected', pl: 'Odrzucono zdjęcie'},
  selfie_approved: {en: 'Selfie approved', pl: 'Zatwierdzono selfie'},
  selfie_rejected: {en: 'Selfie rejected', pl: 'Odrzucono selfie'},
  dismissed: {en: 'No breach found', pl: 'Nie stwierdzono naruszenia'},
  report_upheld: {en: 'Report upheld', pl: 'Uznano zgłoszenie'},
  taken_down: {en: 'Profile taken down', pl: 'Ukryto profil'},
  restored: {en: 'Profile restored', pl: 'Przywrócono profil'},
  suspended: {en: 'Account suspended', pl: 'Zawieszono konto'},
  suspension_lifted: {en: 'Suspension lifted', pl: 'Cofnięto zawieszenie'},
  appeal_accepted: {en: 'Appeal accepted', pl: 'Uwzględniono odwołanie'},
  appeal_refused: {en: 'Appeal refused', pl: 'Odrzucono odwołanie'},
  suspension_carried_over: {
    en: 'Suspension carried over to a new account',
    pl: 'Przeniesiono zawieszenie na nowe konto',
  },
  log_trimmed: {en: 'Expired entries removed', pl: 'Usunięto przedawnione wpisy'},
});
