import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('dealBreakers', {
  title: {en: 'Deal-breakers', pl: 'Warunki konieczne'},
  intro: {
    en: 'Mark the answers that you accept. Anyone else disappears from your Discover and Search, and you from theirs.',
    pl: 'Zaznacz odpowiedzi, które akceptujesz. Pozostałych osób nie zobaczysz w zakładce Odkrywaj ani w wyszukiwarce, a one nie zobaczą Ciebie.',
  },
  private: {
    en: 'Nobody else can see these choices.',
    pl: 'Tych ustawień nie widzi nikt poza Tobą.',
  },
  anyAnswer: {en: 'Any answer is fine', pl: 'Bez znaczenia'},
  onlyThese: {en: 'Only these answers', pl: 'Tylko te odpowiedzi'},
  unanswered: {en: 'Also people who have not answered', pl: 'Także osoby, które nie odpowiedziały'},
  chooseSome: {en: 'Choose the answers that you accept', pl: 'Zaznacz, co akceptujesz'},
  chooseOne: {
    en: '{{question}}: choose at least one answer.',
    pl: '{{question}}: zaznacz co najmniej jedną odpowiedź.',
  },
  hides: {
    en: {
      one: 'This hides {{hidden}} of {{total}} person in Discover.',
      other: 'This hides {{hidden}} of {{total}} people in Discover.',
    },
    pl: {
      one: 'W zakładce Odkrywaj ukryjesz {{hidden}} z {{total}} osoby.',
      few: 'W zakładce Odkrywaj ukryjesz {{hidden}} z {{total}} osób.',
      many: 'W zakładce Odkrywaj ukryjesz {{hidden}} z {{total}} osób.',
    },
  },
  hidesNobody: {en: 'This hides nobody.', pl: 'Nikogo nie wykluczasz.'},
  saved: {en: 'Deal-breakers saved.', pl: 'Warunki zapisane.'},
});
