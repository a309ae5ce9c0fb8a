import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('search', {
  title: {en: 'Search', pl: 'Szukaj'},
  filters: {en: 'Filters', pl: 'Filtry'},
  filtersWithCount: {en: 'Filters ({{number}})', pl: 'Filtry ({{number}})'},
  found: {
    en: {one: '{{number}} person', other: '{{number}} people'},
    pl: {one: '{{number}} osoba', few: '{{number}} osoby', many: '{{number}} osób'},
  },
  show: {
    en: {one: 'Show {{number}} person', other: 'Show {{number}} people'},
    pl: {
      one: 'Pokaż {{number}} osobę',
      few: 'Pokaż {{number}} osoby',
      many: 'Pokaż {{number}} osób',
    },
  },
  showResults: {en: 'Show results', pl: 'Pokaż wyniki'},
  clear: {en: 'Clear filters', pl: 'Wyczyść filtry'},
  remove: {en: 'Remove filter: {{filter}}', pl: 'Usuń filtr: {{filter}}'},
  more: {en: 'Views and life plans', pl: 'Poglądy i plany na życie'},

  none: {en: 'Nobody matches', pl: 'Nikt nie pasuje'},
  widen: {
    en: {
      one: 'Without “{{filter}}” you would see {{number}} person.',
      other: 'Without “{{filter}}” you would see {{number}} people.',
    },
    pl: {
      one: 'Bez filtra „{{filter}}” zobaczysz {{number}} osobę.',
      few: 'Bez filtra „{{filter}}” zobaczysz {{number}} osoby.',
      many: 'Bez filtra „{{filter}}” zobaczysz {{number}} osób.',
    },
  },
  removeIt: {en: 'Remove this filter', pl: 'Usuń ten filtr'},
  widenSeveral: {
    en: 'Removing just one filter would not help. Try widening several.',
    pl: 'Usunięcie jednego filtra nie wystarczy. Spróbuj poszerzyć kilka.',
  },
  nobodyYet: {
    en: 'Nobody you could meet has joined yet. Save this search, and we can tell you when someone does.',
    pl: 'Nie dołączył jeszcze nikt, kogo możemy Ci pokazać. Zapisz to wyszukiwanie, a damy znać, gdy ktoś się pojawi.',
  },

  place: {en: 'Place', pl: 'Miejsce'},
  anywhere: {en: 'Anywhere', pl: 'Wszędzie'},
  town: {en: 'A town', pl: 'Miejscowość'},
  device: {en: 'Near me', pl: 'Blisko mnie'},
  townLabel: {en: 'Town', pl: 'Nazwa miejscowości'},
  townOnly: {en: 'Only this town', pl: 'Tylko ta miejscowość'},
  deviceHint: {
    en: 'Your position is used for this search and is never stored.',
    pl: 'Twoje położenie służy tylko do tego wyszukiwania i nigdzie go nie zapisujemy.',
  },
  locating: {en: 'Finding where you are…', pl: 'Ustalamy Twoje położenie…'},
  denied: {
    en: 'Location is turned off for this app, so we search by town, starting with the one in your profile.',
    pl: 'Aplikacja nie ma dostępu do lokalizacji, więc szukamy według miejscowości, zaczynając od tej z Twojego profilu.',
  },
  unavailable: {
    en: 'We could not find where you are, so we are using the town in your profile.',
    pl: 'Nie udało się ustalić Twojego położenia, więc używamy miejscowości z profilu.',
  },
  around: {en: '{{place}} + {{km}} km', pl: '{{place}} + {{km}} km'},
  aroundMe: {en: '{{km}} km from me', pl: '{{km}} km ode mnie'},

  age: {en: 'Age', pl: 'Wiek'},
  ageMin: {en: 'Age from', pl: 'Wiek od'},
  ageMax: {en: 'Age to', pl: 'Wiek do'},
  anyAge: {en: 'Any', pl: 'Każdy'},
  ages: {en: 'Age {{from}}–{{to}}', pl: 'Wiek {{from}}–{{to}}'},
  agesFrom: {en: 'Age {{from}}+', pl: 'Wiek {{from}}+'},
  gender: {en: 'Gender', pl: 'Płeć'},
  genderHint: {
    en: 'Among those you chose in your profile.',
    pl: 'Spośród wybranych w Twoim profilu.',
  },
  goal: {en: 'Relationship goal', pl: 'Cel znajomości'},
  values: {en: 'Values', pl: 'Wartości'},
  valuesHint: {en: 'any one is enough', pl: 'wystarczy jedna'},
  interests: {en: 'Interests', pl: 'Zainteresowania'},
  hasPhotos: {en: 'Has photos', pl: 'Ze zdjęciami'},
  verified: {en: 'Verified', pl: 'Zweryfikowane zdjęcia'},

  saved: {en: 'Saved searches', pl: 'Zapisane wyszukiwania'},
  savedCount: {en: '{{number}} of {{max}} saved', pl: 'Zapisano {{number}} z {{max}}'},
  save: {en: 'Save search', pl: 'Zapisz wyszukiwanie'},
  saveShort: {en: 'Save search', pl: 'Zapisz'},
  savedToast: {en: 'Search saved.', pl: 'Wyszukiwanie zapisane.'},
  name: {en: 'Name', pl: 'Nazwa'},
  savedWithoutPosition: {
    en: 'Your position is not saved. The distance will be measured from your town.',
    pl: 'Nie zapisujemy Twojego położenia. Odległość policzymy od Twojej miejscowości.',
  },
  alert: {en: 'Tell me about new matches', pl: 'Powiadamiaj o nowych osobach'},
  alertHint: {en: 'At most once a day', pl: 'Najwyżej raz dziennie'},
  everyone: {en: 'No filters', pl: 'Bez filtrów'},
  optionsOf: {en: 'Options: {{name}}', pl: 'Opcje: {{name}}'},
  rename: {en: 'Rename', pl: 'Zmień nazwę'},
  delete: {en: 'Delete', pl: 'Usuń'},
  deleteTitle: {en: 'Delete “{{name}}”?', pl: 'Usunąć „{{name}}”?'},
  noSaved: {en: 'No saved searches', pl: 'Brak zapisanych wyszukiwań'},
  noSavedHint: {
    en: 'Choose filters in Search and save them. We can tell you when someone new matches.',
    pl: 'Ustaw filtry w wyszukiwarce i zapisz je. Możemy dać znać, gdy pojawi się ktoś pasujący.',
  },
  openSearch: {en: 'Open Search', pl: 'Przejdź do wyszukiwarki'},
});
