import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('discover', {
  title: {en: 'Discover', pl: 'Odkrywaj'},
  best: {en: 'Best match', pl: 'Dopasowanie'},
  newest: {en: 'Newest', pl: 'Nowe osoby'},
  paused: {en: 'Your profile is paused.', pl: 'Twój profil jest wstrzymany.'},
  pausedHint: {
    en: 'Nobody sees you in Discover or Search.',
    pl: 'Nikt nie widzi Cię w zakładce Odkrywaj ani w wyszukiwarce.',
  },
  resume: {en: 'Show my profile again', pl: 'Pokaż mój profil ponownie'},

  anywhere: {en: 'Anywhere', pl: 'Wszędzie'},
  within: {en: 'Within {{km}} km', pl: 'Do {{km}} km'},
  preferences: {en: 'Who you see', pl: 'Kogo widzisz'},
  limitDistance: {en: 'Only people near me', pl: 'Tylko osoby z okolicy'},
  measuredFrom: {
    en: 'Measured from your town, {{town}}',
    pl: 'Licząc od Twojej miejscowości ({{town}})',
  },
  distance: {en: 'Distance', pl: 'Odległość'},
  km: {en: '{{km}} km', pl: '{{km}} km'},
  ageAndGender: {en: 'Age and gender', pl: 'Wiek i płeć'},
  dealBreakers: {en: 'Deal-breakers', pl: 'Warunki konieczne'},
  dealBreakersHint: {
    en: 'Children, faith, smoking and life plans',
    pl: 'Dzieci, wiara, palenie i plany na życie',
  },

  empty_distance: {en: 'Nobody this close yet', pl: 'Tak blisko jeszcze nikogo nie ma'},
  why_distance: {
    en: {
      one: '{{count}} person who fits you lives farther away.',
      other: '{{count}} people who fit you live farther away.',
    },
    pl: {
      one: 'Dalej mieszka {{count}} osoba, która do Ciebie pasuje.',
      few: 'Dalej mieszkają {{count}} osoby, które do Ciebie pasują.',
      many: 'Dalej mieszka {{count}} osób, które do Ciebie pasują.',
    },
  },
  fix_distance: {en: 'Change the distance', pl: 'Zmień odległość'},
  empty_age: {en: 'Nobody in your age range yet', pl: 'W tym wieku jeszcze nikogo nie ma'},
  why_age: {
    en: {
      one: 'A wider range would show {{count}} person.',
      other: 'A wider range would show {{count}} people.',
    },
    pl: {
      one: 'Szerszy przedział wieku pokaże {{count}} osobę.',
      few: 'Szerszy przedział wieku pokaże {{count}} osoby.',
      many: 'Szerszy przedział wieku pokaże {{count}} osób.',
    },
  },
  fix_age: {en: 'Change the age range', pl: 'Zmień przedział wieku'},
  empty_deal_breakers: {
    en: 'Nobody meets your deal-breakers yet',
    pl: 'Nikt jeszcze nie spełnia Twoich warunków',
  },
  why_deal_breakers: {
    en: {one: 'They hide {{count}} person.', other: 'They hide {{count}} people.'},
    pl: {
      one: 'Te warunki wykluczają {{count}} osobę.',
      few: 'Te warunki wykluczają {{count}} osoby.',
      many: 'Te warunki wykluczają {{count}} osób.',
    },
  },
  fix_deal_breakers: {en: 'Review deal-breakers', pl: 'Przejrzyj warunki'},
  empty_several: {
    en: 'Nobody fits all your preferences yet',
    pl: 'Nikt jeszcze nie pasuje do wszystkich ustawień',
  },
  why_several: {
    en: {
      one: 'Together they hide {{count}} person.',
      other: 'Together they hide {{count}} people.',
    },
    pl: {
      one: 'Razem wykluczają {{count}} osobę.',
      few: 'Razem wykluczają {{count}} osoby.',
      many: 'Razem wykluczają {{count}} osób.',
    },
  },
  fix_several: {en: 'Change preferences', pl: 'Zmień ustawienia'},
  empty_nobody_yet: {en: 'Nobody to show you yet', pl: 'Jeszcze nie mamy kogo Ci pokazać'},
  why_nobody_yet: {
    en: 'No member fits you both ways so far. It is not your distance, age range or deal-breakers.',
    pl: 'Na razie nie ma osoby, z którą pasujecie do siebie nawzajem. To nie kwestia Twojej odległości, przedziału wieku ani warunków.',
  },
  askAlert: {en: 'Tell me when someone joins', pl: 'Daj znać, gdy ktoś dołączy'},
  alertName: {en: 'New members', pl: 'Nowe osoby'},
  alertOn: {
    en: 'We will tell you when someone who fits joins, at most once a day.',
    pl: 'Damy Ci znać, gdy dołączy ktoś pasujący. Najwyżej raz dziennie.',
  },

  findFriends: {en: 'Find friends', pl: 'Znajdź znajomych'},
  friendsHint: {
    en: 'Members of any gender and age who are open to friendship, by what you share.',
    pl: 'Osoby każdej płci i w każdym wieku, otwarte na przyjaźń. Najpierw te, z którymi łączy Cię najwięcej.',
  },
  noFriends: {en: 'Nobody is looking for friends yet', pl: 'Nikt jeszcze nie szuka przyjaźni'},
  noFriendsHint: {
    en: 'Stay open to friendship, and those who join will find you here.',
    pl: 'Włącz otwartość na przyjaźń, a nowe osoby znajdą Cię właśnie tutaj.',
  },
});
